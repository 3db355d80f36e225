import { type ReactNode, useRef, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/common/BottomSheet';
import { FieldLayout } from '@/components/common/form/FieldLayout';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { useServices } from '@/context/ServicesContext';
import type { ArticleContent } from '@/domain/records/article';
import type { RichTextEditorHandle } from '@/services/appServices';
import type { ArticleFormValues } from './articleFormSchema';
import { ArticleView } from './ArticleView';
import { PlaceholderPicker } from './PlaceholderPicker';

export function ArticleBodyField({
  control,
}: {
  control: Control<ArticleFormValues, unknown, ArticleContent>;
}): ReactNode {
  const { t } = useTranslation();
  const { RichTextEditor } = useServices();
  const { field, fieldState } = useController({ control, name: 'body' });
  const draft = useWatch({ control }) as ArticleContent;
  const editorRef = useRef<RichTextEditorHandle>(null);
  // The picker is inline, not a modal, because the editor must take focus to insert at its caret.
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  function insertPlaceholder(placeholder: string): void {
    setIsPickerOpen(false);
    editorRef.current?.insertText(placeholder);
  }

  const label = t('library.editor.body');
  return (
    <>
      <FieldLayout
        label={label}
        hint={t('library.editor.bodyHint')}
        error={fieldState.error?.message}
      >
        <RichTextEditor
          ref={editorRef}
          label={label}
          language={draft.language}
          initialHtml={field.value}
          onChange={field.onChange}
        />
      </FieldLayout>
      <Row isWrapping style={styles.actions}>
        <TextButton
          icon={isPickerOpen ? 'chevron-up' : 'add-circle-outline'}
          label={t('library.placeholders.insert')}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        <TextButton
          icon="eye-outline"
          label={t('library.editor.preview')}
          disabled={draft.body === ''}
          onPress={() => setIsPreviewOpen(true)}
        />
      </Row>
      {isPickerOpen && <PlaceholderPicker onPick={insertPlaceholder} />}
      <BottomSheet
        isVisible={isPreviewOpen}
        isFullHeight
        title={t('library.editor.preview')}
        onClose={() => setIsPreviewOpen(false)}
      >
        <ArticleView article={draft} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between' },
});
