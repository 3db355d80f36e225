import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/context/ToastContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { AppError, isAppError } from '@/services/appError';
import type { RowRequests } from '@/store/api/cachedRowRequests';
import type { EditConflictDialogProps } from './EditConflictDialog';
import { useVersionedSave } from './useVersionedSave';

interface CachedRowEditorOptions<Content, Row> {
  requests: RowRequests<Content, Row>;
  /** Undefined for a new row. */
  initialRow: Row | undefined;
  savedMessage: string;
  resetForm: (latestRow: Row) => void;
}

export interface CachedRowEditor<Content, Row> {
  /** The stored row that the form's edits are based on. */
  row: Row | undefined;
  /** True once the user has accepted another editor's deletion of the row. */
  isDeleted: boolean;
  /** Saves and closes the screen, or opens the conflict dialog. Rejects on other failures. */
  submit: (content: Content) => Promise<void>;
  deletion: AsyncAction<[id: string]>;
  /** True while a deletion or an overwrite is about to close the screen. */
  isClosing: boolean;
  conflictDialogProps: EditConflictDialogProps;
}

/** Another editor's deletion is a conflict too. Overwriting then creates the row again. */
function rethrowDeletionAsConflict(error: unknown): never {
  throw isAppError(error) && error.code === 'not_found' ? new AppError('version_conflict') : error;
}

/** Saves or deletes one row of a list that phones cache, and refreshes this phone's copy. */
export function useCachedRowEditor<Content, Row extends { id: string }>({
  requests,
  initialRow,
  savedMessage,
  resetForm,
}: CachedRowEditorOptions<Content, Row>): CachedRowEditor<Content, Row> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();

  async function closeEditor(message: string): Promise<void> {
    await dispatch(requests.refreshCache());
    showToast({ message });
    navigation.goBack();
  }

  async function saveRow(content: Content, baseRow: Row | undefined): Promise<Row> {
    const savedRow = baseRow
      ? await dispatch(requests.updateRow(baseRow, content)).catch(rethrowDeletionAsConflict)
      : await dispatch(requests.createRow(content));
    await closeEditor(savedMessage);
    return savedRow;
  }

  async function fetchLatestRow(): Promise<Row | undefined> {
    const rows = await dispatch(requests.listRows());
    return rows.find(({ id }) => id === initialRow?.id);
  }

  const { base, submit, isOverwriting, dialogProps } = useVersionedSave<Content, Row | undefined>({
    initialBase: initialRow,
    save: saveRow,
    fetchLatest: fetchLatestRow,
    resetForm: (latestRow) => latestRow && resetForm(latestRow),
  });

  const deletion = useAsyncAction(async (id: string) => {
    await dispatch(requests.deleteRow(id));
    await closeEditor(t('staff.deleted'));
  });

  return {
    row: base,
    isDeleted: initialRow !== undefined && base === undefined,
    submit,
    deletion,
    isClosing: isOverwriting || deletion.isPending,
    conflictDialogProps: dialogProps,
  };
}
