import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import type { RateTable } from '@/domain/records/rateTable';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { listRateChoices } from '@/utils/rates/rateChoices';
import type { RateField } from '@/utils/rates/rateTableLayout';

export type RateFormControl = Control<FieldValues, unknown, RateTable>;

interface RateInputProps {
  control: RateFormControl;
  field: RateField;
  /** Set when `field` is a column of the list at `listPath`. */
  row?: { listPath: string; index: number };
}

export function RateInput({ control, field, row }: RateInputProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const fieldProps = {
    control,
    name: row ? `${row.listPath}.${row.index}.${field.path}` : field.path,
    label: t(`rates.fields.${field.name}`, { rowNumber: row && row.index + 1 }),
    hint: t(`rates.hints.${field.name}`, { defaultValue: '' }),
  };

  switch (field.kind) {
    case 'money':
    case 'number':
    case 'percent':
      return <TextField {...fieldProps} inputMode="decimal" selectTextOnFocus />;
    case 'text':
      return <TextField {...fieldProps} multiline />;
    case 'date':
    case 'time':
      return <DateTimeField {...fieldProps} mode={field.kind} />;
    case 'optionalPastDate':
      return <DateTimeField {...fieldProps} mode="date" maximumDate={today} isClearable />;
    default:
      return <SelectField {...fieldProps} options={listRateChoices(field.kind, t, formatter)} />;
  }
}
