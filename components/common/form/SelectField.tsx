import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import type { IconName } from '@/theme/icons';
import { FIELD_HEIGHT } from '@/theme/metrics';
import { FONT_FAMILY } from '@/theme/typography';
import type { ChoiceOption } from '../choice';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { INPUT_TEXT_STYLE, InputFrame } from './InputFrame';
import { PickerSheet } from './PickerSheet';
import { PickerTrigger } from './PickerTrigger';

interface SelectFieldProps {
  options: ChoiceOption<string | number | null>[];
  icon?: IconName;
}

/** The platform's picker: a dropdown on Android, and a wheel in a sheet on iOS. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  icon,
}: FieldProps<Values, Output> & SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const error = fieldState.error?.message;
  const selectedOption = options.find((option) => option.value === field.value);
  const items = selectedOption ? options : [{ value: '', label: t('common.choose') }, ...options];
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedOption ? String(selectedOption.value) : ''}
      onValueChange={(_value, index) => field.onChange(items[index].value)}
      dropdownIconColor={colors.mutedText}
      itemStyle={{ color: colors.text, fontFamily: FONT_FAMILY }}
      style={!isWheel && [styles.dropdown, { color: colors.text, backgroundColor: colors.field }]}
    >
      {items.map((item) => (
        <Picker.Item key={String(item.value)} label={item.label} value={String(item.value)} />
      ))}
    </Picker>
  );

  if (isWheel) {
    const closeSheet = (): void => setIsSheetOpen(false);
    return (
      <>
        <PickerTrigger
          label={label}
          hint={hint}
          error={error}
          icon={icon}
          valueText={selectedOption?.label}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <PickerSheet title={label} onDone={closeSheet} onCancel={closeSheet}>
            {picker}
          </PickerSheet>
        )}
      </>
    );
  }
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <InputFrame icon={icon} hasError={Boolean(error)}>
        {picker}
      </InputFrame>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  dropdown: { ...INPUT_TEXT_STYLE, minHeight: FIELD_HEIGHT - 2, borderWidth: 0 },
});
