import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateTimePickerProps } from '@/services/appServices';
import type { FieldProps } from './fieldProps';
import { PickerTrigger } from './PickerTrigger';

interface DateTimeFieldProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  /** Where the picker opens while the field is empty. Defaults to today, or to noon. */
  initialPickerValue?: string;
  /** Lets the user set the value to null. */
  isClearable?: boolean;
  trailing?: ReactNode;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  initialPickerValue,
  isClearable,
  trailing,
  ...pickerProps
}: FieldProps<Values, Output> & DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const isDate = pickerProps.mode === 'date';
  const value: string | undefined = field.value || undefined;

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    field.onChange(pickedValue);
  }

  return (
    <>
      <PickerTrigger
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        valueText={value && isDate ? formatDate(value) : value}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => field.onChange(null) : undefined}
        trailing={trailing}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={value ?? initialPickerValue ?? (isDate ? today : '12:00')}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
