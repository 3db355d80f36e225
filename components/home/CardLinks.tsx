import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Layout';
import { SPACING } from '@/theme/metrics';

/** The text buttons at the foot of a card. Their touch areas reach into the card's padding. */
export function CardLinks({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="none" isWrapping style={styles.links}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {
    justifyContent: 'space-around',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
