import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import type { IconName } from '@/theme/icons';
import { SPACING } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { INPUT_TEXT_STYLE, InputFrame } from './InputFrame';

export interface AppTextInputProps extends TextInputProps, FieldLayoutProps {
  label: string;
  /** Leaves `label` to screen readers, for a field that its icon and placeholder explain. */
  isLabelHidden?: boolean;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

/** A text field that is not bound to a form, such as a search box. Forms use `TextField`. */
export function AppTextInput({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, direction, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Unlike Text, TextInput has no start alignment and does not mirror `left`.
  const textAlign = direction === 'rtl' ? 'right' : 'left';

  return (
    <FieldLayout label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <InputFrame icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, textAlign },
            style,
          ]}
          {...inputProps}
        />
      </InputFrame>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TEXT_STYLE,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, fontWeight: '400', textAlignVertical: 'top' },
});
