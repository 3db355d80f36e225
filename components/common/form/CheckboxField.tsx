import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ChoiceRow } from '../ChoiceRow';
import type { FieldProps } from './fieldProps';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ChoiceRow
      role="checkbox"
      label={label}
      description={hint}
      isChecked={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}
