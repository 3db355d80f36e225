import { fromDayNumber } from '../calendar';
import type { LeaveKind } from '../records/leave';
import type { RateTable } from '../records/rateTable';
import { multiplyDecimals, subtractDecimals } from './decimals';
import type { LeaveRun } from './leaveRuns';
import { requireRateTable } from './payResult';
import { accrueYearlyDays } from './seniority';

interface AccrualInput {
  countSeniorityMonths: (date: string) => number;
  workplace: { vacationTakenBefore: number };
  rateTables: readonly RateTable[];
}

export interface CoveredLeaveRun extends LeaveRun {
  /** How many of the run's first days are paid from the balance. */
  coveredDays: number;
}

/** Days accrued from the job's start to `date`, less the vacation taken before the log began. */
export function getAccruedDays(input: AccrualInput, date: string): Record<LeaveKind, number> {
  const table = requireRateTable(input.rateTables, date);
  const months = input.countSeniorityMonths(date);
  return {
    vacation: subtractDecimals(
      accrueYearlyDays(table.vacationDaysBySeniorityYear, months),
      input.workplace.vacationTakenBefore,
    ),
    sick: multiplyDecimals(table.sickDaysPerMonth, months),
  };
}

/** Covers each run with the whole days accrued by its last day. `runs` are in date order. */
export function coverLeaveRuns(input: AccrualInput, runs: readonly LeaveRun[]): CoveredLeaveRun[] {
  const usedDays = { vacation: 0, sick: 0 };
  return runs.map(({ kind, firstDay, lastDay }) => {
    const availableDays =
      Math.floor(getAccruedDays(input, fromDayNumber(lastDay))[kind]) - usedDays[kind];
    const coveredDays = Math.max(0, Math.min(availableDays, lastDay - firstDay + 1));
    usedDays[kind] += coveredDays;
    return { kind, firstDay, lastDay, coveredDays };
  });
}
