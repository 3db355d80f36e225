import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { useToday } from '@/hooks/useClock';

const FIELD_NAMES = ['from', 'to'] as const;
type DateRange = Record<(typeof FIELD_NAMES)[number], string>;

/** A form's `from` and `to` dates, each up to today. */
export function DateRangeFields<Values extends DateRange, Output>({
  control,
  labels,
}: {
  control: Control<Values, unknown, Output>;
  labels: Record<keyof DateRange, string>;
}): ReactNode {
  const today = useToday();
  return FIELD_NAMES.map((name) => (
    <DateTimeField
      key={name}
      control={control}
      name={name as FieldPath<Values>}
      mode="date"
      label={labels[name]}
      maximumDate={today}
    />
  ));
}
