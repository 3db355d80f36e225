import dayjs from 'dayjs';
import Papa from 'papaparse';
import { getPaidMinutes } from '@/domain/records/shift';
import type { EvidenceSource } from './evidenceSource';
import { getEntryTimestamp, listShiftRemarks } from './monthEvidence';

const COLUMNS = [
  'employer',
  'date',
  'start',
  'end',
  'breakMin',
  'paidMinutes',
  'note',
  'enteredAt',
  'remarks',
] as const;

/** Papa Parse's own pattern misses a formula that continues on a second line. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Starts with a byte order mark, without which Excel misreads Hebrew. */
export function createShiftsCsv(source: EvidenceSource): string {
  const { log, t } = source;
  const fields = COLUMNS.map((column) => t(`evidence.columns.${column}`));
  const data = log.shifts.map((shift) => {
    const cells = {
      ...shift,
      employer: log.workplace.employer,
      paidMinutes: getPaidMinutes(shift),
      enteredAt: dayjs(getEntryTimestamp(shift)).format('YYYY-MM-DD HH:mm'),
      remarks: listShiftRemarks(source, shift).join('. '),
    };
    return COLUMNS.map((column) => cells[column]);
  });
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
