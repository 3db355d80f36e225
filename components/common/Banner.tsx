import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import type { Tone } from '@/theme/colors';
import { type IconName, TONE_ICONS } from '@/theme/icons';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole banner a button. Use either this or `action`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, icon, onPress, action }: BannerProps): ReactNode {
  const { text: color, fill } = useAppTheme().colors.tones[tone];
  const bannerStyle = [styles.banner, { backgroundColor: fill }];
  const content = (
    <>
      <Icon name={icon ?? TONE_ICONS[tone]} color={color} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="strong" style={{ color }}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText style={[styles.message, { color }]}>{message}</AppText> : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={bannerStyle}>
        {content}
        <Icon name="chevron-forward" size={18} color={color} />
      </Touchable>
    );
  }
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={bannerStyle}>
      {content}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" isCentered style={[styles.actionLabel, { color }]}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  message: { fontSize: 14, lineHeight: 20 },
  action: { minWidth: MIN_TOUCH_SIZE, maxWidth: '35%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
