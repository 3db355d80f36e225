import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/context/AppThemeContext';
import { type Toast, ToastContext } from '@/context/ToastContext';
import { TONE_ICONS } from '@/theme/icons';
import { CONTENT_COLUMN, FIELD_HEIGHT, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears a screen's footer button and its floating button. */
const BOTTOM_OFFSET = 88;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactNode {
  const { message, tone = 'success', action } = toast;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  function handleAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.column}>
        <Card style={[styles.toast, { borderColor: colors.tones[tone].text }]}>
          <Icon name={TONE_ICONS[tone]} color={colors.tones[tone].text} />
          <AppText variant="detail" color="text" style={styles.message}>
            {message}
          </AppText>
          {action && <TextButton label={action.label} onPress={handleAction} />}
        </Card>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', start: SPACING.lg, end: SPACING.lg },
  column: CONTENT_COLUMN,
  toast: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.2)',
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
