import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { getDistance } from 'geolib';
import { adEndpoints } from '@/domain/api/ads';
import { libraryEndpoints } from '@/domain/api/library';
import { questionEndpoints } from '@/domain/api/questions';
import { rateEndpoints } from '@/domain/api/rates';
import type { Coordinates } from '@/domain/records/fields';
import type { JobAd } from '@/domain/records/jobAd';
import { sendAuthorizedRequest } from '../api/sendAuthorizedRequest';
import { captureError } from '../errorState';
import type { AppThunk } from '../types';
import {
  type CacheItems,
  cacheItemsReplaced,
  type CacheName,
  type CacheStatus,
  cacheStatusChanged,
  selectCacheStatus,
} from './cachesSlice';
import { storeCache } from './storedCaches';

const CONTENT_MAX_AGE_MS = 60 * 60 * 1000;

/** The refreshes of one cache in one session. Requests are numbered from 1. */
export interface CacheRefreshLog {
  lastRequestNumber: number;
  appliedRequestNumber: number;
  /** The items that were last written to storage. */
  storedItems: unknown;
}

/** Never rejects: it sets the cache's status. `sortForStorage` puts the items to keep first. */
function refreshCache<Name extends CacheName>(
  name: Name,
  request: AppThunk<Promise<CacheItems[Name]>>,
  sortForStorage = (items: CacheItems[Name]): CacheItems[Name] => items,
): AppThunk {
  return async (dispatch, getState, context) => {
    const { session, clock, crashReporter } = context;
    if (!session) {
      return;
    }
    const log = (session.cacheRefreshLogs[name] ??= {
      lastRequestNumber: 0,
      appliedRequestNumber: 0,
      storedItems: null,
    });
    const requestNumber = ++log.lastRequestNumber;

    const setStatus = (changes: Partial<CacheStatus>): void => {
      if (context.session === session && requestNumber === log.lastRequestNumber) {
        dispatch(cacheStatusChanged({ name, ...changes }));
      }
    };

    setStatus({ isLoading: true });
    let items: CacheItems[Name];
    try {
      const response = await dispatch(request);
      items = copyWithStructuralSharing(getState().caches.items[name], response);
    } catch (error) {
      setStatus({ isLoading: false, error: captureError(error, crashReporter) });
      return;
    }
    if (context.session !== session || requestNumber < log.appliedRequestNumber) {
      return;
    }
    log.appliedRequestNumber = requestNumber;
    dispatch(cacheItemsReplaced({ [name]: items }));
    setStatus({ isLoading: false, error: null, fetchedAt: clock.getTime() });

    if (items !== log.storedItems) {
      try {
        await storeCache(context, session, name, sortForStorage(items));
        log.storedItems = items;
      } catch (error) {
        captureError(error, crashReporter);
      }
    }
  };
}

export function refreshRateTables(): AppThunk {
  return refreshCache('rateTables', sendAuthorizedRequest(rateEndpoints.list, {}));
}

export function refreshArticles(): AppThunk {
  return refreshCache('articles', sendAuthorizedRequest(libraryEndpoints.list, {}));
}

export function refreshQuestions(): AppThunk {
  return refreshCache('questions', sendAuthorizedRequest(questionEndpoints.list, {}));
}

/** Keeps the content that must work offline current. Runs with each sync. */
export function refreshSharedCaches(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    function isStale(name: CacheName): boolean {
      const { fetchedAt } = selectCacheStatus(getState(), name);
      return fetchedAt === null || Math.abs(clock.getTime() - fetchedAt) >= CONTENT_MAX_AGE_MS;
    }
    await Promise.all([
      dispatch(refreshRateTables()),
      isStale('articles') && dispatch(refreshArticles()),
      isStale('questions') && dispatch(refreshQuestions()),
    ]);
  };
}

/** 0.1° is about 10 km. A more exact position never leaves the phone. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

function sortByDistance(ads: JobAd[], position: Coordinates): JobAd[] {
  return ads
    .map((ad) => ({ ad, distance: getDistance(position, ad) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ ad }) => ad);
}

export function refreshAds(position: Coordinates, radiusKm: number): AppThunk {
  const query = {
    lat: roundCoordinate(position.lat),
    lng: roundCoordinate(position.lng),
    radiusKm,
  };
  return refreshCache('ads', sendAuthorizedRequest(adEndpoints.list, { query }), (ads) =>
    sortByDistance(ads, position),
  );
}
