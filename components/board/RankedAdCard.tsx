import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import type { LocatedAd } from '@/domain/board/ranking';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { AdCard } from './AdCard';
import { useApplication } from './useApplication';

interface RankedAdCardProps extends LocatedAd {
  age: number;
  legalMinimumWage: number | undefined;
}

export function RankedAdCard({
  ad,
  distanceKm,
  age,
  legalMinimumWage,
}: RankedAdCardProps): ReactNode {
  const { t } = useTranslation();
  const { isolateLtr } = useFormatter();
  const navigation = useAppNavigation();
  const application = useApplication(ad.id);
  const isBelowMinimum = legalMinimumWage !== undefined && ad.hourlyWage < legalMinimumWage;

  return (
    <AdCard
      ad={ad}
      locationText={t('board.distance', { distanceKm: distanceKm.toFixed(1) })}
      onPress={() => navigation.navigate('AdDetail', { adId: ad.id })}
      badges={
        <>
          {isBelowMinimum && (
            <Badge tone="danger" icon="alert-circle-outline" label={t('board.belowMinimum')} />
          )}
          {application && (
            <Badge tone="info" label={t(`common.jobStatuses.${application.status}`)} />
          )}
          {ad.tags.map((tag) => (
            <Badge key={tag} label={t(`board.tags.${tag}`)} />
          ))}
          {ad.travelPerDay > 0 && <Badge label={t('board.travelPaid')} />}
          {ad.minAge !== null && (
            <Badge
              label={isolateLtr(`${ad.minAge}+`)}
              tone={age < ad.minAge ? 'warning' : 'neutral'}
              icon={age < ad.minAge ? 'warning-outline' : undefined}
            />
          )}
        </>
      }
    />
  );
}
