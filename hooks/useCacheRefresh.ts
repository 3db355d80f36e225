import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectArticles, selectCacheStatus, selectRateTables } from '@/store/caches/cachesSlice';
import { refreshArticles, refreshRateTables } from '@/store/caches/cacheThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

const CACHES = {
  articles: { refreshItems: refreshArticles, selectItems: selectArticles },
  rateTables: { refreshItems: refreshRateTables, selectItems: selectRateTables },
};

export interface CacheRefresh {
  /** False until items arrive from storage or the server answers. */
  hasLoaded: boolean;
  /** Why the last refresh failed. */
  error: unknown;
  refresh: AsyncAction<[]>;
}

/** Refreshes the cache `name` each time the screen gains focus. */
export function useCacheRefresh(name: keyof typeof CACHES): CacheRefresh {
  const { refreshItems, selectItems } = CACHES[name];
  const dispatch = useAppDispatch();
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  const { error, fetchedAt } = useAppSelector((state) => selectCacheStatus(state, name));
  const refresh = useAsyncAction(() => dispatch(refreshItems()));

  useFocusEffect(useCallback(() => void dispatch(refreshItems()), [dispatch, refreshItems]));

  return { hasLoaded: hasItems || fetchedAt !== null, error, refresh };
}
