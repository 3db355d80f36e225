import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Layout';

interface StatRowProps {
  stats: { label: string; value: string }[];
}

/** Small labels over bold values. They wrap to more lines with large text. */
export function StatRow({ stats }: StatRowProps): ReactNode {
  return (
    <Row isWrapping>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <AppText variant="caption">{label}</AppText>
          <AppText variant="value">{value}</AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
