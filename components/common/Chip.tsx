import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  /** A `button` chip opens a list of choices and shows a chevron. */
  role: 'checkbox' | 'radio' | 'button';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ role, label, isSelected, onPress }: ChipProps): ReactNode {
  const { colors } = useAppTheme();
  const textColor = isSelected ? 'accentText' : 'text';
  const isDropdown = role === 'button';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.field, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={isDropdown ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, surfaceStyle]}
    >
      {isSelected && !isDropdown && <Icon name="checkmark" size={16} color={colors.accentText} />}
      <AppText variant="label" color={textColor} style={styles.label}>
        {label}
      </AppText>
      {isDropdown && <Icon name="chevron-down" size={14} color={colors[textColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
