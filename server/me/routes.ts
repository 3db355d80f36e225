import type { FastifyInstance } from 'fastify';
import { meEndpoints } from '@/domain/api/me';
import { startChallenge, verifyChallenge } from '@/server/auth/challenges';
import { addRoute } from '@/server/http/addRoute';
import type { ServerContext } from '@/server/serverContext';
import { deleteAccount, getUser, updateContact, updateProfile } from './accounts';

export function addMeRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;

  addRoute(app, meEndpoints.get, ({ session }) => getUser(db, session.userId));

  addRoute(app, meEndpoints.update, ({ session, body }) => updateProfile(db, session.userId, body));

  addRoute(app, meEndpoints.delete, async ({ session }) => {
    await deleteAccount(context, session.userId);
    return {};
  });

  addRoute(app, meEndpoints.startContactChange, ({ session, body, ip }) =>
    startChallenge(context, { ...body, ipAddress: ip, userId: session.userId }),
  );

  // `contact_taken` is reported only here, to a caller who has proved that the contact is theirs.
  addRoute(app, meEndpoints.verifyContactChange, async ({ session, body }) => {
    const { contact } = await verifyChallenge(context, { ...body, userId: session.userId });
    return updateContact(db, session.userId, contact);
  });
}
