import { z } from 'zod';
import { createTextSchema, idSchema, languageSchema } from '../records/fields';
import { userSchema } from '../records/user';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const CODE_LENGTH = 6;

/** A phone number or an e-mail address, as typed. The server normalises it. */
const contactSchema = createTextSchema(254).min(1);

/** Spaces, dashes and direction marks that arrive with a pasted code are dropped. */
export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(CODE_LENGTH);

export const challengeRequestSchema = z.object({
  contact: contactSchema,
  language: languageSchema.optional(),
});
export const challengeSchema = z.object({ challengeId: idSchema });
export const challengeAnswerSchema = challengeSchema.extend({ code: codeSchema });

export const authEndpoints = {
  start: {
    method: 'POST',
    url: '/auth/start',
    summary: 'Send a sign-in code by SMS or e-mail',
    body: challengeRequestSchema,
    response: challengeSchema,
  },
  verify: {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Exchange a code for a session token, creating the account if it is new',
    body: challengeAnswerSchema,
    response: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'Revoke the session token',
    response: emptyResponseSchema,
  },
} satisfies Record<string, Endpoint>;
