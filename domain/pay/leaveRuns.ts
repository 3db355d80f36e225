import { MINUTES_PER_DAY, toDayNumber } from '../calendar';
import { LEAVE_KINDS, type LeaveKind } from '../records/leave';
import type { Interval } from './overlaps';
import type { LeavePeriod } from './payLog';

/** Consecutive days of one kind of leave, as day numbers. Both ends are included. */
export interface LeaveRun {
  kind: LeaveKind;
  firstDay: number;
  lastDay: number;
}

/** By start, the longer first, as for shifts. */
function compareRuns(left: LeaveRun, right: LeaveRun): number {
  return (
    left.firstDay - right.firstDay ||
    right.lastDay - left.lastDay ||
    LEAVE_KINDS.indexOf(left.kind) - LEAVE_KINDS.indexOf(right.kind)
  );
}

/** In date order. A date counts once, and never if worked. Adjacent leaves of a kind are joined. */
export function listLeaveRuns(
  leaves: readonly LeavePeriod[],
  shifts: readonly Interval[],
): LeaveRun[] {
  const workedDays = new Set(shifts.map(({ start }) => Math.floor(start / MINUTES_PER_DAY)));
  const recordedRuns = leaves
    .map(({ kind, from, to }) => ({ kind, firstDay: toDayNumber(from), lastDay: toDayNumber(to) }))
    .sort(compareRuns);

  const runs: LeaveRun[] = [];
  for (const { kind, firstDay, lastDay } of recordedRuns) {
    for (let day = firstDay; day <= lastDay; day += 1) {
      const previous = runs.at(-1);
      if (workedDays.has(day) || (previous && day <= previous.lastDay)) {
        continue;
      }
      if (previous?.kind === kind && previous.lastDay === day - 1) {
        previous.lastDay = day;
      } else {
        runs.push({ kind, firstDay: day, lastDay: day });
      }
    }
  }
  return runs;
}

/** Days of `run` from `firstDay` to `lastDay`, both included. */
export function countRunDays(run: LeaveRun, firstDay: number, lastDay: number): number {
  return Math.max(0, Math.min(run.lastDay, lastDay) - Math.max(run.firstDay, firstDay) + 1);
}
