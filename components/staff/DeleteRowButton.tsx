import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';

interface DeleteRowButtonProps {
  label: string;
  question: string;
  consequence: string;
  onDelete: () => void;
}

/** A header button that asks before it deletes. */
export function DeleteRowButton({
  label,
  question,
  consequence,
  onDelete,
}: DeleteRowButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={question}
        message={consequence}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
