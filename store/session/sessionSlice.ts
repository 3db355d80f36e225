import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@/domain/records/user';
import type { RootState } from '../types';
import { type SessionEndReason, sessionEnded, sessionStarted } from './sessionActions';

export type LoadStatus = 'loading' | 'ready' | 'failed';
export type DeletionStatus = 'deletionPending' | 'deletionNeedsSignIn';
export type WelcomeReason = Exclude<SessionEndReason, 'signedOut'> | DeletionStatus;

interface SessionState {
  loadStatus: LoadStatus;
  user: User | null;
  endReason: SessionEndReason | null;
  /** Set while the deletion of any account used on this phone is undelivered. */
  deletionStatus: DeletionStatus | null;
}

const initialState: SessionState = {
  loadStatus: 'loading',
  user: null,
  endReason: null,
  deletionStatus: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadStatusChanged(state, action: PayloadAction<LoadStatus>) {
      state.loadStatus = action.payload;
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    deletionStatusChanged(state, action: PayloadAction<DeletionStatus | null>) {
      if (state.deletionStatus && !action.payload) {
        state.endReason ??= 'deleted';
      }
      state.deletionStatus = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (state, action) => {
        state.user = action.payload.user;
        state.endReason = null;
      })
      .addCase(sessionEnded, (state, action) => {
        state.user = null;
        state.endReason = action.payload;
      });
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { loadStatusChanged, userUpdated, deletionStatusChanged } = sessionSlice.actions;

export function selectLoadStatus(state: RootState): LoadStatus {
  return state.session.loadStatus;
}

export function selectUser(state: RootState): User | null {
  return state.session.user;
}

export function selectWelcomeReason(state: RootState): WelcomeReason | null {
  const { endReason, deletionStatus } = state.session;
  if (endReason === 'sessionExpired') {
    return endReason;
  }
  return deletionStatus ?? (endReason === 'deleted' ? endReason : null);
}
