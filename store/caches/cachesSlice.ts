import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Article } from '@/domain/records/article';
import type { JobAd } from '@/domain/records/jobAd';
import type { Question } from '@/domain/records/question';
import type { StoredRateTable } from '@/domain/records/rateTable';
import type { SerializedAppError } from '../errorState';
import { sessionEnded, sessionStarted } from '../session/sessionActions';
import type { RootState } from '../types';

export interface CacheItems {
  rateTables: StoredRateTable[];
  articles: Article[];
  questions: Question[];
  ads: JobAd[];
}
export type CacheName = keyof CacheItems;

export interface CacheStatus {
  isLoading: boolean;
  /** Why the last refresh failed. */
  error: SerializedAppError | null;
  /** Null until a refresh succeeds in this session. */
  fetchedAt: number | null;
}

interface CachesState {
  items: CacheItems;
  statuses: Record<CacheName, CacheStatus>;
}

const IDLE_STATUS: CacheStatus = { isLoading: false, error: null, fetchedAt: null };

const initialState: CachesState = {
  items: { rateTables: [], articles: [], questions: [], ads: [] },
  statuses: {
    rateTables: IDLE_STATUS,
    articles: IDLE_STATUS,
    questions: IDLE_STATUS,
    ads: IDLE_STATUS,
  },
};

const cachesSlice = createSlice({
  name: 'caches',
  initialState,
  reducers: {
    cacheItemsReplaced(state, action: PayloadAction<Partial<CacheItems>>) {
      // A shallow freeze stops Immer from traversing thousands of ads.
      Object.values(action.payload).forEach((items) => freeze(items));
      Object.assign(state.items, action.payload);
    },
    cacheStatusChanged(state, action: PayloadAction<{ name: CacheName } & Partial<CacheStatus>>) {
      const { name, ...changes } = action.payload;
      Object.assign(state.statuses[name], changes);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (state, action) => {
        state.items.ads = action.payload.ads;
        state.statuses = initialState.statuses;
      })
      .addCase(sessionEnded, (state, action) =>
        action.payload === 'deleted'
          ? initialState
          : { ...initialState, items: { ...state.items, ads: [] } },
      );
  },
});

export const cachesReducer = cachesSlice.reducer;
export const { cacheItemsReplaced, cacheStatusChanged } = cachesSlice.actions;

export function selectRateTables(state: RootState): StoredRateTable[] {
  return state.caches.items.rateTables;
}

export function selectArticles(state: RootState): Article[] {
  return state.caches.items.articles;
}

export function selectQuestions(state: RootState): Question[] {
  return state.caches.items.questions;
}

export function selectAds(state: RootState): JobAd[] {
  return state.caches.items.ads;
}

export function selectCacheStatus(state: RootState, name: CacheName): CacheStatus {
  return state.caches.statuses[name];
}
