import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { getDatabaseUrl, getMaintenanceDatabaseUrl } from '@/dev/database/localDatabase';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs `text` on a connection of its own and returns the rows. */
export async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server named by `DATABASE_URL`, or else on the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const maintenanceUrl = getMaintenanceDatabaseUrl();
  const name = `shiftworth_test_${randomBytes(6).toString('hex')}`;
  await runQuery(maintenanceUrl, `create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runQuery(maintenanceUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
