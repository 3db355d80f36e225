import { profileSchema, userSchema } from '../records/user';
import { challengeAnswerSchema, challengeRequestSchema, challengeSchema } from './auth';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const meEndpoints = {
  get: { method: 'GET', url: '/me', summary: 'Read the account', response: userSchema },
  update: {
    method: 'PUT',
    url: '/me',
    summary: 'Change the profile fields that the body contains',
    body: profileSchema.partial(),
    response: userSchema,
  },
  delete: {
    method: 'DELETE',
    url: '/me',
    summary: 'Delete the account and all its data',
    response: emptyResponseSchema,
  },
  startContactChange: {
    method: 'POST',
    url: '/me/contact/start',
    summary: 'Send a code to a new contact',
    body: challengeRequestSchema,
    response: challengeSchema,
  },
  verifyContactChange: {
    method: 'POST',
    url: '/me/contact/verify',
    summary: 'Replace the contact with the verified one',
    body: challengeAnswerSchema,
    response: userSchema,
  },
} satisfies Record<string, Endpoint>;
