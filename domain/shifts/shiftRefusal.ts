import { addDays } from '../calendar';
import { findOverlappingShift, type ShiftClockTimes } from '../pay/overlaps';
import type { JobLog } from '../records/jobLog';
import type { Shift } from '../records/shift';
import { listShiftsInRange } from './shiftsInRange';

/** A shift about to be saved. It has an `id` when it replaces a logged shift. */
export type ShiftCandidate = ShiftClockTimes & { id?: string };

export type ShiftRefusal =
  { kind: 'jobEnded' } | { kind: 'futureDate' } | { kind: 'overlap'; shift: Shift };

/** The first of `shifts`, other than `candidate` itself, that shares a minute with it. */
export function findConflictingShift(
  candidate: ShiftCandidate,
  shifts: readonly Shift[],
): Shift | undefined {
  // A shift lasts under 24 hours, so only the adjacent dates can overlap it.
  const adjacentShifts = listShiftsInRange(
    shifts,
    addDays(candidate.date, -1),
    addDays(candidate.date, 1),
  );
  return findOverlappingShift(
    candidate,
    adjacentShifts.filter((shift) => shift.id !== candidate.id),
  );
}

/** Why `candidate` cannot be saved to `log`. Rules on the shift alone are in its schema. */
export function findShiftRefusal(
  candidate: ShiftCandidate,
  log: Pick<JobLog, 'shifts' | 'settlement'>,
  today: string,
): ShiftRefusal | undefined {
  if (log.settlement) {
    return { kind: 'jobEnded' };
  }
  if (candidate.date > today) {
    return { kind: 'futureDate' };
  }
  const shift = findConflictingShift(candidate, log.shifts);
  return shift && { kind: 'overlap', shift };
}
