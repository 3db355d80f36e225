import { z } from 'zod';
import { dateSchema, idSchema } from '../records/fields';
import {
  HELP_STATUSES,
  helpMessageSchema,
  helpRequestContentSchema,
  helpRequestSchema,
  staffHelpRequestSchema,
  staffMemberSchema,
} from '../records/helpRequest';
import { jobLogSchema } from '../records/jobLog';
import { type Endpoint, idParamsSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const HELP_LIMITS = { unclosedRequestsPerUser: 20, repliesPerSide: 100 } as const;

/**
 * A client-generated id. Repeating a call with the same id creates nothing new.
 * A request gets its own id, which the response contains.
 */
const idempotencyIdSchema = idSchema.optional();
const replyBodySchema = z.object({ id: idempotencyIdSchema, text: helpMessageSchema });

const teenThread = { params: idParamsSchema, response: helpRequestSchema };
const staffThread = { params: idParamsSchema, response: staffHelpRequestSchema };

export const helpEndpoints = {
  list: {
    method: 'GET',
    url: '/help',
    summary: "List the user's requests with their replies, latest activity first",
    response: z.array(helpRequestSchema),
  },
  create: {
    method: 'POST',
    url: '/help',
    summary: 'Open a request',
    body: helpRequestContentSchema.extend({ id: idempotencyIdSchema }),
    response: helpRequestSchema,
  },
  reply: {
    ...teenThread,
    method: 'POST',
    url: '/help/:id/replies',
    summary: 'Reply to a request',
    body: replyBodySchema,
  },
  setConsent: {
    ...teenThread,
    method: 'PUT',
    url: '/help/:id/consent',
    summary: "Give or withdraw consent to read the job's records",
    body: z.object({ shareData: z.boolean() }),
  },
  markRead: {
    ...teenThread,
    method: 'POST',
    url: '/help/:id/read',
    summary: 'Mark the staff replies as read',
  },
} satisfies Record<string, Endpoint>;

export const staffHelpEndpoints = {
  list: {
    method: 'GET',
    url: '/staff/help',
    summary: 'List requests, latest activity first',
    query: pageQuerySchema.extend({
      status: z.enum(HELP_STATUSES).optional(),
      assignee: z.union([idSchema, z.literal('none')]).optional(),
    }),
    response: createPageSchema(staffHelpRequestSchema.omit({ replies: true })),
  },
  get: { ...staffThread, method: 'GET', url: '/staff/help/:id', summary: 'Read a request' },
  update: {
    ...staffThread,
    method: 'PUT',
    url: '/staff/help/:id',
    summary: 'Assign, close or reopen a request. Closing withdraws its consent',
    body: z.object({ status: z.enum(HELP_STATUSES), assigneeId: idSchema.nullable() }).partial(),
  },
  reply: {
    ...staffThread,
    method: 'POST',
    url: '/staff/help/:id/replies',
    summary: 'Reply to a request and notify the teen',
    body: replyBodySchema,
  },
  markRead: {
    ...staffThread,
    method: 'POST',
    url: '/staff/help/:id/read',
    summary: "Mark the teen's messages as read",
  },
  getSharedJob: {
    method: 'GET',
    url: '/staff/help/:id/job',
    summary: "Read the request's job while the teen consents",
    params: idParamsSchema,
    response: z.object({ birthDate: dateSchema, log: jobLogSchema }),
  },
  listMembers: {
    method: 'GET',
    url: '/staff/members',
    summary: 'List the staff members that a request can be assigned to',
    response: z.array(staffMemberSchema),
  },
} satisfies Record<string, Endpoint>;
