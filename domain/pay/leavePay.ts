import { fromDayNumber, toDayNumber } from '../calendar';
import { LEAVE_KINDS, type LeaveKind } from '../records/leave';
import type { Average } from '../records/settlement';
import type { CoveredLeaveRun } from './accrual';
import { getDayValue } from './averages';
import { fromHundredths, sumBy, toHundredths } from './decimals';
import { countRunDays } from './leaveRuns';
import type { PayLedger } from './ledger';
import { requireRateTable } from './payResult';

/** The days of one leave that fall in one month. */
export interface LeavePart {
  days: number;
  /** The percentage of `dayValue` that each covered day pays. The other days are unpaid. */
  coveredPcts: number[];
  dayValue: Average;
}

export interface LeaveLine {
  kind: LeaveKind;
  parts: LeavePart[];
  amount: number;
}

function getLeavePart(
  ledger: PayLedger,
  run: CoveredLeaveRun,
  firstDay: number,
  lastDay: number,
): LeavePart {
  // A leave's first day is never worked, so its day value equals that of the day before.
  const firstDate = fromDayNumber(run.firstDay);
  const table = requireRateTable(ledger.rateTables, firstDate);
  const pctByDay = run.kind === 'sick' ? table.sickPayPctByDay : [100];
  const coveredPcts: number[] = [];
  for (let index = 0; index < run.coveredDays; index += 1) {
    const day = run.firstDay + index;
    if (firstDay <= day && day <= lastDay) {
      coveredPcts.push(pctByDay[Math.min(index, pctByDay.length - 1)]);
    }
  }
  return {
    days: countRunDays(run, firstDay, lastDay),
    coveredPcts,
    dayValue: getDayValue(ledger, firstDate, table.dayValueBasis),
  };
}

function sumLeavePay(parts: readonly LeavePart[]): number {
  const getAgorotPercent = ({ dayValue, coveredPcts }: LeavePart): number =>
    sumBy(coveredPcts, (pct) => toHundredths(dayValue.value) * pct);
  return fromHundredths(sumBy(parts, getAgorotPercent) / 100);
}

/** One line for each kind of leave with a day from `from` to `to`. */
export function listLeaveLines(ledger: PayLedger, from: string, to: string): LeaveLine[] {
  const [firstDay, lastDay] = [toDayNumber(from), toDayNumber(to)];
  const runs = ledger
    .getLeaveRuns()
    .filter((run) => run.firstDay <= lastDay && firstDay <= run.lastDay);
  return LEAVE_KINDS.filter((kind) => runs.some((run) => run.kind === kind)).map((kind) => {
    const parts = runs
      .filter((run) => run.kind === kind)
      .map((run) => getLeavePart(ledger, run, firstDay, lastDay));
    return { kind, parts, amount: sumLeavePay(parts) };
  });
}
