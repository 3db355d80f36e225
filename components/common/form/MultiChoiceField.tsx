import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { toggleItem } from '@/utils/toggleItem';
import { Chip } from '../Chip';
import type { ChoiceOption } from '../choice';
import { Row } from '../Layout';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';

/** Chips bound to an array value. */
export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: ChoiceOption<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: unknown[] = field.value;

  return (
    <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
      <Row role="group" aria-label={label} gap="xs" isWrapping>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => field.onChange(toggleItem(selectedValues, option.value))}
          />
        ))}
      </Row>
    </FieldLayout>
  );
}
