import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  isDisabled,
  onPress,
}: ChoiceRowProps): ReactNode {
  const { colors } = useAppTheme();
  const icons = INDICATOR_ICONS[role];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? icons.checked : icons.unchecked}
        size={24}
        color={isChecked ? colors.accent : colors.mutedText}
      />
      <Column gap="none" isFlexible>
        <AppText>{label}</AppText>
        {description ? <AppText variant="detail">{description}</AppText> : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
