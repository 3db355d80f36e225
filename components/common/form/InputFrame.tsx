import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import type { IconName } from '@/theme/icons';
import { CORNER_RADIUS, FIELD_HEIGHT, SPACING } from '@/theme/metrics';
import { FONT_FAMILY } from '@/theme/typography';
import { Icon } from '../Icon';
import { Row } from '../Layout';

export const INPUT_TEXT_STYLE = {
  flex: 1,
  minWidth: 0,
  fontFamily: FONT_FAMILY,
  fontSize: 16,
  fontWeight: '500',
} as const;

interface InputFrameProps {
  icon?: IconName;
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

/** The filled box of a field. Its border and icon take the accent on focus. */
export function InputFrame({ icon, isFocused, hasError, children }: InputFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const focusColor = isFocused ? colors.accent : undefined;
  const stateColor = hasError ? colors.errorText : focusColor;
  return (
    <Row
      gap="sm"
      style={[
        styles.frame,
        { backgroundColor: colors.field, borderColor: stateColor ?? colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={20} color={stateColor ?? colors.mutedText} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
