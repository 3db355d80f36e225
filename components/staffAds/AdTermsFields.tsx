import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { USER_AGES } from '@/domain/board/underpaidAges';
import type { AdFieldsProps } from './adFormSchema';
import { BelowMinimumWarning } from './BelowMinimumWarning';

export function AdTermsFields({ form }: AdFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const ageOptions = USER_AGES.map((age) => ({
    value: age,
    label: t('staffAds.fields.ageAndOver', { age }),
  }));
  return (
    <>
      <SectionTitle title={t('staffAds.sections.terms')} />
      <SelectField
        control={control}
        name="minAge"
        label={t('staffAds.fields.minAge')}
        icon="person-outline"
        options={[{ value: null, label: t('staffAds.fields.anyAge') }, ...ageOptions]}
      />
      <TextField
        control={control}
        name="hourlyWage"
        label={t('staffAds.fields.hourlyWage')}
        icon="cash-outline"
        inputMode="decimal"
      />
      <BelowMinimumWarning form={form} />
      <TextField
        control={control}
        name="travelPerDay"
        label={t('staffAds.fields.travelPerDay')}
        hint={t('staffAds.fields.travelHint')}
        icon="bus-outline"
        inputMode="decimal"
      />
      <DateTimeField
        control={control}
        name="hours.start"
        mode="time"
        label={t('staffAds.fields.start')}
        isClearable
      />
      <DateTimeField
        control={control}
        name="hours.end"
        mode="time"
        label={t('staffAds.fields.end')}
        hint={t('staffAds.fields.hoursHint')}
        isClearable
      />
    </>
  );
}
