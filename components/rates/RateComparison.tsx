import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { SectionTitle } from '@/components/common/SectionTitle';
import { computeSamplePay, SAMPLE_SHIFTS } from '@/domain/rateTables/sampleShifts';
import { listWageAges } from '@/domain/rateTables/wageChanges';
import type { RateTable } from '@/domain/records/rateTable';
import { useFormatter } from '@/hooks/useFormatter';
import { listRateChanges } from '@/utils/rates/rateChanges';
import { ChangeCard } from './ChangeCard';

/** What differs between two tables, and what each pays for the sample shifts. */
export function RateComparison({
  before,
  after,
}: {
  before: RateTable;
  after: RateTable;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatMoney, formatTimeRange, formatWeekday } = formatter;
  const changedSections = listRateChanges(before, after, { t, formatter });

  return (
    <>
      <SectionTitle title={t('rates.review.changesTitle')} />
      <AppText variant="detail">
        {changedSections.length > 0
          ? t('rates.review.comparedWith', { date: formatDate(before.validFrom) })
          : t('rates.review.noChanges')}
      </AppText>
      {changedSections.map(({ section, changes }) => (
        <ChangeCard
          key={section.name}
          icon={section.icon}
          title={t(`rates.sections.${section.name}`)}
          changes={changes}
        />
      ))}

      <SectionTitle title={t('rates.review.sampleTitle')} />
      {SAMPLE_SHIFTS.map((shift) => (
        <ChangeCard
          key={shift.weekday}
          icon={{ name: 'calculator-outline', color: 'orange' }}
          title={`${formatWeekday(shift.weekday)}, ${formatTimeRange(shift.start, shift.end)}`}
          subtitle={t('rates.review.sampleTerms')}
          changes={listWageAges(before, after).map((age) => ({
            label: t('rates.lists.wages.row', { key: age }),
            before: formatMoney(computeSamplePay(before, shift, age)),
            after: formatMoney(computeSamplePay(after, shift, age)),
          }))}
        />
      ))}
    </>
  );
}
