import { LIMITS } from '@/domain/limits';
import type { RecordKind, SyncedRecord } from '@/domain/records/recordKinds';
import type { Tombstone } from '@/domain/records/syncMetadata';
import { requireSession } from '../session/currentSession';
import { requestSync } from '../sync/syncThunks';
import type { AppThunk } from '../types';
import { commitRecords } from './commitRecords';
import {
  applyDeletion,
  applyJobRemoval,
  applySave,
  buildRow,
  getCreatedAt,
  type RecordContent,
  type RecordDraft,
} from './localEdits';
import { selectJobLog } from './recordsSlice';
import { reopenPaidMonths } from './reopenPaidMonths';
import type { StoredRecords } from './storedRecords';
import { LOWEST_STAMP_TIME, type StampSource } from './writeStamp';

// Each thunk resolves once storage has the edit. It rejects with `storage_failed`, `quota` or
// `invalid_request`, and has then changed nothing.

type ChildKind = Exclude<RecordKind, 'workplaces'>;
type LiveRecord<Kind extends RecordKind> = Exclude<SyncedRecord<Kind>, Tombstone>;

function commitEdit(
  edit: (records: StoredRecords, stampSource: StampSource) => StoredRecords,
  maxBytes?: number,
): AppThunk {
  return async (dispatch, _getState, context) => {
    const { clock, createUuid } = context;
    const update = (records: StoredRecords): StoredRecords =>
      edit(records, { serverTime: clock.getTime() + records.serverOffsetMs, createUuid });
    await dispatch(commitRecords(requireSession(context), update, maxBytes));
    dispatch(requestSync());
  };
}

/** Saves `drafts`, and applies `relatedEdit`, in one write. */
export function saveDrafts<Kind extends RecordKind>(
  kind: Kind,
  drafts: RecordDraft[],
  relatedEdit = (records: StoredRecords): StoredRecords => records,
): AppThunk<Promise<LiveRecord<Kind>[]>> {
  return async (dispatch) => {
    let rows: SyncedRecord[] = [];
    await dispatch(
      commitEdit((records, stampSource) => {
        rows = drafts.map((draft) => buildRow(records, kind, draft, stampSource));
        const newRows = rows.filter((_row, index) => drafts[index].id === undefined);
        return relatedEdit(reopenPaidMonths(applySave(records, kind, rows), newRows, stampSource));
      }, LIMITS.recordBytesPerUser),
    );
    return rows as LiveRecord<Kind>[];
  };
}

/** Creates a record, or edits the one with `id`. Month checks and settlements derive their ids. */
export function saveRecord<Kind extends RecordKind>(
  kind: Kind,
  content: RecordContent<Kind>,
  id?: string,
): AppThunk<Promise<LiveRecord<Kind>>> {
  return async (dispatch) => {
    const [record] = await dispatch(saveDrafts(kind, [{ content, id }]));
    return record;
  };
}

export function saveRecords<Kind extends RecordKind>(
  kind: Kind,
  contents: RecordContent<Kind>[],
): AppThunk<Promise<LiveRecord<Kind>[]>> {
  const drafts = contents.map((content) => ({ content }));
  return saveDrafts(kind, drafts);
}

/**
 * Creates the job `id` unless it exists. It gets the lowest possible stamp, so a phone that has not
 * synced cannot overwrite what another phone has since made of the same job.
 */
export function createWorkplaceIfAbsent(
  content: RecordContent<'workplaces'>,
  id: string,
): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      commitEdit((records, { createUuid }) => {
        if (selectJobLog(getState(), id)) {
          return records;
        }
        const stampSource = { serverTime: LOWEST_STAMP_TIME, createUuid };
        const row = buildRow(records, 'workplaces', { content, id }, stampSource);
        return applySave(records, 'workplaces', [row]);
      }, LIMITS.recordBytesPerUser),
    );
}

/** Undoes the deletion of `record`, keeping its id and `createdAt`. */
export function restoreRecord<Kind extends ChildKind>(
  kind: Kind,
  record: LiveRecord<Kind> & LiveRecord<ChildKind>,
): AppThunk<Promise<LiveRecord<Kind>>> {
  return async (dispatch) => {
    const draft = { content: record, id: record.id, createdAt: getCreatedAt(record) };
    const [restored] = await dispatch(saveDrafts(kind, [draft]));
    return restored;
  };
}

export function deleteRecords(kind: ChildKind, ids: string[]): AppThunk {
  return commitEdit((records, stampSource) =>
    applyDeletion(records, kind, (row) => ids.includes(row.id), stampSource),
  );
}

export function deleteRecord(kind: ChildKind, id: string): AppThunk {
  return deleteRecords(kind, [id]);
}

/** Deletes the job with its records and its running clock. */
export function removeJob(workplaceId: string): AppThunk {
  return commitEdit((records, stampSource) => applyJobRemoval(records, workplaceId, stampSource));
}
