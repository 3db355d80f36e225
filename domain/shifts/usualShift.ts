import { addDays, getWeekday } from '../calendar';
import type { ShiftTimes } from '../records/shift';

export type UsualShift = Pick<ShiftTimes, 'start' | 'end' | 'breakMin'>;

/** Long enough to outnumber one unusual week, and short enough to follow a new schedule. */
const RECENT_DAY_COUNT = 5 * 7;

function hasSameTimes(left: UsualShift, right: UsualShift): boolean {
  return left.start === right.start && left.end === right.end && left.breakMin === right.breakMin;
}

/** A tie goes to the later item of `shifts`. */
function findMostFrequentShift(shifts: readonly UsualShift[]): UsualShift | undefined {
  const counts = shifts.map((shift) => shifts.filter((other) => hasSameTimes(shift, other)).length);
  return shifts[counts.lastIndexOf(Math.max(...counts))];
}

/**
 * The most frequent recent times on the weekday of `date`, or else those of the last shift.
 * `shifts` ascend by date. Recency counts back from the last shift up to `date`, so that a pause in
 * the log does not erase the weekly pattern.
 */
export function findUsualShift(
  shifts: readonly (UsualShift & { date: string })[],
  date: string,
): UsualShift | undefined {
  const lastShift = shifts.findLast((shift) => shift.date <= date) ?? shifts.at(0);
  if (!lastShift) {
    return undefined;
  }
  const cutoffDate = addDays(lastShift.date, -RECENT_DAY_COUNT);
  const weekdayShifts = shifts
    .slice(shifts.findLastIndex((shift) => shift.date <= cutoffDate) + 1)
    .filter((shift) => shift.date <= date && getWeekday(shift.date) === getWeekday(date));
  const { start, end, breakMin } = findMostFrequentShift(weekdayShifts) ?? lastShift;
  return { start, end, breakMin };
}
