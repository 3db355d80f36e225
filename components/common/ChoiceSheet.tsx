import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import type { SingleChoiceProps } from './choice';
import { RadioGroup } from './RadioGroup';

interface ChoiceSheetProps<Value> extends SingleChoiceProps<Value> {
  isVisible: boolean;
  onClose: () => void;
}

/** A sheet of radio options that closes when one is chosen. */
export function ChoiceSheet<Value>({
  isVisible,
  onClose,
  onChange,
  ...groupProps
}: ChoiceSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onClose();
    onChange(value);
  }

  return (
    <BottomSheet isVisible={isVisible} title={groupProps.label} onClose={onClose}>
      <RadioGroup {...groupProps} onChange={selectValue} />
    </BottomSheet>
  );
}
