import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, Pool } from 'pg';
import type { Settings } from '@/server/settings';
import { isDatabaseOutage, throwDatabaseUnavailable } from './databaseErrors';

/** Runs queries on the pool, on one connection, or in a transaction. */
export type Executor = NodePgDatabase;
export type Database = NodePgDatabase & { $client: Pool };

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/**
 * pg emits `error` when a connection drops, which ends the process unless there is a listener.
 * The affected query rejects by itself, and the pool replaces the connection.
 */
function ignoreConnectionError(): void {}

export function createDatabase(settings: Settings): Database {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of an instance that lost its network in mid-transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Use this instead of `db.transaction`, which leaks its pool connection when BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  runQueries: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect().catch(throwDatabaseUnavailable);
  let isConnectionBroken = false;
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(runQueries);
  } catch (error) {
    isConnectionBroken = isDatabaseOutage(error);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Calls `runQueries` on a dedicated connection that has no query timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  runQueries: (connection: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await runQueries(drizzle(client, DRIZZLE_OPTIONS));
  } finally {
    await client.end();
  }
}

async function connectClient(connectionString: string): Promise<Client> {
  try {
    const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    client.on('error', ignoreConnectionError);
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to DATABASE_URL: ${message || code}`, { cause });
  }
}
