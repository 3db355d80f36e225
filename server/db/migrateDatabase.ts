import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './database';
import { applyDataMigrations } from './dataMigrations';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (connection) => {
    // Serialises instances that start together. Closing the connection releases the lock.
    await connection.execute(sql`select pg_advisory_lock(hashtext('shiftworth:migrations'))`);
    await migrate(connection, { migrationsFolder: path.join(__dirname, 'migrations') });
    await connection.transaction(applyDataMigrations);
  });
}
