import { getMonth, toDayNumber } from '../calendar';
import { listLeavesInRange } from '../leaves/leavesInRange';
import type { JobLog } from '../records/jobLog';
import type { Leave } from '../records/leave';
import type { Shift } from '../records/shift';
import { listShiftsInRange } from '../shifts/shiftsInRange';

export type LogRecord = { kind: 'shifts'; record: Shift } | { kind: 'leaves'; record: Leave };

/** `date` is the record's first date inside the listed range. */
export type LogEntry = LogRecord & { date: string };

/** The shifts and leaves from `from` to `to`, the latest first. */
export function listLogEntries(
  { shifts, leaves }: Pick<JobLog, 'shifts' | 'leaves'>,
  from: string,
  to: string,
): LogEntry[] {
  const leaveEntries = listLeavesInRange(leaves, from, to).map((record): LogEntry => ({
    kind: 'leaves',
    record,
    date: record.from < from ? from : record.from,
  }));
  const shiftEntries = listShiftsInRange(shifts, from, to).map((record): LogEntry => ({
    kind: 'shifts',
    record,
    date: record.date,
  }));
  return [...leaveEntries, ...shiftEntries]
    .sort((left, right) => toDayNumber(left.date) - toDayNumber(right.date))
    .reverse();
}

/** The month of `today` or of the job's end, or that of a later shift from another phone. */
export function getLastLogMonth(
  { shifts, settlement }: Pick<JobLog, 'shifts' | 'settlement'>,
  today: string,
): string {
  const lastDate = settlement?.endDate ?? today;
  const lastShiftDate = shifts.at(-1)?.date ?? lastDate;
  return getMonth(lastShiftDate > lastDate ? lastShiftDate : lastDate);
}
