import { addMonths, toDayNumber } from '../calendar';
import { fromHundredths, toHundredths } from './decimals';

export const MONTHS_PER_YEAR = 12;

/** `startDate`, or the first shift's date if that is earlier: a trial shift counts. */
export function getJobStart(
  workplace: { startDate: string },
  shifts: readonly { date: string }[],
): string {
  return shifts.reduce((start, { date }) => (date < start ? date : start), workplace.startDate);
}

function toMonthNumber(date: string): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
}

/** `countMonths` for a fixed `from`. It memoizes the anniversaries, which are slow to compute. */
export function createMonthCounter(from: string): (to: string) => number {
  const anniversaries: number[] = [];
  const getAnniversary = (monthCount: number): number =>
    (anniversaries[monthCount] ??= toDayNumber(addMonths(from, monthCount)));

  return (to) => {
    if (to < from) {
      return 0;
    }
    const lastDay = toDayNumber(to);
    const calendarMonths = toMonthNumber(to) - toMonthNumber(from);
    const anniversary = getAnniversary(calendarMonths);
    // `to` is in the month of seniority that either starts or ends at `anniversary`.
    const otherEdge = getAnniversary(calendarMonths + (anniversary <= lastDay ? 1 : -1));
    const monthLength = Math.abs(otherEdge - anniversary);
    return fromHundredths(100 * calendarMonths + (100 * (lastDay + 1 - anniversary)) / monthLength);
  };
}

/** Months from `from` to `to`, both days included, to two decimals. 0 when `to` is earlier. */
export function countMonths(from: string, to: string): number {
  return createMonthCounter(from)(to);
}

/** Days accrued over `months`, each seniority year at its own quota. The last quota repeats. */
export function accrueYearlyDays(daysBySeniorityYear: readonly number[], months: number): number {
  const yearLength = toHundredths(MONTHS_PER_YEAR);
  let remaining = toHundredths(months);
  let accrued = 0;
  daysBySeniorityYear.forEach((quota, index) => {
    const isLastQuota = index === daysBySeniorityYear.length - 1;
    const duration = isLastQuota ? remaining : Math.min(remaining, yearLength);
    accrued += toHundredths(quota) * duration;
    remaining -= duration;
  });
  return fromHundredths(accrued / yearLength);
}
