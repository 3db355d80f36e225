import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';
import { addAdRoutes, addStaffAdRoutes } from './ads/routes';
import { addAccessControl } from './auth/accessControl';
import { addAuthRoutes } from './auth/routes';
import { addHealthRoutes } from './health/routes';
import { addHelpRoutes } from './help/routes';
import { addStaffHelpRoutes } from './help/staffRoutes';
import { addLibraryRoutes, addStaffArticleRoutes } from './library/routes';
import { addMeRoutes } from './me/routes';
import { addQuestionRoutes, addStaffQuestionRoutes } from './questions/routes';
import { addRateRoutes, addStaffRateRoutes } from './rates/routes';
import type { ServerContext } from './serverContext';
import { addSyncRoutes } from './sync/routes';

/** Content that holds no personal data. Clients cache it and revalidate it by ETag. */
async function registerCacheableRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(etag, { weak: true });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-cache');
  });
  addAdRoutes(app, context);
  addLibraryRoutes(app, context);
  addQuestionRoutes(app, context);
  addRateRoutes(app, context);
}

export async function registerRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  addAccessControl(app, context);

  addHealthRoutes(app, context);
  addAuthRoutes(app, context);
  addMeRoutes(app, context);
  addSyncRoutes(app, context);
  addHelpRoutes(app, context);
  await app.register(registerCacheableRoutes, context);

  addStaffAdRoutes(app, context);
  addStaffArticleRoutes(app, context);
  addStaffHelpRoutes(app, context);
  addStaffQuestionRoutes(app, context);
  addStaffRateRoutes(app, context);
}
