import { getMonth } from '../calendar';
import type { RateTable } from '../records/rateTable';
import { type CoveredLeaveRun, coverLeaveRuns } from './accrual';
import { listLeaveRuns } from './leaveRuns';
import { type LoggedShift, partitionOverlaps, type ShiftInterval } from './overlaps';
import type { LeavePeriod, PaidAnswer, PayInput, PayLog } from './payLog';
import { listRatePeriods, type RatePeriod } from './ratePeriods';
import { createMonthCounter, getJobStart } from './seniority';

/** One job's log, indexed once. Each calculation prices only the dates that it needs. */
export interface PayLedger {
  workplace: PayLog['workplace'];
  rateTables: readonly RateTable[];
  jobStart: string;
  jobEnd: string | null;
  /** The shifts that are paid, by start. */
  countedShifts: readonly ShiftInterval[];
  /** The shifts left out of pay because they overlap a counted one, by start. */
  overlappingShifts: readonly LoggedShift[];
  leaves: readonly LeavePeriod[];
  paidAnswersByMonth: ReadonlyMap<string, PaidAnswer>;
  ratePeriods: readonly RatePeriod[];
  /** Months from `jobStart` to `date`. */
  countSeniorityMonths: (date: string) => number;
  /** Lazy and memoized, since it throws `RatesUnavailableError` for a leave with no table. */
  getLeaveRuns: () => readonly CoveredLeaveRun[];
}

export function createPayLedger(input: PayInput): PayLedger {
  const { workplace, shifts, leaves, monthChecks, settlement } = input.log;
  const { counted, overlapping } = partitionOverlaps(shifts);
  const jobStart = getJobStart(workplace, shifts);
  let leaveRuns: CoveredLeaveRun[] | undefined;

  const ledger: PayLedger = {
    workplace,
    rateTables: input.rateTables,
    jobStart,
    jobEnd: settlement?.endDate ?? workplace.endDate ?? null,
    countedShifts: counted,
    overlappingShifts: overlapping,
    leaves,
    paidAnswersByMonth: new Map(monthChecks.map((check) => [check.month, check])),
    ratePeriods: listRatePeriods(input),
    countSeniorityMonths: createMonthCounter(jobStart),
    getLeaveRuns: () => (leaveRuns ??= coverLeaveRuns(ledger, listLeaveRuns(leaves, counted))),
  };
  return ledger;
}

/** Binary search: how many of the first counted shifts have a date that satisfies `isEarlier`. */
function countLeadingShifts(ledger: PayLedger, isEarlier: (date: string) => boolean): number {
  let low = 0;
  let high = ledger.countedShifts.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isEarlier(ledger.countedShifts[middle].shift.date)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The counted shifts dated `from` to `to`, both included. */
export function listCountedShifts(ledger: PayLedger, from: string, to: string): ShiftInterval[] {
  return ledger.countedShifts.slice(
    countLeadingShifts(ledger, (date) => date < from),
    countLeadingShifts(ledger, (date) => date <= to),
  );
}

export function findLastWorkedDate(ledger: PayLedger, upTo: string): string | undefined {
  const shiftCount = countLeadingShifts(ledger, (date) => date <= upTo);
  return shiftCount > 0 ? ledger.countedShifts[shiftCount - 1].shift.date : undefined;
}

export function listOverlappingShifts(ledger: PayLedger, month: string): LoggedShift[] {
  return ledger.overlappingShifts.filter((shift) => getMonth(shift.date) === month);
}
