import { z } from 'zod';
import type { RefusalReason, WriteResult } from '@/domain/api/sync';
import { LIMITS } from '@/domain/limits';
import {
  getParentId,
  type RecordKind,
  type SyncedRecord,
  syncedRecordSchemas,
} from '@/domain/records/recordKinds';
import type { Shift } from '@/domain/records/shift';
import { isNewerWrite } from '@/domain/records/syncMetadata';
import { exceedsQuota, type RecordUsage, updateUsage } from './recordUsage';

export interface WriteItem {
  id: string;
  /** Absent when the item is invalid. */
  record?: SyncedRecord;
}

/** The part of a user's stored data that a batch depends on. */
export interface StoredState {
  usage: RecordUsage;
  recordsById: ReadonlyMap<string, SyncedRecord>;
  /** Includes deleted workplaces, whose child records are still accepted. */
  workplaceIds: ReadonlySet<string>;
}

interface MergeOutcome {
  results: WriteResult<SyncedRecord>[];
  changedRecords: SyncedRecord[];
  usage: RecordUsage;
}

const itemIdSchema = z.object({ id: z.string() }).catch({ id: '' });

export function parseItem(kind: RecordKind, item: unknown): WriteItem {
  const { data: record } = syncedRecordSchemas[kind].safeParse(item);
  return record ? { id: record.id, record } : itemIdSchema.parse(item);
}

function isLiveShift(kind: RecordKind, record: SyncedRecord | undefined): record is Shift {
  return kind === 'shifts' && record?.deleted === false;
}

/** A shift's `createdAt` is evidence of when it was entered, so no edit changes it. */
function preserveCreatedAt(
  kind: RecordKind,
  record: SyncedRecord,
  stored: SyncedRecord | undefined,
): SyncedRecord {
  if (!isLiveShift(kind, record)) {
    return record;
  }
  const original = isLiveShift(kind, stored) ? stored : record;
  return { ...record, createdAt: original.createdAt ?? original.updatedAt };
}

/** Applies last-write-wins and the refusal rules to each item in turn. Performs no I/O. */
export function mergeItems(
  kind: RecordKind,
  items: WriteItem[],
  state: StoredState,
  nowMs: number,
): MergeOutcome {
  const changedById = new Map<string, SyncedRecord>();
  let { usage } = state;

  function findRecord(id: string): SyncedRecord | undefined {
    return changedById.get(id) ?? state.recordsById.get(id);
  }

  function mergeRecord(record: SyncedRecord): RefusalReason | undefined {
    if (Date.parse(record.updatedAt) > nowMs + LIMITS.clockAheadMs) {
      return 'clock_ahead';
    }
    const stored = findRecord(record.id);
    if (stored && !isNewerWrite(record, stored)) {
      return undefined;
    }
    const parentId = getParentId(record);
    if (parentId && !state.workplaceIds.has(parentId)) {
      return 'parent_missing';
    }

    const replacement = preserveCreatedAt(kind, record, stored);
    const nextUsage = updateUsage(usage, kind, stored, replacement);
    const isOverQuota = exceedsQuota(usage, nextUsage, kind);
    if (isOverQuota && !record.deleted) {
      return 'quota';
    }
    // A delete is never refused. Over quota, the tombstone of a record that was never stored is
    // acknowledged and dropped, which keeps the user's storage bounded.
    if (stored || !isOverQuota) {
      changedById.set(record.id, replacement);
      usage = nextUsage;
    }
    return undefined;
  }

  const refusals = items.map(({ record }) => (record ? mergeRecord(record) : 'invalid'));
  const results = items.map(({ id, record }, index) => {
    const refused = refusals[index];
    return refused ? { id, refused, row: findRecord(id) } : { id, row: findRecord(id) ?? record };
  });
  return { results, changedRecords: [...changedById.values()], usage };
}
