import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Column } from '@/components/common/Layout';
import { LoadingState } from '@/components/common/LoadingState';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { ScreenList } from '@/components/common/ScreenList';
import { useMinimumWage } from '@/components/jobs/useMinimumWage';
import { type BoardFilters, rankAds } from '@/domain/board/ranking';
import { getAge } from '@/domain/calendar';
import type { Coordinates } from '@/domain/records/fields';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useBirthDate, useSignedInUser } from '@/hooks/useSignedInUser';
import { selectIsOnline } from '@/store/sync/syncSelectors';
import { BoardFilterBar } from './BoardFilterBar';
import { NoMatchingAds } from './NoMatchingAds';
import { RankedAdCard } from './RankedAdCard';
import { TownCentroidNote } from './TownCentroidNote';
import { useNearbyAds } from './useNearbyAds';

/** In screen heights. The default of 21 mounts about 80 cards at every change of filter. */
const RENDER_WINDOW_SIZE = 3;
const CARDS_PER_SCREEN = 6;

export function RankedAdList({ origin }: { origin: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const { prefTypes, minWage, maxDistanceKm } = useSignedInUser();
  const age = getAge(useBirthDate(), useToday());
  const legalMinimumWage = useMinimumWage();
  const isOnline = useAppSelector(selectIsOnline);
  const [filters, setFilters] = useState<BoardFilters>({
    maxDistanceKm,
    type: null,
    minHourlyWage: null,
  });

  // A narrower filter keeps the profile's radius, so that it does not shrink the offline cache.
  const radiusKm = Math.max(filters.maxDistanceKm, maxDistanceKm);
  const { locatedAds, status, refetch } = useNearbyAds(origin, radiusKm);
  const refresh = useAsyncAction(refetch);

  const rankedAds = rankAds(locatedAds, filters, { prefTypes, minWage, legalMinimumWage });
  const isShowingCache = status.error !== null && locatedAds.length > 0;
  const isUpToDate = status.fetchedAt !== null && !status.isLoading && !status.error;

  function changeFilters(changes: Partial<BoardFilters>): void {
    setFilters({ ...filters, ...changes });
  }

  return (
    <ScreenList
      data={rankedAds}
      windowSize={RENDER_WINDOW_SIZE}
      // Cards have no state, so keying by position lets a filter change reuse the mounted ones.
      keyExtractor={(_item, index) => String(index)}
      initialNumToRender={CARDS_PER_SCREEN}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      renderItem={({ item }) => (
        <RankedAdCard
          ad={item.ad}
          distanceKm={item.distanceKm}
          age={age}
          legalMinimumWage={legalMinimumWage}
        />
      )}
      ListHeaderComponent={
        <>
          <Column gap="xs">
            <BoardFilterBar filters={filters} onChange={changeFilters} />
            <TownCentroidNote />
          </Column>
          {isShowingCache && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={t(isOnline ? 'board.cachedAds' : 'board.offlineAds')}
              action={{ label: t('common.retry'), onPress: refresh.run }}
            />
          )}
        </>
      }
      ListFooterComponent={status.isLoading && rankedAds.length > 0 ? <LoadingState /> : null}
      ListEmptyComponent={
        isUpToDate || isShowingCache ? (
          <NoMatchingAds filters={filters} onChange={changeFilters} />
        ) : (
          <QueryPlaceholder error={status.isLoading ? null : status.error} onRetry={refetch} />
        )
      }
    />
  );
}
