import type { ShiftTimes } from '@/domain/records/shift';
import type { RunningClock } from '@/store/records/runningClocks';
import { toLocalDate, toLocalTime } from '@/utils/localTime';

const MS_PER_MINUTE = 60_000;
/** A clock that ran longer was probably left on. Its shift is saved once the user gives the end. */
const FORGOTTEN_AFTER_MINUTES = 10 * 60;

/** Counts minute boundaries, so that it agrees with the `HH:mm` start and end. */
export function getElapsedMinutes(clock: RunningClock, now: number): number {
  return Math.floor(now / MS_PER_MINUTE) - Math.floor(clock.startedAt / MS_PER_MINUTE);
}

/** Also true when the phone's time was set back past the start, since `now` is then no real end. */
export function isClockForgotten(clock: RunningClock, now: number): boolean {
  const elapsedMinutes = getElapsedMinutes(clock, now);
  return elapsedMinutes < 0 || elapsedMinutes > FORGOTTEN_AFTER_MINUTES;
}

export function endBreak(clock: RunningClock, now: number): RunningClock {
  const currentBreakMs = Math.max(0, now - (clock.breakStartedAt ?? now));
  return { ...clock, breakStartedAt: null, breakMs: clock.breakMs + currentBreakMs };
}

/** Includes a break that is still running at `now`. */
export function getBreakMinutes(clock: RunningClock, now: number): number {
  return Math.round(endBreak(clock, now).breakMs / MS_PER_MINUTE);
}

/** The shift that `clock` recorded if it stops at `now`, in the phone's time zone. */
export function toClockedTimes(
  clock: RunningClock,
  now: number,
): Omit<ShiftTimes, 'clockChangeMin'> {
  return {
    date: toLocalDate(clock.startedAt),
    start: toLocalTime(clock.startedAt),
    end: toLocalTime(now),
    breakMin: getBreakMinutes(clock, now),
  };
}
