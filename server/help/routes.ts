import type { FastifyInstance } from 'fastify';
import { helpEndpoints } from '@/domain/api/help';
import { NOW } from '@/server/db/columns';
import { addRoute } from '@/server/http/addRoute';
import type { ServerContext } from '@/server/serverContext';
import { createRequest } from './createRequest';
import { getTeenRequest, listTeenRequests } from './requestViews';
import { addReply, assertNotClosed, changeRequest } from './threads';

export function addHelpRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, helpEndpoints.list, ({ session }) => listTeenRequests(db, session.userId));

  addRoute(app, helpEndpoints.create, async ({ session: { userId }, body: { id, ...content } }) => {
    const requestId = await createRequest(db, userId, content, id);
    return getTeenRequest(db, userId, requestId);
  });

  addRoute(app, helpEndpoints.reply, async ({ session: { userId }, params, body }) => {
    await addReply(db, params.id, { userId, role: 'teen' }, body);
    return getTeenRequest(db, userId, params.id);
  });

  addRoute(app, helpEndpoints.setConsent, async ({ session: { userId }, params, body }) => {
    await changeRequest(db, params.id, { userId, role: 'teen' }, (request) => {
      if (body.shareData) {
        assertNotClosed(request);
      }
      return { shareData: body.shareData && request.workplaceId !== null, updatedAt: NOW };
    });
    return getTeenRequest(db, userId, params.id);
  });

  addRoute(app, helpEndpoints.markRead, async ({ session: { userId }, params }) => {
    await changeRequest(db, params.id, { userId, role: 'teen' }, () => ({ unreadByTeen: false }));
    return getTeenRequest(db, userId, params.id);
  });
}
