import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { type LocatedAd, locateLiveAds } from '@/domain/board/ranking';
import type { Coordinates } from '@/domain/records/fields';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { type CacheStatus, selectAds, selectCacheStatus } from '@/store/caches/cachesSlice';
import { refreshAds } from '@/store/caches/cacheThunks';
import { selectIsOnline } from '@/store/sync/syncSelectors';

interface NearbyAds {
  locatedAds: LocatedAd[];
  status: CacheStatus;
  refetch: () => Promise<void>;
}

/** The cached ads. They are refetched on focus, on reconnecting and on returning to the app. */
export function useNearbyAds(origin: Coordinates, radiusKm: number): NearbyAds {
  const { foreground } = useServices();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const ads = useAppSelector(selectAds);
  const status = useAppSelector((state) => selectCacheStatus(state, 'ads'));

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    void dispatch(refreshAds(origin, radiusKm));
    return foreground.subscribe((isForeground) => {
      if (isForeground) {
        void dispatch(refreshAds(origin, radiusKm));
      }
    });
  }, [dispatch, foreground, isFocused, isOnline, origin, radiusKm]);

  return {
    locatedAds: locateLiveAds(ads, origin, today),
    status,
    refetch: () => dispatch(refreshAds(origin, radiusKm)),
  };
}
