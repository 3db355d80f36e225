import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { listUnderpaidAges } from '@/domain/board/underpaidAges';
import { findRateTable } from '@/domain/rateTables/lookup';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { type AdFieldsProps, adFormSchema } from './adFormSchema';

const wageTermsSchema = adFormSchema.pick({ hourlyWage: true, minAge: true });

export function BelowMinimumWarning({ form: { control } }: AdFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const table = findRateTable(useAppSelector(selectRateTables), useToday());
  const [hourlyWage, minAge] = useWatch({ control, name: ['hourlyWage', 'minAge'] });

  const wageTerms = wageTermsSchema.safeParse({ hourlyWage, minAge }).data;
  const underpaidAges = table && wageTerms ? listUnderpaidAges(wageTerms, table) : [];
  if (underpaidAges.length === 0) {
    return null;
  }
  const [{ age, minimumWage }] = underpaidAges;
  return (
    <Banner
      tone="warning"
      title={t('staffAds.belowMinimum.title', {
        count: underpaidAges.length,
        ages: underpaidAges.map((row) => row.age).join(', '),
      })}
      message={t('staffAds.belowMinimum.message', { age, amount: formatMoney(minimumWage) })}
    />
  );
}
