import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { JobLog } from '@/domain/records/jobLog';
import { sessionEnded, sessionStarted } from '../session/sessionActions';
import type { RootState } from '../types';
import { buildJobLogs } from './buildJobLogs';
import { EMPTY_RECORDS, type StoredRecords } from './storedRecords';

interface RecordsState {
  stored: StoredRecords;
  /** Derived from `stored` here and not in a selector, since each build reuses the one before. */
  jobLogs: JobLog[];
}

const initialState: RecordsState = { stored: EMPTY_RECORDS, jobLogs: [] };

/** Dispatched once storage has the payload. */
export const recordsCommitted = createAction<StoredRecords>('records/committed');

/** A plain reducer: with `createSlice`, Immer would traverse and freeze every shift. */
export function recordsReducer(state = initialState, action: UnknownAction): RecordsState {
  if (recordsCommitted.match(action)) {
    return { stored: action.payload, jobLogs: buildJobLogs(action.payload, state.jobLogs) };
  }
  if (sessionStarted.match(action)) {
    const { records } = action.payload;
    return { stored: records, jobLogs: buildJobLogs(records, []) };
  }
  return sessionEnded.match(action) ? initialState : state;
}

export function selectStoredRecords(state: RootState): StoredRecords {
  return state.records.stored;
}

export function selectJobLogs(state: RootState): JobLog[] {
  return state.records.jobLogs;
}

export function selectJobLog(state: RootState, workplaceId: string): JobLog | undefined {
  return selectJobLogs(state).find((log) => log.workplace.id === workplaceId);
}

/** False from a sign-in until the first read, while the server may have jobs that the phone lacks. */
export function selectHasDownloadedRecords(state: RootState): boolean {
  return selectStoredRecords(state).epoch !== null;
}
