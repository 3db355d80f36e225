import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { runWithConnection } from '@/server/db/database';
import { helpRequests } from '@/server/help/tables';
import { syncState } from './tables';

export const CURRENT_EPOCH = sql<string>`(select epoch from ${syncState} limit 1)`;

/**
 * Run after a restore: makes every phone resend its records and read from revision 0. It also
 * withdraws all help consents, since the backup may predate a withdrawal. Returns the new epoch.
 */
export async function rotateEpoch(databaseUrl: string): Promise<string> {
  const epoch = randomUUID();
  await runWithConnection(databaseUrl, async (connection) => {
    await connection.update(helpRequests).set({ shareData: false });
    await connection.update(syncState).set({ epoch });
  });
  return epoch;
}
