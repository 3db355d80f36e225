import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, timestampSchema } from './fields';

export const HELP_TOPICS = ['pay', 'hours', 'leave', 'endOfWork', 'safety', 'other'] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];

export const HELP_STATUSES = ['open', 'in_progress', 'closed'] as const;
export type HelpStatus = (typeof HELP_STATUSES)[number];

export const helpMessageSchema = createTextSchema(LIMITS.messageLength).min(1);

export const helpRequestContentSchema = z.object({
  topic: z.enum(HELP_TOPICS),
  workplaceId: idSchema.nullable().default(null),
  body: helpMessageSchema,
  /** Consent for staff to read the job's records and the birth date. */
  shareData: z.boolean().default(false),
});
export type HelpRequestContent = z.infer<typeof helpRequestContentSchema>;

const helpReplySchema = z.object({
  id: idSchema,
  role: z.enum(['teen', 'staff']),
  /** The author's display name, empty when they have none. Never a contact. */
  by: z.string(),
  text: helpMessageSchema,
  at: timestampSchema,
});
export type HelpReply = z.infer<typeof helpReplySchema>;

export const helpRequestSchema = helpRequestContentSchema.extend({
  id: idSchema,
  status: z.enum(HELP_STATUSES),
  replies: z.array(helpReplySchema),
  /** True when the other side has written since the caller's side last read the thread. */
  unread: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const staffMemberSchema = z.object({ id: idSchema, name: z.string() });
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** The staff view. It has no `workplaceId`; job data has its own consent-checked endpoint. */
export const staffHelpRequestSchema = helpRequestSchema.omit({ workplaceId: true }).extend({
  teen: z.object({ name: z.string(), contact: z.string() }),
  assignee: staffMemberSchema.nullable(),
});
export type StaffHelpRequest = z.infer<typeof staffHelpRequestSchema>;
