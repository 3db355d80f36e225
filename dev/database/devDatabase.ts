import { sql } from 'drizzle-orm';
import { runWithConnection } from '@/server/db/database';
import { getDatabaseUrl, getMaintenanceDatabaseUrl } from './localDatabase';

const DEV_DATABASE_NAME = 'shiftworth_dev';

async function checkConnection(databaseUrl: string): Promise<void> {
  try {
    await runWithConnection(databaseUrl, async () => undefined);
  } catch (error) {
    const { message, code } = (error as Error).cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE.`,
    );
  }
}

/** Resolves to `DATABASE_URL`, or else to the URL of a local database, which it creates once. */
export async function prepareDevDatabase(): Promise<string> {
  const maintenanceUrl = getMaintenanceDatabaseUrl();
  await checkConnection(maintenanceUrl);
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  await runWithConnection(maintenanceUrl, async (db) => {
    const { rowCount } = await db.execute(
      sql`select 1 from pg_database where datname = ${DEV_DATABASE_NAME}`,
    );
    if (rowCount === 0) {
      await db.execute(`create database ${DEV_DATABASE_NAME} template template0 encoding 'UTF8'`);
    }
  });
  return getDatabaseUrl(DEV_DATABASE_NAME);
}
