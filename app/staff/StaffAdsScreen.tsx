import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdCard } from '@/components/board/AdCard';
import { EmptyState } from '@/components/common/EmptyState';
import { FloatingAddButton } from '@/components/common/FloatingAddButton';
import { LoadingState } from '@/components/common/LoadingState';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { RefreshErrorBanner } from '@/components/common/RefreshErrorBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { type AdSearch, AdSearchBar } from '@/components/staffAds/AdSearchBar';
import { AdStatusBadge } from '@/components/staffAds/AdStatus';
import type { ScreenProps } from '@/constants/routes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useLanguage } from '@/hooks/useLanguage';
import { useSearchAdsInfiniteQuery } from '@/store/api/staffBoardApi';
import { findTownByName } from '@/utils/towns/searchTowns';
import { getTownName } from '@/utils/towns/towns';

export function StaffAdsScreen({ navigation }: ScreenProps<'StaffAds'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [search, setSearch] = useState<AdSearch>({ text: '', status: undefined });
  const query = useSearchAdsInfiniteQuery({
    search: search.text,
    searchCity: findTownByName(search.text)?.names.en,
    status: search.status,
  });
  const refresh = useAsyncAction(() => query.refetch());

  // The previous results stay on screen while the next search loads, but not after it fails.
  const ads = (query.error ? query.currentData : query.data)?.pages.flatMap((page) => page.items);
  const emptyReason = search.text === '' && search.status === undefined ? 'noAds' : 'noMatch';

  return (
    <Screen title={t('staff.tools.StaffAds')} isScrollable={false}>
      <ScreenList
        data={ads}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
        renderItem={({ item: ad }) => (
          <AdCard
            ad={ad}
            locationText={getTownName(ad.city, language)}
            badges={<AdStatusBadge ad={ad} today={today} />}
            onPress={() => navigation.navigate('StaffAdForm', { adId: ad.id })}
          />
        )}
        ListHeaderComponent={
          <>
            <AdSearchBar search={search} onChange={setSearch} />
            {ads && <RefreshErrorBanner error={query.error} onRetry={refresh.run} />}
          </>
        }
        ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
        ListEmptyComponent={
          ads ? (
            <EmptyState
              icon={{ name: 'megaphone-outline', color: 'sky' }}
              title={t(`staffAds.${emptyReason}.title`)}
              message={t(`staffAds.${emptyReason}.message`)}
            />
          ) : (
            <QueryPlaceholder error={query.error} onRetry={refresh.run} />
          )
        }
      />
      <FloatingAddButton
        label={t('staffAds.newAd')}
        onPress={() => navigation.navigate('StaffAdForm')}
      />
    </Screen>
  );
}
