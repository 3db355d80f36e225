import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Page, PAGE_SIZE } from '@/domain/api/pagination';
import { idSchema, timestampSchema } from '@/domain/records/fields';
import { ApiError } from '@/server/http/apiError';

// Keyset pagination over rows in descending (timestamp, id) order.

/** The extra row shows whether there is a next page. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

const CURSOR_SEPARATOR = '_';
const sortKeySchema = z.tuple([timestampSchema.startsWith('2'), idSchema]);
type SortKey = z.infer<typeof sortKeySchema>;

export function filterAfterCursor(
  timestampColumn: Column,
  idColumn: Column,
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) {
    return undefined;
  }
  const sortKey = sortKeySchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!sortKey.success) {
    throw new ApiError('invalid_request', 'cursor must be the nextCursor of a previous page');
  }
  const [timestamp, id] = sortKey.data;
  return sql`(${timestampColumn}, ${idColumn}) < (${timestamp}, ${id})`;
}

export function createPage<Row>(rows: Row[], getSortKey: (row: Row) => SortKey): Page<Row> {
  const hasNextPage = rows.length > PAGE_SIZE;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: hasNextPage ? getSortKey(rows[PAGE_SIZE - 1]).join(CURSOR_SEPARATOR) : null,
  };
}
