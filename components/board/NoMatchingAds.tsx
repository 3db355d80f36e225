import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { DESTINATION_ICONS } from '@/theme/icons';
import type { BoardFilterProps } from './BoardFilterBar';
import { DISTANCE_STEPS_KM } from './filterSteps';

export function NoMatchingAds({ filters, onChange }: BoardFilterProps): ReactNode {
  const { t } = useTranslation();

  function getAction(): ComponentProps<typeof EmptyState>['action'] {
    if (filters.type !== null || filters.minHourlyWage !== null) {
      return {
        label: t('board.filters.clear'),
        onPress: () => onChange({ type: null, minHourlyWage: null }),
      };
    }
    const distanceKm = DISTANCE_STEPS_KM.find((step) => step > filters.maxDistanceKm);
    if (distanceKm === undefined) {
      return undefined;
    }
    return {
      label: t('board.filters.widen', { distanceKm }),
      onPress: () => onChange({ maxDistanceKm: distanceKm }),
    };
  }

  return (
    <EmptyState icon={DESTINATION_ICONS.JobBoard} title={t('board.empty')} action={getAction()} />
  );
}
