import type { SyncMetadata } from '@/domain/records/syncMetadata';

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
