import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import type { FieldProps } from './fieldProps';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & AppTextInputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <AppTextInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
