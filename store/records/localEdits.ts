import type { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { leaveContentSchema } from '@/domain/records/leave';
import { getMonthCheckId, monthCheckContentSchema } from '@/domain/records/monthCheck';
import {
  getParentId,
  RECORD_KINDS,
  type RecordKind,
  type SyncedRecord,
  syncedRecordSchemas,
} from '@/domain/records/recordKinds';
import { getSettlementId, settlementContentSchema } from '@/domain/records/settlement';
import { shiftContentSchema } from '@/domain/records/shift';
import { workplaceContentSchema } from '@/domain/records/workplace';
import { AppError } from '@/services/appError';
import { parseInput } from '../parseInput';
import {
  enqueueRows,
  getRows,
  type RunningClock,
  runningClockSchema,
  type StoredRecords,
} from './storedRecords';
import { clampCreatedAt, createWriteStamp, type StampSource } from './writeStamp';

const contentSchemas = {
  workplaces: workplaceContentSchema,
  shifts: shiftContentSchema,
  leaves: leaveContentSchema,
  monthChecks: monthCheckContentSchema,
  settlements: settlementContentSchema,
} satisfies Record<RecordKind, z.ZodType>;

export type RecordContent<Kind extends RecordKind = RecordKind> = z.input<
  (typeof contentSchemas)[Kind]
>;

export interface RecordDraft {
  content: RecordContent;
  /** Omitted for a new record. */
  id?: string;
  /** The `createdAt` of a restored shift, which its tombstone lacks. */
  createdAt?: string;
}

/** The id of a month check or settlement. Undefined for the kinds that have random ids. */
function deriveRecordId(kind: RecordKind, content: RecordContent): string | undefined {
  if (kind === 'monthChecks') {
    const { workplaceId, month } = parseInput(contentSchemas[kind], content);
    return getMonthCheckId(workplaceId, month);
  }
  if (kind === 'settlements') {
    return getSettlementId(parseInput(contentSchemas[kind], content).workplaceId);
  }
  return undefined;
}

export function getCreatedAt(row: SyncedRecord | undefined): string | undefined {
  return row && 'createdAt' in row ? row.createdAt : undefined;
}

/** Validates `draft` and stamps it as the record's newest version. */
export function buildRow(
  records: StoredRecords,
  kind: RecordKind,
  draft: RecordDraft,
  stampSource: StampSource,
): SyncedRecord {
  const knownId = deriveRecordId(kind, draft.content) ?? draft.id;
  const previous = knownId ? getRows(records, kind).find(({ id }) => id === knownId) : undefined;
  const stamp = createWriteStamp(stampSource, previous);
  const createdAt = getCreatedAt(previous) ?? draft.createdAt ?? stamp.updatedAt;

  const row = parseInput<SyncedRecord>(syncedRecordSchemas[kind], {
    ...draft.content,
    ...stamp,
    ...(kind === 'shifts' && { createdAt }),
    id: knownId ?? stampSource.createUuid(),
    deleted: false,
  });
  const parentId = getParentId(row);
  if (parentId && !records.rows.workplaces.some(({ id }) => id === parentId)) {
    throw new AppError('invalid_request');
  }
  return clampCreatedAt(row);
}

function countLiveRows(records: StoredRecords, kind: RecordKind): number {
  return getRows(records, kind).filter((row) => !row.deleted).length;
}

/** Throws `quota` when `rows` add records beyond the limit. Edits are allowed even above it. */
export function applySave(
  records: StoredRecords,
  kind: RecordKind,
  rows: SyncedRecord[],
): StoredRecords {
  const updated = enqueueRows(records, kind, rows);
  const liveCount = countLiveRows(updated, kind);
  if (liveCount > LIMITS.liveRecordsPerUser[kind] && liveCount > countLiveRows(records, kind)) {
    throw new AppError('quota');
  }
  return updated;
}

/** Replaces the live rows that match with tombstones. Only a workplace's keeps its content. */
export function applyDeletion(
  records: StoredRecords,
  kind: RecordKind,
  isMatch: (row: SyncedRecord) => boolean,
  stampSource: StampSource,
): StoredRecords {
  const tombstones = getRows(records, kind)
    .filter((row) => !row.deleted && isMatch(row))
    .map((row) => ({
      ...(kind === 'workplaces' ? row : { id: row.id }),
      ...createWriteStamp(stampSource, row),
      deleted: true as const,
    }));
  return enqueueRows(records, kind, tombstones);
}

export function applyRunningClock(
  records: StoredRecords,
  workplaceId: string,
  clock: RunningClock | null,
): StoredRecords {
  const runningClocks = { ...records.runningClocks };
  if (clock) {
    runningClocks[workplaceId] = parseInput(runningClockSchema, clock);
  } else {
    delete runningClocks[workplaceId];
  }
  return { ...records, runningClocks };
}

export function applyJobRemoval(
  records: StoredRecords,
  workplaceId: string,
  stampSource: StampSource,
): StoredRecords {
  const isPartOfJob = (row: SyncedRecord): boolean => (getParentId(row) ?? row.id) === workplaceId;
  let updated = applyRunningClock(records, workplaceId, null);
  for (const kind of RECORD_KINDS) {
    updated = applyDeletion(updated, kind, isPartOfJob, stampSource);
  }
  return updated;
}
