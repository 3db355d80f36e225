import type { FastifyInstance } from 'fastify';
import { authEndpoints } from '@/domain/api/auth';
import { addRoute } from '@/server/http/addRoute';
import { upsertUser } from '@/server/me/accounts';
import type { ServerContext } from '@/server/serverContext';
import { startChallenge, verifyChallenge } from './challenges';
import { createSession, revokeSession } from './sessions';

export function addAuthRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;

  addRoute(app, authEndpoints.start, ({ body, ip }) =>
    startChallenge(context, { ...body, ipAddress: ip }),
  );

  addRoute(app, authEndpoints.verify, async ({ body }) => {
    const { contact, language } = await verifyChallenge(context, body);
    const user = await upsertUser(db, contact, language);
    return { token: await createSession(db, user), user };
  });

  addRoute(app, authEndpoints.signOut, async ({ session }) => {
    await revokeSession(db, session);
    return {};
  });
}
