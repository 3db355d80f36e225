import type { JobLog } from '../records/jobLog';
import type { Leave } from '../records/leave';
import { listShiftsInRange } from '../shifts/shiftsInRange';
import { listLeavesInRange } from './leavesInRange';

export type LeaveRefusal =
  | { kind: 'futureDate' }
  | { kind: 'jobEnded' | 'noShifts' }
  | { kind: 'beforeFirstShift' | 'overlapsShift' | 'overlapsLeave'; date: string };

/** Why a leave cannot be saved to `log`. It has an `id` when it replaces a recorded leave. */
export function findLeaveRefusal(
  { id, from, to }: Pick<Leave, 'from' | 'to'> & { id?: string },
  log: Pick<JobLog, 'shifts' | 'leaves' | 'settlement'>,
  today: string,
): LeaveRefusal | undefined {
  if (log.settlement) {
    return { kind: 'jobEnded' };
  }
  if (to > today) {
    return { kind: 'futureDate' };
  }
  const firstShift = log.shifts.at(0);
  if (!firstShift) {
    return { kind: 'noShifts' };
  }
  if (from < firstShift.date) {
    return { kind: 'beforeFirstShift', date: firstShift.date };
  }
  const shift = listShiftsInRange(log.shifts, from, to).at(0);
  if (shift) {
    return { kind: 'overlapsShift', date: shift.date };
  }
  const other = listLeavesInRange(log.leaves, from, to).find((leave) => leave.id !== id);
  return other && { kind: 'overlapsLeave', date: other.from > from ? other.from : from };
}
