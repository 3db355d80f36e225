import { lt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { NOW } from '@/server/db/columns';
import type { Executor } from '@/server/db/database';
import { challenges, rateLimits, sessions } from './tables';

const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;

/** Deletes expired codes, tokens and counters at start and then periodically. */
export function scheduleCleanup(app: FastifyInstance, db: Executor): void {
  async function deleteExpiredRows(): Promise<void> {
    try {
      await db.delete(challenges).where(lt(challenges.expiresAt, NOW));
      await db.delete(sessions).where(lt(sessions.expiresAt, NOW));
      await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    } catch (error) {
      app.log.error({ err: error }, 'cleanup failed');
    }
  }

  const timer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onReady', deleteExpiredRows);
  app.addHook('preClose', async () => clearInterval(timer));
}
