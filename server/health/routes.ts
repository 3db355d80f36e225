import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { healthEndpoint } from '@/domain/api/health';
import { addRoute } from '@/server/http/addRoute';
import type { ServerContext } from '@/server/serverContext';

export function addHealthRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, healthEndpoint, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
}
