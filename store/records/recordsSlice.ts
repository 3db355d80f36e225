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
    const stored = action.payload;
    const hasSameJobs =
      stored.rows === state.stored.rows && stored.runningClocks === state.stored.runningClocks;
    return { stored, jobLogs: hasSameJobs ? state.jobLogs : buildJobLogs(stored, state.jobLogs) };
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

/** False until the first read after a sign-in, when the phone may still lack the user's jobs. */
export function selectHasDownloadedRecords(state: RootState): boolean {
  return selectStoredRecords(state).epoch !== null;
}
