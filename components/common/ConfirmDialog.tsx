import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for both answers, before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay position="center" isVisible={isVisible} title={title} onClose={onClose}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <Card>
          <AppText role="heading" variant="title" color="accent">
            {title}
          </AppText>
          <AppText>{message}</AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrollView: { ...CONTENT_COLUMN, maxWidth: 420, flexGrow: 0 },
  content: { padding: SPACING.xl },
});
