import type { FastifyInstance } from 'fastify';
import { authEndpoints } from '@/domain/api/auth';
import { healthEndpoint } from '@/domain/api/health';
import { ApiError } from '@/server/http/apiError';
import type { ServerContext } from '@/server/serverContext';
import { createAuthenticator, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route outside `PUBLIC_URLS`. */
    session: Session;
  }
}

export const PUBLIC_URLS = [authEndpoints.start.url, authEndpoints.verify.url, healthEndpoint.url];
const STAFF_PREFIX = '/staff/';

/** Denies by default: a new route needs a token, and the staff role if it is under `/staff/`. */
export function addAccessControl(app: FastifyInstance, { db }: ServerContext): void {
  const authenticateToken = createAuthenticator(db);

  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    // The matched route's pattern, unlike the raw URL, has no alternative spellings.
    const { url: routeUrl = '' } = request.routeOptions;
    if (PUBLIC_URLS.includes(routeUrl)) {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
      throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
    }
    request.session = await authenticateToken(token);
    if (routeUrl.startsWith(STAFF_PREFIX) && request.session.role !== 'staff') {
      throw new ApiError('forbidden', 'This route requires the staff role');
    }
  });
}
