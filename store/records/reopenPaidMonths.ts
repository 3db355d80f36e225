import { getMonth } from '@/domain/calendar';
import type { MonthCheck } from '@/domain/records/monthCheck';
import { getParentId, type SyncedRecord } from '@/domain/records/recordKinds';
import { toLocalDate } from '@/utils/localTime';
import { enqueueRows, type StoredRecords } from './storedRecords';
import { createWriteStamp, type StampSource } from './writeStamp';

/** The first and last date of a shift or a leave. Undefined for the other kinds. */
function getDateRange(row: SyncedRecord): { from: string; to: string } | undefined {
  if ('date' in row) {
    return { from: row.date, to: row.date };
  }
  return 'to' in row ? row : undefined;
}

function hasPayAfterAnswer(check: MonthCheck, rows: SyncedRecord[]): boolean {
  const answerDate = toLocalDate(Date.parse(check.updatedAt));
  if (getMonth(answerDate) !== check.month) {
    return false;
  }
  return rows
    .filter((row) => getParentId(row) === check.workplaceId)
    .map(getDateRange)
    .some((range) => range && getMonth(range.from) <= check.month && range.to >= answerDate);
}

/** Clears `paidInFull` where it was set mid-month and `newRows` add pay that it could not cover. */
export function reopenPaidMonths(
  records: StoredRecords,
  newRows: SyncedRecord[],
  stampSource: StampSource,
): StoredRecords {
  const reopenedChecks = records.rows.monthChecks
    .filter((check) => !check.deleted)
    .filter((check) => check.paidInFull && hasPayAfterAnswer(check, newRows))
    .map((check) => ({ ...check, ...createWriteStamp(stampSource, check), paidInFull: false }));
  return enqueueRows(records, 'monthChecks', reopenedChecks);
}
