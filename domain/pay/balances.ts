import { toDayNumber } from '../calendar';
import type { LeaveKind } from '../records/leave';
import { getAccruedDays } from './accrual';
import { subtractDecimals } from './decimals';
import { countRunDays } from './leaveRuns';
import type { PayLedger } from './ledger';

/** Vacation and sick days left on `asOf`. Negative when more were taken than have accrued. */
export interface Balances extends Record<LeaveKind, number> {
  asOf: string;
}

export function getBalances(ledger: PayLedger, asOf: string): Balances {
  const accrued = getAccruedDays(ledger, asOf);
  const lastDay = toDayNumber(asOf);
  const used = { vacation: 0, sick: 0 };
  for (const run of ledger.getLeaveRuns()) {
    used[run.kind] += Math.min(run.coveredDays, countRunDays(run, run.firstDay, lastDay));
  }
  return {
    asOf,
    vacation: subtractDecimals(accrued.vacation, used.vacation),
    sick: subtractDecimals(accrued.sick, used.sick),
  };
}
