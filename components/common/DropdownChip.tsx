import { type ReactNode, useState } from 'react';
import { Chip } from './Chip';
import type { SingleChoiceProps } from './choice';
import { ChoiceSheet } from './ChoiceSheet';

interface DropdownChipProps<Value> extends SingleChoiceProps<Value> {
  /** Defaults to the selected option's label. */
  chipLabel?: string;
  isHighlighted: boolean;
}

/** A chip that opens a sheet of choices, such as a list filter. */
export function DropdownChip<Value>({
  chipLabel,
  isHighlighted,
  ...choiceProps
}: DropdownChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choiceProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={chipLabel ?? selectedOption?.label ?? label}
        isSelected={isHighlighted}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...choiceProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
