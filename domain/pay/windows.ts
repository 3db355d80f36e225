import { getClockMinutes, MINUTES_PER_DAY, toDayNumber, toMinuteOfDay } from '../calendar';
import type { RestWindow } from '../records/fields';
import type { TimeWindow } from '../records/rateTable';
import type { Interval } from './overlaps';

const FIRST_SUNDAY = toDayNumber('1970-01-04');

/** Opens at `offset` on the `Interval` time line and every `period` minutes, for `length` minutes. */
export interface RecurringWindow {
  offset: number;
  length: number;
  period: number;
}

export function toDailyWindow({ from, until }: TimeWindow): RecurringWindow {
  return {
    offset: toMinuteOfDay(from),
    length: getClockMinutes(from, until),
    period: MINUTES_PER_DAY,
  };
}

export function toWeeklyWindow({ weekday, eveFrom, until }: RestWindow): RecurringWindow {
  return {
    offset: (FIRST_SUNDAY + weekday - 1) * MINUTES_PER_DAY + toMinuteOfDay(eveFrom),
    length: MINUTES_PER_DAY - toMinuteOfDay(eveFrom) + toMinuteOfDay(until),
    period: 7 * MINUTES_PER_DAY,
  };
}

/** Clock minutes of `interval` inside `window`, less those that are also inside `excludedWindow`. */
export function countWindowMinutes(
  interval: Interval,
  window: RecurringWindow,
  excludedWindow?: RecurringWindow,
): number {
  const latestOpening = interval.start - ((interval.start - window.offset) % window.period);
  let minutes = 0;
  for (let opening = latestOpening; opening < interval.end; opening += window.period) {
    const start = Math.max(interval.start, opening);
    const end = Math.min(interval.end, opening + window.length);
    if (start < end) {
      const excluded = excludedWindow ? countWindowMinutes({ start, end }, excludedWindow) : 0;
      minutes += end - start - excluded;
    }
  }
  return minutes;
}
