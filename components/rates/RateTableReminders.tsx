import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { hasYearOldWages, sortNewestFirst } from '@/domain/rateTables/tableStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { selectRateTables } from '@/store/caches/cachesSlice';

/** Tells staff when the newest rate table is over a year old or unconfirmed. */
export function RateTableReminders(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const today = useToday();
  const newestTable = sortNewestFirst(useAppSelector(selectRateTables)).at(0);

  if (!newestTable) {
    return null;
  }
  const date = formatDate(newestTable.validFrom);
  return (
    <>
      {hasYearOldWages(newestTable, today) && (
        <Banner
          tone="danger"
          title={t('staff.outdatedRates.title')}
          message={t('staff.outdatedRates.message', { date })}
          onPress={() => navigation.navigate('StaffRateTableForm')}
        />
      )}
      {newestTable.confirmedOn === null && (
        <Banner
          tone="warning"
          title={t('staff.unconfirmedRates.title')}
          message={t('staff.unconfirmedRates.message', { date })}
          onPress={() => navigation.navigate('StaffRateTableForm', { rateTableId: newestTable.id })}
        />
      )}
    </>
  );
}
