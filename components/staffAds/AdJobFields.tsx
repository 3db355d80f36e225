import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceField } from '@/components/common/form/MultiChoiceField';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { AD_TAGS } from '@/domain/records/jobAd';
import { useJobTypeOptions } from '@/hooks/useJobTypeOptions';
import type { AdFieldsProps } from './adFormSchema';

export function AdJobFields({ form: { control } }: AdFieldsProps): ReactNode {
  const { t } = useTranslation();
  const jobTypeOptions = useJobTypeOptions();
  return (
    <>
      <SectionTitle title={t('staffAds.sections.job')} />
      <TextField
        control={control}
        name="title"
        label={t('staffAds.fields.title')}
        icon="megaphone-outline"
      />
      <TextField
        control={control}
        name="employer"
        label={t('staffAds.fields.employer')}
        icon="storefront-outline"
      />
      <SelectField
        control={control}
        name="type"
        label={t('board.filters.type')}
        icon="briefcase-outline"
        options={jobTypeOptions}
      />
      <TextField
        control={control}
        name="description"
        label={t('staffAds.fields.description')}
        multiline
      />
      <MultiChoiceField
        control={control}
        name="tags"
        label={t('staffAds.fields.tags')}
        options={AD_TAGS.map((tag) => ({ value: tag, label: t(`board.tags.${tag}`) }))}
      />
    </>
  );
}
