import { LIMITS } from '@/domain/limits';
import type { RecordKind, SyncedRecord } from '@/domain/records/recordKinds';

export interface RecordUsage {
  /** The serialised size of all the user's records, tombstones included. */
  byteCount: number;
  liveCounts: Partial<Record<RecordKind, number>>;
}

function countBytes(record: SyncedRecord | undefined): number {
  return record ? Buffer.byteLength(JSON.stringify(record)) : 0;
}

function countLive(record: SyncedRecord | undefined): number {
  return record && !record.deleted ? 1 : 0;
}

function getLiveCount(usage: RecordUsage, kind: RecordKind): number {
  return usage.liveCounts[kind] ?? 0;
}

/** Returns the usage after `replacement` overwrites `stored`. */
export function updateUsage(
  usage: RecordUsage,
  kind: RecordKind,
  stored: SyncedRecord | undefined,
  replacement: SyncedRecord,
): RecordUsage {
  const liveCount = getLiveCount(usage, kind) - countLive(stored) + countLive(replacement);
  return {
    byteCount: usage.byteCount - countBytes(stored) + countBytes(replacement),
    liveCounts: { ...usage.liveCounts, [kind]: liveCount },
  };
}

/** Only growth counts, so a user who is over a limit can still edit. */
export function exceedsQuota(before: RecordUsage, after: RecordUsage, kind: RecordKind): boolean {
  const maxByteCount = Math.max(LIMITS.recordBytesPerUser, before.byteCount);
  const maxLiveCount = Math.max(LIMITS.liveRecordsPerUser[kind], getLiveCount(before, kind));
  return after.byteCount > maxByteCount || getLiveCount(after, kind) > maxLiveCount;
}
