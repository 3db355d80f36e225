import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { rateEndpoints, staffRateEndpoints } from '@/domain/api/rates';
import type { StoredRateTable } from '@/domain/records/rateTable';
import { mapUniqueViolation } from '@/server/db/databaseErrors';
import { filterByVersion, throwUpdateFailure } from '@/server/db/optimisticLock';
import { addRoute } from '@/server/http/addRoute';
import { ApiError } from '@/server/http/apiError';
import type { ServerContext } from '@/server/serverContext';
import { getTodayInIsrael } from '@/server/time';
import { rateTables } from './tables';

function toStoredRateTable({ id, version, data }: typeof rateTables.$inferSelect): StoredRateTable {
  return { ...data, id, version };
}

export function addRateRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, rateEndpoints.list, async () => {
    const rows = await db.select().from(rateTables).orderBy(rateTables.validFrom);
    return rows.map(toStoredRateTable);
  });
}

export function addStaffRateRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, staffRateEndpoints.create, async ({ body }) => {
    const [row] = await db
      .insert(rateTables)
      .values({ data: body })
      .returning()
      .catch(mapUniqueViolation('duplicate'));
    return toStoredRateTable(row);
  });

  addRoute(app, staffRateEndpoints.update, async ({ params, body: { version, ...data } }) => {
    const [row] = await db
      .update(rateTables)
      .set({ data, version: version + 1 })
      .where(filterByVersion(rateTables, params.id, version))
      .returning()
      .catch(mapUniqueViolation('duplicate'));
    return row ? toStoredRateTable(row) : throwUpdateFailure(db, rateTables, params.id);
  });

  addRoute(app, staffRateEndpoints.delete, async ({ params }) => {
    const hasId = eq(rateTables.id, params.id);
    await db.delete(rateTables).where(and(hasId, gt(rateTables.validFrom, getTodayInIsrael())));
    if ((await db.$count(rateTables, hasId)) > 0) {
      throw new ApiError('invalid_request', 'Only a table with a future validFrom can be deleted');
    }
    return {};
  });
}
