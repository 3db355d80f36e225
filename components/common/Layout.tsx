import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the remaining space of its parent, which lets long text wrap inside a `Row`. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...viewProps }: ColumnProps): ReactNode {
  return (
    <View
      style={[gap !== 'none' && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...columnProps
}: ColumnProps & { isWrapping?: boolean }): ReactNode {
  return <Column style={[styles.row, isWrapping && styles.wrapping, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
