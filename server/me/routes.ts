import type { FastifyInstance } from 'fastify';
import { meEndpoints } from '@/domain/api/me';
import { startChallenge, verifyChallenge } from '@/server/auth/challenges';
import type { Session } from '@/server/auth/sessions';
import { addRoute } from '@/server/http/addRoute';
import { ApiError } from '@/server/http/apiError';
import type { ServerContext } from '@/server/serverContext';
import { deleteAccount, getUser, updateContact, updateProfile } from './accounts';

/** The operator revokes the staff role by the contact that it was granted to. */
function requireChangeableContact({ role }: Session): void {
  if (role === 'staff') {
    throw new ApiError('forbidden', 'A staff account cannot change its contact');
  }
}

export function addMeRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;

  addRoute(app, meEndpoints.get, ({ session }) => getUser(db, session.userId));

  addRoute(app, meEndpoints.update, ({ session, body }) => updateProfile(db, session.userId, body));

  addRoute(app, meEndpoints.delete, async ({ session }) => {
    await deleteAccount(context, session.userId);
    return {};
  });

  addRoute(app, meEndpoints.startContactChange, ({ session, body, ip }) => {
    requireChangeableContact(session);
    return startChallenge(context, { ...body, ipAddress: ip, userId: session.userId });
  });

  // `contact_taken` is reported only here, to a caller who has proved that the contact is theirs.
  addRoute(app, meEndpoints.verifyContactChange, async ({ session, body }) => {
    requireChangeableContact(session);
    const { contact } = await verifyChallenge(context, { ...body, userId: session.userId });
    return updateContact(db, session.userId, contact);
  });
}
