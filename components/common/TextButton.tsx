import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export function TextButton({
  label,
  icon,
  isDestructive,
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const color = isDestructive ? 'errorText' : 'accentText';
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={colors[color]} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
