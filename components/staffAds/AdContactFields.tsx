import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { TextField } from '@/components/common/form/TextField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { addMonths } from '@/domain/calendar';
import { useToday } from '@/hooks/useClock';
import type { AdFieldsProps } from './adFormSchema';

export function AdContactFields({ form: { control } }: AdFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SectionTitle title={t('staffAds.sections.contact')} />
      <TextField
        control={control}
        name="contactPhone"
        label={t('staffAds.fields.contactPhone')}
        icon="call-outline"
        inputMode="tel"
      />
      <DateTimeField
        control={control}
        name="expiresOn"
        mode="date"
        label={t('staffAds.fields.expiresOn')}
        hint={t('staffAds.fields.expiresHint')}
        initialPickerValue={addMonths(today, 1)}
        isClearable
      />
    </>
  );
}
