import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';

interface PickerSheetProps {
  title: string;
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The dialog around a date or time control that has no dialog of its own. */
export function PickerSheet({ title, onDone, onCancel, children }: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} icon="checkmark" onPress={onDone} />}
    >
      {children}
    </BottomSheet>
  );
}
