import { useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isAppError } from '@/services/appError';
import type { EditConflictDialogProps } from './EditConflictDialog';

interface VersionedSaveOptions<Content, Stored> {
  initialBase: Stored;
  /** Resolves to the new stored value. Rejects with `version_conflict` when `base` is stale. */
  save: (content: Content, base: Stored) => Promise<Stored>;
  fetchLatest: () => Promise<Stored>;
  /** Replaces the form's values with those of `latest`. */
  resetForm: (latest: Stored) => void;
}

interface VersionedSave<Content, Stored> {
  /** The stored value that the form's edits are based on. */
  base: Stored;
  /** Opens the conflict dialog on `version_conflict`, and rejects with any other error. */
  submit: (content: Content) => Promise<void>;
  isOverwriting: boolean;
  dialogProps: EditConflictDialogProps;
}

/** Saves a form under an optimistic lock, and drives `EditConflictDialog` when the lock fails. */
export function useVersionedSave<Content, Stored>({
  initialBase,
  save,
  fetchLatest,
  resetForm,
}: VersionedSaveOptions<Content, Stored>): VersionedSave<Content, Stored> {
  const [base, setBase] = useState(initialBase);
  const [conflictingContent, setConflictingContent] = useState<Content | null>(null);

  async function saveWithBase(content: Content, stored: Stored): Promise<void> {
    try {
      setBase(await save(content, stored));
    } catch (error) {
      if (!isAppError(error) || error.code !== 'version_conflict') {
        throw error;
      }
      setConflictingContent(content);
    }
  }

  const overwrite = useAsyncAction(async (content: Content) =>
    saveWithBase(content, await fetchLatest()),
  );
  const loadLatest = useAsyncAction(async () => {
    const latest = await fetchLatest();
    setBase(latest);
    resetForm(latest);
  });

  return {
    base,
    submit: (content) => saveWithBase(content, base),
    isOverwriting: overwrite.isPending,
    dialogProps: {
      isVisible: conflictingContent !== null,
      onOverwrite: () => conflictingContent !== null && overwrite.run(conflictingContent),
      onLoadLatest: loadLatest.run,
      onClose: () => setConflictingContent(null),
    },
  };
}
