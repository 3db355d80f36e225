import { addDays, getWeekday, listDates } from '../calendar';
import { listLeavesInRange } from '../leaves/leavesInRange';
import type { ShiftClockTimes } from '../pay/overlaps';
import type { JobLog } from '../records/jobLog';
import { findConflictingShift } from './shiftRefusal';
import { listShiftsInRange } from './shiftsInRange';

const MAX_CATCH_UP_DAYS = 366;

/** The same hours on each of `weekdays` (0 is Sunday) from `from` to `to`. */
export interface CatchUpPattern {
  weekdays: readonly number[];
  start: string;
  end: string;
  from: string;
  to: string;
}

export interface CatchUpDay {
  date: string;
  /** The kind of record that the log already has. Such a day gets no new shift. */
  conflict: 'shift' | 'leave' | null;
}

type LoggedRecords = Pick<JobLog, 'shifts' | 'leaves'>;

function findConflict(
  candidate: ShiftClockTimes,
  { shifts, leaves }: LoggedRecords,
): CatchUpDay['conflict'] {
  const { date } = candidate;
  // A logged date is skipped even without an overlap: its real hours take precedence over the usual ones.
  if (shifts.some((shift) => shift.date === date) || findConflictingShift(candidate, shifts)) {
    return 'shift';
  }
  return listLeavesInRange(leaves, date, date).length > 0 ? 'leave' : null;
}

/** The dates of `pattern` in order. Empty for a range that is reversed or over the limit. */
export function listCatchUpDays(pattern: CatchUpPattern, log: LoggedRecords): CatchUpDay[] {
  const { weekdays, start, end, from, to } = pattern;
  if (from < getEarliestCatchUpDate(to)) {
    return [];
  }
  const records = {
    shifts: listShiftsInRange(log.shifts, addDays(from, -1), addDays(to, 1)),
    leaves: log.leaves,
  };
  return listDates(from, to)
    .filter((date) => weekdays.includes(getWeekday(date)))
    .map((date) => ({ date, conflict: findConflict({ date, start, end }, records) }));
}

/** The dates of `days` that get a shift. */
export function listIncludedDates(
  days: readonly CatchUpDay[],
  excludedDates: readonly string[],
): string[] {
  return days
    .filter(({ date, conflict }) => !conflict && !excludedDates.includes(date))
    .map(({ date }) => date);
}

/** The first date of the longest allowed range that ends on `to`. */
export function getEarliestCatchUpDate(to: string): string {
  return addDays(to, 1 - MAX_CATCH_UP_DAYS);
}

/** From the job's start to the day before its first shift or, with no such gap, to yesterday. */
export function suggestCatchUpRange(
  { workplace: { startDate }, shifts }: Pick<JobLog, 'workplace' | 'shifts'>,
  today: string,
): Pick<CatchUpPattern, 'from' | 'to'> {
  const firstShiftDate = shifts.at(0)?.date ?? today;
  const to = addDays(firstShiftDate > startDate ? firstShiftDate : today, -1);
  // The median clamps `startDate` to the allowed range.
  const [, from] = [getEarliestCatchUpDate(to), startDate, to].sort();
  return { from, to };
}
