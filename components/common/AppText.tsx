import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `mutedText` for the `detail` and `caption` variants, and to `text` otherwise. */
  color?: 'text' | 'mutedText' | 'accent' | 'accentText' | 'errorText' | 'onFill';
  isCentered?: boolean;
  /** For text that a person typed, whose language may differ from the app's. */
  hasOwnDirection?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  hasOwnDirection,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, direction } = useAppTheme();
  const defaultColor = variant === 'detail' || variant === 'caption' ? 'mutedText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color ?? defaultColor] },
        !hasOwnDirection && { writingDirection: direction },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { fontFamily: FONT_FAMILY },
  centered: { textAlign: 'center' },
});
