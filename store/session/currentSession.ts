import { AppError } from '@/services/appError';
import type { CacheName } from '../caches/cachesSlice';
import type { CacheRefreshLog } from '../caches/cacheThunks';
import type { Credentials } from '../persistence/createTokenStore';
import type { SyncSchedule } from '../sync/syncSchedule';
import type { StoreContext } from '../types';

/**
 * One sign-in. Asynchronous work keeps the session that it began in and stops once that is no
 * longer the current one, so that nothing is sent as, or stored for, the next user.
 */
export interface Session extends Credentials {
  syncSchedule: SyncSchedule;
  cacheRefreshLogs: Partial<Record<CacheName, CacheRefreshLog>>;
}

export function requireSession(context: StoreContext): Session {
  if (!context.session) {
    throw new AppError('unauthorized');
  }
  return context.session;
}

export function assertCurrentSession(context: StoreContext, session: Session): void {
  if (context.session !== session) {
    throw new AppError('unauthorized');
  }
}

/** Runs `task` under the storage mutex, during which `session` cannot end. */
export function runInSession<Result>(
  context: StoreContext,
  session: Session,
  task: () => Promise<Result>,
): Promise<Result> {
  return context.storageMutex.runExclusive(() => {
    assertCurrentSession(context, session);
    return task();
  });
}
