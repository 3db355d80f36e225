import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  /** `caption` is the small capitalised heading of a settings group. */
  variant?: 'section' | 'caption';
}

export function SectionTitle({ title, variant = 'section' }: SectionTitleProps): ReactNode {
  return (
    <AppText role="heading" aria-level={2} variant={variant} style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
