import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { ServerErrorCode } from '@/domain/api/errors';
import { ApiError } from '@/server/http/apiError';

const UNIQUE_VIOLATION = '23505';

/**
 * SQLSTATE prefixes that describe the server's state rather than the query: connection failure,
 * read-only standby, refused login, missing database, deadlock, exhausted resources, database not
 * ready, shutdown and I/O error.
 */
const OUTAGE_SQLSTATE = /^(08|25006|28|3D|40|53|55|57|58)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  // Any cause other than a `DatabaseError` is a socket error or a timeout.
  return !(error.cause instanceof DatabaseError) || OUTAGE_SQLSTATE.test(error.cause.code ?? '');
}

/** Returns a rejection handler that rethrows a unique-constraint violation as `code`. */
export function mapUniqueViolation(code: ServerErrorCode): (error: Error) => never {
  return (error) => {
    const isViolation =
      error.cause instanceof DatabaseError && error.cause.code === UNIQUE_VIOLATION;
    throw isViolation ? new ApiError(code, 'A value that must be unique is already in use') : error;
  };
}

/** Rejection handler for pool calls that do not go through Drizzle. */
export function throwDatabaseUnavailable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The database is unavailable', { cause });
}
