import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/context/AppThemeContext';
import { CONTENT_COLUMN, CORNER_RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay, type OverlayProps } from './Overlay';

interface BottomSheetProps extends OverlayProps {
  footer?: ReactNode;
  /** Keeps the sheet's height constant while its content changes, as search results do. */
  isFullHeight?: boolean;
}

export function BottomSheet({
  children,
  footer,
  isFullHeight,
  ...overlayProps
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay position="flex-end" {...overlayProps}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors.card, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.header}>
          <AppText role="heading" variant="section" style={styles.title}>
            {overlayProps.title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={overlayProps.onClose} />
        </Row>
        <Divider />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopStartRadius: CORNER_RADIUS,
    borderTopEndRadius: CORNER_RADIUS,
  },
  fullHeight: { flexGrow: 1 },
  header: { padding: SPACING.sm },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg },
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
