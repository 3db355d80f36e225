import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/context/AppThemeContext';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

export interface ScreenLayoutProps {
  title: ReactNode;
  headerAction?: ReactNode;
  /** Fixed under the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pass false when a child, such as `ScreenList`, does the scrolling. */
  isScrollable?: boolean;
  /** Keeps the end of the content in view, as a message thread needs. */
  isAnchoredToEnd?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  headerAction,
  footer,
  isScrollable = true,
  isAnchoredToEnd,
  children,
}: ScreenLayoutProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <ScreenHeader title={title} action={headerAction} />
      {isScrollable ? (
        <ScreenScrollView
          footerHeight={footer ? footerHeight : 0}
          isAnchoredToEnd={isAnchoredToEnd}
          contentStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScreenScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors.page, borderColor: colors.border }]}
        >
          <View style={[styles.content, styles.footerContent, bottomPadding]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { gap: SPACING.sm, paddingTop: SPACING.md },
});
