import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/context/AppThemeContext';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { ScreenHeader } from './ScreenHeader';

/** Space kept under a focused field, so that its error message clears the keyboard too. */
const FOCUSED_FIELD_MARGIN = 56;

export interface ScreenProps {
  title: ReactNode;
  headerAction?: ReactNode;
  /** Fixed under the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pass false when a child, such as `ScreenList`, does the scrolling. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  headerAction,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <ScreenHeader title={title} action={headerAction} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
        </KeyboardAwareScrollView>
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
