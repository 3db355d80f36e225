import { adEndpoints } from '@/domain/api/ads';
import { libraryEndpoints, MAX_LIBRARY_BYTES } from '@/domain/api/library';
import { questionEndpoints } from '@/domain/api/questions';
import { rateEndpoints } from '@/domain/api/rates';
import type { JobAd } from '@/domain/records/jobAd';
import { takeWithinBytes } from '../byteSize';
import { readReplaceableValue } from '../persistence/readReplaceableValue';
import { DEVICE_KEYS, getUserKeys } from '../persistence/storageKeys';
import { runInSession, type Session } from '../session/currentSession';
import type { AppThunk, StoreContext } from '../types';
import { cacheItemsReplaced, type CacheName } from './cachesSlice';

/** With two users' records of 2 MB each, these stay under Android's 6 MB for AsyncStorage. */
const MAX_STORED_BYTES: Record<CacheName, number> = {
  rateTables: 200_000,
  articles: MAX_LIBRARY_BYTES,
  questions: 50_000,
  ads: 300_000,
};

export function restoreSharedCaches(): AppThunk {
  return async (dispatch, _getState, context) => {
    const [rateTables, articles, questions] = await Promise.all([
      readReplaceableValue(context, DEVICE_KEYS.rateTables, rateEndpoints.list.response),
      readReplaceableValue(context, DEVICE_KEYS.articles, libraryEndpoints.list.response),
      readReplaceableValue(context, DEVICE_KEYS.questions, questionEndpoints.list.response),
    ]);
    dispatch(
      cacheItemsReplaced({
        rateTables: rateTables ?? [],
        articles: articles ?? [],
        questions: questions ?? [],
      }),
    );
  };
}

export async function readStoredAds(context: StoreContext, userId: string): Promise<JobAd[]> {
  const key = getUserKeys(userId).ads;
  return (await readReplaceableValue(context, key, adEndpoints.list.response)) ?? [];
}

/** Stores as many of `items`, from the first, as the cache's bound allows. */
export function storeCache(
  context: StoreContext,
  session: Session,
  name: CacheName,
  items: object[],
): Promise<void> {
  const key = name === 'ads' ? getUserKeys(session.userId).ads : DEVICE_KEYS[name];
  return runInSession(context, session, () =>
    context.persistence.writeValue(key, takeWithinBytes(items, MAX_STORED_BYTES[name])),
  );
}
