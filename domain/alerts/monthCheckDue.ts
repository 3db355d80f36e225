import { getMonth, offsetMonth } from '../calendar';
import type { JobLog } from '../records/jobLog';

/** The month whose pay arrives during the month of `today`. */
export function getMonthToCheck(today: string): string {
  return offsetMonth(getMonth(today), -1);
}

export function hasShiftInMonth({ shifts }: JobLog, month: string): boolean {
  // Searches from the end, where a log keeps its recent shifts.
  return shifts.findLastIndex(({ date }) => getMonth(date) === month) >= 0;
}

/** True when `month` has shifts and the user has not said what it paid. Ended jobs count too. */
export function isMonthCheckDue(log: JobLog, month: string): boolean {
  const isAnswered = log.monthChecks.some(
    (check) => check.month === month && (check.actualPaid !== null || check.paidInFull),
  );
  return !isAnswered && hasShiftInMonth(log, month);
}

/** True while a job is active, and after it ends until the month in which its last pay arrives. */
export function isPayExpected({ workplace, shifts }: JobLog, today: string): boolean {
  const lastShift = shifts.at(-1);
  const hasRecentShift =
    lastShift !== undefined && getMonth(lastShift.date) >= getMonthToCheck(today);
  return workplace.status === 'active' || hasRecentShift;
}
