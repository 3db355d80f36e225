import { getClockMinutes, MINUTES_PER_DAY, toDayNumber, toMinuteOfDay } from '../calendar';
import { getPaidMinutes, type ShiftTimes } from '../records/shift';
import { sumBy } from './decimals';

export type ShiftClockTimes = Pick<ShiftTimes, 'date' | 'start' | 'end'>;
export type LoggedShift = ShiftTimes & { id: string };

/** Wall-clock minutes since 1970-01-01 00:00. `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export interface ShiftInterval<Shift = LoggedShift> extends Interval {
  shift: Shift;
}

export function toShiftInterval<Shift extends ShiftClockTimes>(shift: Shift): ShiftInterval<Shift> {
  const start = toDayNumber(shift.date) * MINUTES_PER_DAY + toMinuteOfDay(shift.start);
  return { shift, start, end: start + getClockMinutes(shift.start, shift.end) };
}

export function sumPaidMinutes(intervals: readonly ShiftInterval<ShiftTimes>[]): number {
  return sumBy(intervals, ({ shift }) => getPaidMinutes(shift));
}

/** The first of `shifts` that shares a minute with `candidate`. Shifts that touch do not overlap. */
export function findOverlappingShift<Shift extends ShiftClockTimes>(
  candidate: ShiftClockTimes,
  shifts: readonly Shift[],
): Shift | undefined {
  const { start, end } = toShiftInterval(candidate);
  return shifts.find((shift) => {
    const other = toShiftInterval(shift);
    return other.start < end && start < other.end;
  });
}

/** By start, the longer first. The remaining keys make the order independent of the input's. */
function compareIntervals(left: ShiftInterval, right: ShiftInterval): number {
  return (
    left.start - right.start ||
    right.end - left.end ||
    getPaidMinutes(right.shift) - getPaidMinutes(left.shift) ||
    (left.shift.id < right.shift.id ? -1 : 1)
  );
}

/** Splits one job's shifts into those that count and those that overlap a counted one, by start. */
export function partitionOverlaps<Shift extends LoggedShift>(
  shifts: readonly Shift[],
): { counted: ShiftInterval<Shift>[]; overlapping: Shift[] } {
  const counted: ShiftInterval<Shift>[] = [];
  const overlapping: Shift[] = [];
  let countedUntil = -Infinity;
  for (const interval of shifts.map(toShiftInterval).sort(compareIntervals)) {
    if (interval.start < countedUntil) {
      overlapping.push(interval.shift);
    } else {
      counted.push(interval);
      countedUntil = interval.end;
    }
  }
  return { counted, overlapping };
}
