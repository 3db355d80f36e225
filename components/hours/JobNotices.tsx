import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { BelowMinimumBanner } from '@/components/jobs/BelowMinimumBanner';
import { hasUnsettledShifts } from '@/domain/shifts/unsettledShifts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import type { JobMonthProps } from './jobMonthProps';

/** Banners about the whole job, whichever month is shown. */
export function JobNotices({ log, ledger }: Omit<JobMonthProps, 'month'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const { workplace, settlement } = log;
  const { overlappingShifts } = ledger;
  const workplaceId = workplace.id;

  const openSettlement = (): void => navigation.navigate('Settlement', { workplaceId });
  const openOverlap = (): void =>
    navigation.navigate('ShiftForm', { workplaceId, shiftId: overlappingShifts.at(0)?.id });

  return (
    <>
      {settlement && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={t('hours.notices.endedTitle', { date: formatDate(settlement.endDate) })}
          message={t('hours.notices.endedMessage')}
          onPress={openSettlement}
        />
      )}
      {hasUnsettledShifts(log, ledger) && (
        <Banner
          tone="warning"
          title={t('hours.notices.unsettledTitle')}
          message={t('hours.notices.unsettledMessage')}
          onPress={openSettlement}
        />
      )}
      {overlappingShifts.length > 0 && (
        <Banner
          tone="danger"
          title={t('hours.notices.overlapTitle')}
          message={t('hours.notices.overlapMessage', {
            shifts: t('common.shifts', { count: overlappingShifts.length }),
          })}
          action={{
            label: t('hours.notices.fixOverlap'),
            onPress: settlement ? openSettlement : openOverlap,
          }}
        />
      )}
      <BelowMinimumBanner workplace={workplace} />
    </>
  );
}
