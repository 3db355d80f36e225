import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/context/AppThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

export interface OverlayProps {
  isVisible: boolean;
  title: string;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  /** Focus a field here. Android ignores `autoFocus` before the dialog's window has focus. */
  onShow?: () => void;
  /** Called on iOS once the closing animation has ended. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** The modal layer under `BottomSheet` and `ConfirmDialog`. */
export function Overlay({
  isVisible,
  title,
  onClose,
  onShow,
  onDismiss,
  position,
  children,
}: OverlayProps & { position: 'center' | 'flex-end' }): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={onShow}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          style={[
            styles.fill,
            { justifyContent: position, paddingTop: insets.top + MIN_TOUCH_SIZE + SPACING.sm },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
