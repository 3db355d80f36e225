import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/common/form/fieldProps';
import { TextField } from '@/components/common/form/TextField';

export function VacationTakenField<Values extends FieldValues, Output>(
  fieldProps: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('jobs.fields.vacationTakenBefore')}
      hint={t('jobs.fields.vacationTakenBeforeHint')}
      placeholder="0"
      icon="sunny-outline"
      inputMode="decimal"
    />
  );
}
