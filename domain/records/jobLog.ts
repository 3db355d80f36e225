import { z } from 'zod';
import { leaveSchema } from './leave';
import { monthCheckSchema } from './monthCheck';
import { type Settlement, settlementSchema } from './settlement';
import { shiftSchema } from './shift';
import { type Workplace, workplaceSchema } from './workplace';

/** One job with all its live records, as the teen's screens and the staff view read it. */
export const jobLogSchema = z.object({
  workplace: workplaceSchema,
  shifts: z.array(shiftSchema),
  leaves: z.array(leaveSchema),
  monthChecks: z.array(monthCheckSchema),
  settlement: settlementSchema.nullable(),
});
export type JobLog = z.infer<typeof jobLogSchema>;

/** A job is ended exactly while it has a settlement, whatever its stored `status` says. */
export function resolveWorkplaceStatus(
  workplace: Workplace,
  settlement: Settlement | null,
): Workplace {
  if (settlement) {
    return { ...workplace, status: 'ended', endDate: settlement.endDate };
  }
  if (workplace.status === 'ended') {
    return { ...workplace, status: 'active', endDate: null };
  }
  return workplace;
}
