import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useAppTheme } from '@/context/AppThemeContext';
import type { IconName } from '@/theme/icons';
import { CORNER_RADIUS, FIELD_HEIGHT, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

const PRESSED_SCALE = 0.96;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'danger';
  isPending?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isPending,
  isDisabled,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const isFilled = variant !== 'secondary';
  const fill = variant === 'danger' ? colors.dangerFill : colors.buttonFill;
  const contentColor = isFilled ? 'onFill' : 'accentText';
  const surfaceStyle = isFilled
    ? { backgroundColor: fill, borderColor: fill, boxShadow: `0 4px 10px ${fill}38` }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
    >
      <Animated.View
        style={[styles.surface, surfaceStyle, isDisabled && styles.disabled, scaleStyle]}
      >
        <AppText
          variant={isFilled ? 'title' : 'strong'}
          color={contentColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
        {isPending && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
        {!isPending && icon && <Icon name={icon} color={colors[contentColor]} />}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
