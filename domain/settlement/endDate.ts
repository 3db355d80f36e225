import type { PayLedger } from '../pay/ledger';

/** The latest of the job's start, its last shift and its last leave day. */
export function getEarliestEndDate(ledger: PayLedger): string {
  const dates = [
    ...ledger.countedShifts.slice(-1).map(({ shift }) => shift.date),
    ...ledger.overlappingShifts.map((shift) => shift.date),
    ...ledger.leaves.map((leave) => leave.to),
  ];
  return dates.reduce((latest, date) => (date > latest ? date : latest), ledger.jobStart);
}
