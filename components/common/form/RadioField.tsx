import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { ChoiceOption } from '../choice';
import { RadioGroup } from '../RadioGroup';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';

export function RadioField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: ChoiceOption<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
      <RadioGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldLayout>
  );
}
