import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SingleChoiceProps } from './choice';
import { ChoiceRow } from './ChoiceRow';

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
