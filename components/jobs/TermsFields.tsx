import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { RadioField } from '@/components/common/form/RadioField';
import { TextField } from '@/components/common/form/TextField';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { hasEditedTermsInput, type JobFormApi } from './jobFormSchema';
import { useMinimumWage } from './useMinimumWage';

const EDIT_KINDS = ['change', 'correction'] as const;

/** Wage and travel pay. Editing a saved value asks whether it is a change or a correction. */
export function TermsFields({ control }: Pick<JobFormApi, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const minimumWage = useMinimumWage();
  const values = useWatch({ control });

  return (
    <>
      <TextField
        control={control}
        name="hourlyWage"
        label={t('jobs.fields.hourlyWage')}
        hint={
          minimumWage === undefined
            ? undefined
            : t('jobs.fields.hourlyWageHint', { minimum: formatMoney(minimumWage) })
        }
        icon="cash-outline"
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="travelPerDay"
        label={t('jobs.fields.travelPerDay')}
        hint={t('jobs.fields.travelPerDayHint')}
        placeholder="0"
        icon="bus-outline"
        inputMode="decimal"
      />
      {hasEditedTermsInput(values, today) && (
        <Card>
          <RadioField
            control={control}
            name="termsEditKind"
            label={t('jobs.terms.question')}
            options={EDIT_KINDS.map((value) => ({
              value,
              label: t(`jobs.terms.${value}`),
              description: t(`jobs.terms.${value}Hint`),
            }))}
          />
          {values.termsEditKind === 'change' && (
            <DateTimeField
              control={control}
              name="changeDate"
              mode="date"
              label={t('jobs.terms.changeDate')}
            />
          )}
        </Card>
      )}
    </>
  );
}
