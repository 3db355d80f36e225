import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/context/AppThemeContext';
import { CORNER_RADIUS, FLOATING_BUTTON_SIZE, SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.buttonFill, bottom: insets.bottom + SPACING.lg },
      ]}
    >
      <Icon name="add" size={30} color={colors.onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'flex-end',
    marginHorizontal: SPACING.lg,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
