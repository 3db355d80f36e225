import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DropdownChip } from '@/components/common/DropdownChip';
import { Row } from '@/components/common/Layout';
import type { BoardFilters } from '@/domain/board/ranking';
import { useFormatter } from '@/hooks/useFormatter';
import { useJobTypeOptions } from '@/hooks/useJobTypeOptions';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { DISTANCE_STEPS_KM, WAGE_STEPS } from './filterSteps';

export interface BoardFilterProps {
  filters: BoardFilters;
  onChange: (changes: Partial<BoardFilters>) => void;
}

export function BoardFilterBar({ filters, onChange }: BoardFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const jobTypeOptions = useJobTypeOptions();
  const user = useSignedInUser();

  const distanceOptions = [...new Set([...DISTANCE_STEPS_KM, user.maxDistanceKm])]
    .sort((left, right) => left - right)
    .map((distanceKm) => ({ value: distanceKm, label: t('board.filters.within', { distanceKm }) }));
  const wageOptions = WAGE_STEPS.map((wage) => ({
    value: wage,
    label: t('board.filters.wageFrom', { wage: formatMoney(wage) }),
  }));

  return (
    <Row gap="xs" isWrapping>
      <DropdownChip
        isHighlighted
        label={t('board.filters.distance')}
        options={distanceOptions}
        value={filters.maxDistanceKm}
        onChange={(maxDistanceKm) => onChange({ maxDistanceKm })}
      />
      <DropdownChip
        isHighlighted={filters.type !== null}
        label={t('board.filters.type')}
        options={[{ value: null, label: t('board.filters.anyType') }, ...jobTypeOptions]}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      <DropdownChip
        isHighlighted={filters.minHourlyWage !== null}
        label={t('board.filters.wage')}
        options={[{ value: null, label: t('board.filters.anyWage') }, ...wageOptions]}
        value={filters.minHourlyWage}
        onChange={(minHourlyWage) => onChange({ minHourlyWage })}
      />
    </Row>
  );
}
