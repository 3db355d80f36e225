import type { PayLedger } from '../pay/ledger';
import { sumPaidMinutes } from '../pay/overlaps';
import type { JobLog } from '../records/jobLog';
import type { Settlement } from '../records/settlement';
import { type Shift } from '../records/shift';

/** True for a shift that another phone wrote after the settlement, or dated after the job's end. */
export function isShiftUnsettled(shift: Shift, settlement: Settlement | null): boolean {
  return (
    settlement !== null &&
    (shift.date > settlement.endDate || shift.updatedAt > settlement.updatedAt)
  );
}

/** The minutes also reveal a shift that was written before the settlement but synced after it. */
export function hasUnsettledShifts({ shifts, settlement }: JobLog, ledger: PayLedger): boolean {
  if (!settlement) {
    return false;
  }
  const minutes = sumPaidMinutes(ledger.countedShifts);
  return (
    minutes !== settlement.minutesWorked ||
    shifts.some((shift) => isShiftUnsettled(shift, settlement))
  );
}
