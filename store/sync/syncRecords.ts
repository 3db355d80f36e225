import { syncEndpoint, writeEndpoints } from '@/domain/api/sync';
import { LIMITS } from '@/domain/limits';
import { RECORD_KINDS, type RecordKind, type SyncedRecord } from '@/domain/records/recordKinds';
import { sendSessionRequest } from '../api/sendAuthorizedRequest';
import { takeWithinBytes } from '../byteSize';
import { commitRecords } from '../records/commitRecords';
import { selectStoredRecords } from '../records/recordsSlice';
import { getRows, type StoredRecords } from '../records/storedRecords';
import type { Session } from '../session/currentSession';
import type { AppThunk } from '../types';
import {
  mergeFullRead,
  mergeReadResponse,
  mergeWriteResults,
  type ReadResponse,
} from './mergeResponses';
import { selectHasRefusedChanges } from './syncSelectors';

/** Far below `LIMITS.requestBytes`, so that a slow uplink finishes within the request timeout. */
const MAX_BATCH_BYTES = 100_000;
/** A read ignores smaller changes of the offset, so that network jitter causes no storage write. */
const OFFSET_TOLERANCE_MS = 5000;

function splitIntoBatches(rows: SyncedRecord[]): SyncedRecord[][] {
  const batches: SyncedRecord[][] = [];
  let index = 0;
  while (index < rows.length) {
    const candidates = rows.slice(index, index + LIMITS.itemsPerWrite);
    const rowCount = Math.max(1, takeWithinBytes(candidates, MAX_BATCH_BYTES).length);
    batches.push(candidates.slice(0, rowCount));
    index += rowCount;
  }
  return batches;
}

/**
 * The smallest offset that puts `serverTime` between the request and its response. A correct clock
 * gets 0 even when the app was suspended for hours before it saw the response.
 */
function estimateServerOffset(serverTime: number, sentAt: number, receivedAt: number): number {
  return serverTime - Math.min(Math.max(serverTime, sentAt), receivedAt);
}

function applyServerOffset(records: StoredRecords, serverOffsetMs: number): StoredRecords {
  const isUnchanged = Math.abs(serverOffsetMs - records.serverOffsetMs) < OFFSET_TOLERANCE_MS;
  return isUnchanged ? records : { ...records, serverOffsetMs };
}

function sendBatch(session: Session, kind: RecordKind, items: SyncedRecord[]): AppThunk {
  return async (dispatch, _getState, { clock, createUuid }) => {
    const sentAt = clock.getTime();
    const response = await dispatch(
      sendSessionRequest(session, writeEndpoints[kind], { body: { items } }),
    );
    const serverTime = Date.parse(response.serverTime);
    const serverOffsetMs = estimateServerOffset(serverTime, sentAt, clock.getTime());
    await dispatch(
      commitRecords(session, (records) => ({
        ...mergeWriteResults(records, kind, items, response.results, { serverTime, createUuid }),
        serverOffsetMs,
      })),
    );
  };
}

/** Sends one snapshot of the queue, so that no record is sent before its newly created job. */
function sendQueue(session: Session, { includeRefused }: { includeRefused: boolean }): AppThunk {
  return async (dispatch, getState) => {
    const records = selectStoredRecords(getState());
    const isDue = ({ id }: SyncedRecord): boolean =>
      includeRefused ? id in records.queue : records.queue[id] === 'waiting';

    for (const kind of RECORD_KINDS) {
      for (const batch of splitIntoBatches(getRows(records, kind).filter(isDue))) {
        await dispatch(sendBatch(session, kind, batch));
      }
    }
  };
}

function readChanges(session: Session): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const readSince = (since: number): Promise<ReadResponse> =>
      dispatch(sendSessionRequest(session, syncEndpoint, { query: { since } }));

    const { rev, epoch } = selectStoredRecords(getState());
    const sentAt = clock.getTime();
    const changes = await readSince(rev);
    const offsetMs = estimateServerOffset(Date.parse(changes.serverTime), sentAt, clock.getTime());
    await dispatch(commitRecords(session, (records) => applyServerOffset(records, offsetMs)));

    // A revision that went backwards also reveals a restore, before the epoch is rotated.
    const isCursorValid = changes.epoch === epoch && changes.rev >= rev;
    if (isCursorValid) {
      await dispatch(commitRecords(session, (records) => mergeReadResponse(records, changes)));
    } else {
      const allRows = rev === 0 ? changes : await readSince(0);
      await dispatch(commitRecords(session, (records) => mergeFullRead(records, allRows)));
    }
  };
}

/** One run of the sync protocol. Rejects at the first failed request or storage write. */
export function syncRecords(session: Session): AppThunk {
  return async (dispatch, getState) => {
    const { syncSchedule } = session;
    const includeRefused = syncSchedule.isRetryDue();
    if (includeRefused) {
      syncSchedule.increaseBackoff();
    }

    await dispatch(sendQueue(session, { includeRefused }));
    await dispatch(readChanges(session));
    // Sends the rows that were restamped, or that a restored database turned out to lack.
    await dispatch(sendQueue(session, { includeRefused: false }));

    if (!selectHasRefusedChanges(getState())) {
      syncSchedule.resetBackoff();
    }
  };
}
