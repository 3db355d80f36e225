import { type ReactNode, useState } from 'react';
import type { SingleChoiceProps } from '@/components/common/choice';
import { ChoiceSheet } from '@/components/common/ChoiceSheet';
import { ListRow } from '@/components/common/ListRow';
import type { TileIcon } from '@/theme/icons';

/** A settings row that shows the current choice and opens the others. */
export function PreferenceRow<Value>({
  icon,
  ...choiceProps
}: SingleChoiceProps<Value> & { icon: TileIcon }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choiceProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...choiceProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
