import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, FLOATING_BUTTON_SIZE, SPACING } from '@/theme/metrics';

/** A virtualized list with the page gutter. Its last item scrolls clear of a floating button. */
export function ScreenList<Item>(listProps: FlatListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + FLOATING_BUTTON_SIZE + 2 * SPACING.lg;
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.xs, padding: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
});
