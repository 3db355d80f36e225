import { type ReactNode, useRef, useState } from 'react';
import { PickerSheet } from '@/components/common/form/PickerSheet';
import { clampPickerValue } from '@/components/native/pickerValues';
import { useAppTheme } from '@/context/AppThemeContext';
import type { DateTimePickerProps } from '@/services/appServices';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { colors, scheme } = useAppTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const [value, setValue] = useState(clampPickerValue(props));

  function confirmValidValue(): void {
    if (inputRef.current?.reportValidity()) onConfirm(value);
  }

  return (
    <PickerSheet title={title} onDone={confirmValidValue} onCancel={onCancel}>
      <input
        ref={inputRef}
        className="date-time-input"
        aria-label={title}
        type={mode}
        required
        min={minimumDate}
        max={maximumDate}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{
          colorScheme: scheme,
          color: colors.text,
          background: colors.field,
          borderColor: colors.accent,
        }}
      />
    </PickerSheet>
  );
}
