import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { CORNER_RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const toneColors = useAppTheme().colors.tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: toneColors.fill }]}>
      {icon && <Icon name={icon} size={14} color={toneColors.text} />}
      <AppText variant="caption" style={[styles.label, { color: toneColors.text }]}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1 },
});
