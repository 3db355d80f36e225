import type { EndpointResponse } from '@/domain/api/endpoint';
import type { syncEndpoint, WriteResult } from '@/domain/api/sync';
import {
  getParentId,
  RECORD_KINDS,
  type RecordKind,
  type SyncedRecord,
} from '@/domain/records/recordKinds';
import { isNewerWrite } from '@/domain/records/syncMetadata';
import {
  enqueueRows,
  getRows,
  indexById,
  type StoredRecords,
  type TaggedRecord,
  upsertRows,
} from '../records/storedRecords';
import {
  clampCreatedAt,
  createWriteStamp,
  LOWEST_STAMP_TIME,
  type StampSource,
} from '../records/writeStamp';

const MAX_LOST_EDITS = 50;

export type ReadResponse = EndpointResponse<typeof syncEndpoint>;

/** Local and received rows are parsed by one schema, so their keys have the same order. */
function serializeContent(row: SyncedRecord): string {
  return row.deleted ? '' : JSON.stringify({ ...row, updatedAt: null, writeId: null });
}

function addLostEdit(lostEdits: TaggedRecord[], edit: TaggedRecord): TaggedRecord[] {
  if (Date.parse(edit.record.updatedAt) === LOWEST_STAMP_TIME) {
    return lostEdits;
  }
  const otherEdits = lostEdits.filter(({ record }) => record.id !== edit.record.id);
  return [...otherEdits, edit].slice(-MAX_LOST_EDITS);
}

/**
 * Applies last-write-wins to rows that the server has stored. A queued row leaves the queue only
 * when the server has that very write, or a newer one.
 */
function mergeServerRows(
  records: StoredRecords,
  kind: RecordKind,
  serverRows: SyncedRecord[],
): StoredRecords {
  if (serverRows.length === 0) {
    return records;
  }
  const localRows = indexById(getRows(records, kind));
  const queue = { ...records.queue };
  const changedRows: SyncedRecord[] = [];
  let { lostEdits } = records;

  for (const serverRow of serverRows) {
    const localRow = localRows.get(serverRow.id);
    if (localRow && isNewerWrite(localRow, serverRow)) {
      continue;
    }
    const isSameWrite = localRow?.writeId === serverRow.writeId;
    const isSameContent = localRow && serializeContent(localRow) === serializeContent(serverRow);
    // An acknowledged row is not replaced, so that what screens memoize on it stays valid.
    if (!isSameWrite || !isSameContent) {
      changedRows.push(serverRow);
    }
    if (localRow && queue[localRow.id] && !isSameWrite && !isSameContent) {
      lostEdits = addLostEdit(lostEdits, { kind, record: localRow } as TaggedRecord);
    }
    delete queue[serverRow.id];
  }
  return upsertRows({ ...records, queue, lostEdits }, kind, changedRows);
}

export function mergeWriteResults(
  records: StoredRecords,
  kind: RecordKind,
  sentRows: SyncedRecord[],
  results: WriteResult<SyncedRecord>[],
  stampSource: StampSource,
): StoredRecords {
  const storedRows = results.flatMap((result) => result.row ?? []);
  const merged = mergeServerRows(records, kind, storedRows);
  const resultsById = indexById(results);
  const sentWriteIds = new Set(sentRows.map((row) => row.writeId));
  const queue = { ...merged.queue };
  const restampedRows: SyncedRecord[] = [];

  // A refusal applies only to the write that was sent, not to an edit made during the request.
  for (const row of getRows(merged, kind).filter(({ writeId }) => sentWriteIds.has(writeId))) {
    const result = resultsById.get(row.id);
    if (!result?.refused || !queue[row.id]) {
      continue;
    }
    const parentId = getParentId(row);
    if (result.refused === 'clock_ahead') {
      restampedRows.push(clampCreatedAt({ ...row, ...createWriteStamp(stampSource, result.row) }));
    } else if (result.refused === 'parent_missing' && parentId && queue[parentId] === 'waiting') {
      queue[row.id] = 'waiting';
    } else {
      queue[row.id] = result.refused;
    }
  }
  return enqueueRows({ ...merged, queue }, kind, restampedRows);
}

/** Merges the rows past the cursor, and moves the cursor. */
export function mergeReadResponse(records: StoredRecords, response: ReadResponse): StoredRecords {
  const { rev, epoch } = response;
  let merged =
    rev === records.rev && epoch === records.epoch ? records : { ...records, rev, epoch };
  for (const kind of RECORD_KINDS) {
    merged = mergeServerRows(merged, kind, response[kind]);
  }
  return merged;
}

/** Merges a read from revision 0, and queues each write that the server lacks. */
export function mergeFullRead(records: StoredRecords, response: ReadResponse): StoredRecords {
  let merged = mergeReadResponse(records, response);
  for (const kind of RECORD_KINDS) {
    const serverWriteIds = new Set(response[kind].map((row) => row.writeId));
    const missingRows = getRows(merged, kind).filter((row) => !serverWriteIds.has(row.writeId));
    merged = enqueueRows(merged, kind, missingRows);
  }
  return merged;
}
