import { createSelector } from '@reduxjs/toolkit';
import type { RefusalReason } from '@/domain/api/sync';
import { getParentId, RECORD_KINDS, type SyncedRecord } from '@/domain/records/recordKinds';
import type { SerializedAppError } from '../errorState';
import { selectHasDownloadedRecords, selectStoredRecords } from '../records/recordsSlice';
import { getRows, type StoredRecords, type TaggedRecord } from '../records/storedRecords';
import type { RootState } from '../types';

export type SyncStatus = 'backedUp' | 'waiting' | 'syncing' | 'offline' | 'refused';

/** `employer` is null for the tombstone of a child record, which names no job. */
export type LostEdit = TaggedRecord & { employer: string | null };
export type PendingChange = LostEdit & { refusal: RefusalReason | null };

export function selectIsOnline(state: RootState): boolean {
  return state.sync.isOnline;
}

export function selectSyncError(state: RootState): SerializedAppError | null {
  return state.sync.error;
}

export function selectLastSyncedAt(state: RootState): number | null {
  return state.sync.lastSyncedAt;
}

const selectHasPendingChanges = createSelector(
  [selectStoredRecords],
  ({ queue }) => Object.keys(queue).length > 0,
);

export const selectHasRefusedChanges = createSelector([selectStoredRecords], ({ queue }) =>
  Object.values(queue).some((status) => status !== 'waiting'),
);

export function selectSyncStatus(state: RootState): SyncStatus {
  const { isOnline, isSyncing, error } = state.sync;
  if (selectHasRefusedChanges(state)) {
    return 'refused';
  }
  if (!isOnline || error?.code === 'network') {
    return 'offline';
  }
  // A periodic run with nothing to send does not change the status, so the indicator stays still.
  if (!selectHasPendingChanges(state) && selectHasDownloadedRecords(state)) {
    return 'backedUp';
  }
  return isSyncing ? 'syncing' : 'waiting';
}

function findEmployer(records: StoredRecords, row: SyncedRecord): string | null {
  const workplaceId = getParentId(row) ?? row.id;
  return records.rows.workplaces.find(({ id }) => id === workplaceId)?.employer ?? null;
}

/** The changes that the server lacks, refused ones first. */
export const selectPendingChanges = createSelector([selectStoredRecords], (records) => {
  const changes = RECORD_KINDS.flatMap((kind) =>
    getRows(records, kind).flatMap((record) => {
      const status = records.queue[record.id];
      if (!status) {
        return [];
      }
      const refusal = status === 'waiting' ? null : status;
      return { kind, record, employer: findEmployer(records, record), refusal } as PendingChange;
    }),
  );
  return [
    ...changes.filter(({ refusal }) => refusal),
    ...changes.filter(({ refusal }) => !refusal),
  ];
});

export const selectLostEdits = createSelector([selectStoredRecords], (records): LostEdit[] =>
  records.lostEdits.map((edit) => ({ ...edit, employer: findEmployer(records, edit.record) })),
);
