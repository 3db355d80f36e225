import { z } from 'zod';
import { countDays } from '../calendar';
import { LIMITS } from '../limits';
import { dateSchema, idSchema } from './fields';
import { liveMetadataShape } from './syncMetadata';
import { describeRule } from './validation';

export const LEAVE_KINDS = ['vacation', 'sick'] as const;
export type LeaveKind = (typeof LEAVE_KINDS)[number];

export const leaveContentSchema = z
  .object({
    workplaceId: idSchema,
    kind: z.enum(LEAVE_KINDS),
    from: dateSchema,
    to: dateSchema,
  })
  .refine((leave) => leave.from <= leave.to, describeRule('endBeforeStart', 'to'))
  .refine(
    (leave) => countDays(leave.from, leave.to) <= LIMITS.leaveDays,
    describeRule('leaveTooLong', 'to'),
  );
export type LeaveContent = z.infer<typeof leaveContentSchema>;

export const leaveSchema = leaveContentSchema.safeExtend(liveMetadataShape);
export type Leave = z.infer<typeof leaveSchema>;
