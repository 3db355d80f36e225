import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/common/form/fieldProps';
import { TextField } from '@/components/common/form/TextField';
import type { ShiftTimeValues } from './shiftFormSchema';
import { SteppedTimeField } from './SteppedTimeField';

/** Start, end and break, for any form whose values include them. */
export function ShiftTimeFields<Values extends ShiftTimeValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();

  function getFieldProps(name: keyof ShiftTimeValues): FieldProps<Values, Output> {
    // TypeScript cannot resolve `FieldPath` for a type parameter.
    return { control, name: name as FieldPath<Values>, label: t(`hours.shift.${name}`) };
  }

  return (
    <>
      <SteppedTimeField {...getFieldProps('start')} />
      <SteppedTimeField {...getFieldProps('end')} />
      <TextField
        {...getFieldProps('breakMin')}
        placeholder="0"
        icon="cafe-outline"
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}
