import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { ApiError } from '@/server/http/apiError';
import type { Executor } from './database';

type VersionedTable = PgTable & { id: PgColumn; version: PgColumn };

export function filterByVersion(
  table: VersionedTable,
  id: string,
  version: number,
): SQL | undefined {
  return and(eq(table.id, id), eq(table.version, version));
}

/** Reports why an update that used `filterByVersion` matched no row. */
export async function throwUpdateFailure(
  db: Executor,
  table: VersionedTable,
  id: string,
): Promise<never> {
  const rowCount = await db.$count(table, eq(table.id, id));
  throw rowCount > 0
    ? new ApiError('version_conflict', 'version does not match the stored version')
    : new ApiError('not_found', 'No row has this id');
}
