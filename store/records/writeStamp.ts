import type { SyncedRecord } from '@/domain/records/recordKinds';
import type { SyncMetadata } from '@/domain/records/syncMetadata';

/** The time of a write that is meant to lose to any other. */
export const LOWEST_STAMP_TIME = 0;

export interface StampSource {
  /** The best estimate of the server's clock, in milliseconds since the Unix epoch. */
  serverTime: number;
  createUuid: () => string;
}

/** A stamp that is newer than `previous`, however far behind the phone's clock is. */
export function createWriteStamp(
  { serverTime, createUuid }: StampSource,
  previous: SyncMetadata | undefined,
): Pick<SyncMetadata, 'updatedAt' | 'writeId'> {
  const time = previous ? Math.max(serverTime, Date.parse(previous.updatedAt) + 1) : serverTime;
  return { updatedAt: new Date(time).toISOString(), writeId: createUuid() };
}

/** Lowers a `createdAt` that a fast clock put after the row's corrected `updatedAt`. */
export function clampCreatedAt(row: SyncedRecord): SyncedRecord {
  const isInFuture = 'createdAt' in row && row.createdAt && row.createdAt > row.updatedAt;
  return isInFuture ? { ...row, createdAt: row.updatedAt } : row;
}
