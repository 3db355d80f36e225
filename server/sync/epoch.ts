import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { runWithConnection } from '@/server/db/database';
import { syncState } from './tables';

export const CURRENT_EPOCH = sql<string>`(select epoch from ${syncState} limit 1)`;

/** Makes every phone resend its records and read from revision 0. Returns the new epoch. */
export async function rotateEpoch(databaseUrl: string): Promise<string> {
  const epoch = randomUUID();
  await runWithConnection(databaseUrl, (connection) => connection.update(syncState).set({ epoch }));
  return epoch;
}
