import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * Returns the URL of a database from which others can be created: `DATABASE_URL`, or else the
 * local PostgreSQL's `postgres` database as the operating system user.
 */
export function getMaintenanceDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const url = new URL('postgres://localhost/postgres');
  url.username = userInfo().username;
  // Linux packages accept the operating system user without a password only on the Unix socket.
  if (existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)) {
    url.searchParams.set('host', DEBIAN_SOCKET_DIRECTORY);
  }
  return url.href;
}

/** Returns the URL of `databaseName` on the maintenance database's server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getMaintenanceDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}
