import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FloatingAddButton } from '@/components/common/FloatingAddButton';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { RefreshErrorBanner } from '@/components/common/RefreshErrorBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { RateTableCard } from '@/components/rates/RateTableCard';
import type { ScreenProps } from '@/constants/routes';
import { getRateTableStatus, sortNewestFirst } from '@/domain/rateTables/tableStatus';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCacheRefresh } from '@/hooks/useCacheRefresh';
import { useToday } from '@/hooks/useClock';
import { selectRateTables } from '@/store/caches/cachesSlice';

export function StaffRateTablesScreen({ navigation }: ScreenProps<'StaffRateTables'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const tables = useAppSelector(selectRateTables);
  const { hasLoaded, error, refresh } = useCacheRefresh('rateTables');

  return (
    <Screen title={t('staff.tools.StaffRateTables')} isScrollable={false}>
      <ScreenList
        data={sortNewestFirst(tables)}
        keyExtractor={(table) => table.id}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        renderItem={({ item }) => (
          <RateTableCard
            table={item}
            status={getRateTableStatus(item, tables, today)}
            onPress={() => navigation.navigate('StaffRateTableForm', { rateTableId: item.id })}
          />
        )}
        ListHeaderComponent={
          <>
            {hasLoaded && <RefreshErrorBanner error={error} onRetry={refresh.run} />}
            <Banner tone="neutral" message={t('rates.unchecked')} />
          </>
        }
        ListEmptyComponent={<QueryPlaceholder error={error} onRetry={refresh.run} />}
      />
      {hasLoaded && (
        <FloatingAddButton
          label={t('rates.add')}
          onPress={() => navigation.navigate('StaffRateTableForm')}
        />
      )}
    </Screen>
  );
}
