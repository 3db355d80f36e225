import { addDays, addMonths, countDays, toDayNumber } from '../calendar';
import type { RateTable } from '../records/rateTable';
import type { Average } from '../records/settlement';
import { divideDecimal, multiplyDecimals, sumBy } from './decimals';
import { countRunDays } from './leaveRuns';
import { findLastWorkedDate, type PayLedger } from './ledger';
import { type PricedShift, priceShifts, sumWages } from './pricing';
import { countMonths, MONTHS_PER_YEAR } from './seniority';

const DAY_VALUE_WINDOW_MONTHS = 3;
const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;

interface AveragingWindow {
  from: string;
  to: string;
  /** Calendar days, less the leave days before the last shift. */
  days: number;
  shifts: PricedShift[];
}

/** The window ends on the last shift up to `asOf`. Null when there is no such shift. */
function findWindow(ledger: PayLedger, asOf: string, monthCount: number): AveragingWindow | null {
  const lastDate = findLastWorkedDate(ledger, asOf);
  if (!lastDate) {
    return null;
  }
  const firstDate = ledger.countedShifts[0].shift.date;
  let from = addMonths(addDays(lastDate, 1), -monthCount);
  let to = lastDate;
  if (firstDate > from) {
    // Time before the log began is unknown, not idle, so the window is whole weeks of the log.
    const weekCount = Math.ceil(countDays(firstDate, lastDate) / DAYS_PER_WEEK);
    from = firstDate;
    to = addDays(firstDate, weekCount * DAYS_PER_WEEK - 1);
  }
  const [firstDay, lastDay] = [toDayNumber(from), toDayNumber(lastDate)];
  const leaveDays = sumBy(ledger.getLeaveRuns(), (run) => countRunDays(run, firstDay, lastDay));
  return {
    from,
    to,
    days: countDays(from, to) - leaveDays,
    shifts: priceShifts(ledger, from, lastDate),
  };
}

export function getDayValue(
  ledger: PayLedger,
  asOf: string,
  basis: RateTable['dayValueBasis'],
): Average {
  const window = findWindow(ledger, asOf, DAY_VALUE_WINDOW_MONTHS);
  if (!window) {
    return { value: 0, window: null };
  }
  const { from, to, shifts } = window;
  const pay = sumWages(shifts);
  const days =
    basis === 'workedDays' ? shifts.filter((priced) => priced.isFirstOfDate).length : window.days;
  return { value: divideDecimal(pay, days), window: { from, to, pay, days } };
}

/** Average monthly pay and weekly hours over the 12-month window. */
export function getYearAverages(
  ledger: PayLedger,
  asOf: string,
): { monthlyPay: Average; weeklyHours: number } {
  const window = findWindow(ledger, asOf, MONTHS_PER_YEAR);
  if (!window) {
    return { monthlyPay: { value: 0, window: null }, weeklyHours: 0 };
  }
  const { from, to, days, shifts } = window;
  const pay = sumWages(shifts);
  const minutes = sumBy(shifts, (priced) => priced.paidMinutes);
  return {
    monthlyPay: {
      value: multiplyDecimals(pay, DAYS_PER_YEAR, days * MONTHS_PER_YEAR),
      window: { from, to, pay, days },
    },
    weeklyHours: multiplyDecimals(minutes, DAYS_PER_WEEK, days * 60),
  };
}

/** True when the average's window is shorter than a month. */
export function isBasedOnFewShifts({ window }: Average): boolean {
  return window !== null && countMonths(window.from, window.to) < 1;
}
