import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SerializedAppError } from '../errorState';
import { sessionEnded, sessionStarted } from '../session/sessionActions';

interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last run failed. */
  error: SerializedAppError | null;
  lastSyncedAt: number | null;
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  error: null,
  lastSyncedAt: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = action.payload.isOnline;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(state, action: PayloadAction<{ finishedAt: number }>) {
      state.isSyncing = false;
      state.error = null;
      state.lastSyncedAt = action.payload.finishedAt;
    },
    syncFailed(state, action: PayloadAction<SerializedAppError>) {
      state.isSyncing = false;
      state.error = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), ({ isOnline }) => ({
      ...initialState,
      isOnline,
    }));
  },
});

export const syncReducer = syncSlice.reducer;
export const { networkChanged, syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
