import { Mutex } from 'async-mutex';
import type { Clock } from '@/services/device/types';

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 60 * 60 * 1000;

export interface SyncSchedule {
  /** Starts `run` after the run in progress. Calls made before it starts share that one run. */
  enqueueRun(run: () => Promise<void>): Promise<void>;
  /** Whether refused changes are due to be sent again. */
  isRetryDue(): boolean;
  /** Postpones the next retry of refused changes, doubling the delay each time. */
  increaseBackoff(): void;
  resetBackoff(): void;
}

export function createSyncSchedule(clock: Clock): SyncSchedule {
  const runMutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let retryDelayMs = 0;
  let refusedAt = 0;

  return {
    enqueueRun(run) {
      queuedRun ??= runMutex.runExclusive(() => {
        queuedRun = null;
        return run();
      });
      return queuedRun;
    },
    // The absolute value keeps a clock that was set back from postponing the retry.
    isRetryDue: () => Math.abs(clock.getTime() - refusedAt) >= retryDelayMs,
    increaseBackoff() {
      refusedAt = clock.getTime();
      retryDelayMs = Math.min(Math.max(retryDelayMs * 2, FIRST_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
    },
    resetBackoff() {
      retryDelayMs = 0;
    },
  };
}
