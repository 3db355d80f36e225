import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { DeleteRowButton } from '@/components/staff/DeleteRowButton';
import { EditConflictDialog } from '@/components/staff/EditConflictDialog';
import { LanguageTabs } from '@/components/staff/LanguageTabs';
import { useCachedRowEditor } from '@/components/staff/useCachedRowEditor';
import {
  type Article,
  ARTICLE_CATEGORIES,
  ARTICLE_TOPICS,
  type ArticleContent,
} from '@/domain/records/article';
import { useLanguage } from '@/hooks/useLanguage';
import { useZodForm } from '@/hooks/useZodForm';
import { isAppError } from '@/services/appError';
import { articleRequests } from '@/store/api/cachedRowRequests';
import { ArticleBodyField } from './ArticleBodyField';
import { createArticleFormSchema } from './articleFormSchema';

const EMPTY_ARTICLE = { title: '', body: '', category: 'pay', topic: null } as const;

/** Edits `article`, or creates one when it is undefined. */
export function ArticleEditor({ article }: { article: Article | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useZodForm(createArticleFormSchema(t), article ?? { ...EMPTY_ARTICLE, language });
  const { row, isDeleted, submit, deletion, isClosing, conflictDialogProps } = useCachedRowEditor({
    requests: articleRequests,
    initialRow: article,
    savedMessage: t('common.saved'),
    resetForm: (latestArticle) => form.reset(latestArticle),
  });

  async function saveArticle(content: ArticleContent): Promise<void> {
    await submit(content).catch((error: unknown) => {
      if (!isAppError(error) || error.code !== 'duplicate') {
        throw error;
      }
      form.setError('topic', { message: t('library.editor.topicTaken') });
    });
  }

  const title = t(article ? 'library.editor.editTitle' : 'library.editor.newTitle');
  if (isDeleted) {
    return <MissingRecordScreen title={title} />;
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={saveArticle}
      isClosing={isClosing}
      headerAction={
        article && (
          <DeleteRowButton
            label={t('library.editor.delete')}
            question={t('library.editor.deleteQuestion')}
            consequence={t('library.editor.deleteMessage')}
            onDelete={() => deletion.run(article.id)}
          />
        )
      }
    >
      <Controller
        control={form.control}
        name="language"
        render={({ field }) => <LanguageTabs value={field.value} onChange={field.onChange} />}
      />
      <TextField
        control={form.control}
        name="title"
        label={t('library.editor.title')}
        hint={t('library.editor.titleHint')}
        icon="help-circle-outline"
      />
      {/* The rich-text editor reads its text once, so loading another version remounts it. */}
      <ArticleBodyField key={row?.version} control={form.control} />
      <SelectField
        control={form.control}
        name="category"
        label={t('library.editor.category')}
        icon="albums-outline"
        options={ARTICLE_CATEGORIES.map((value) => ({
          value,
          label: t(`library.categories.${value}`),
        }))}
      />
      <SelectField
        control={form.control}
        name="topic"
        label={t('library.editor.topic')}
        hint={t('library.editor.topicHint')}
        icon="link-outline"
        options={[
          { value: null, label: t('library.editor.noTopic') },
          ...ARTICLE_TOPICS.map((value) => ({ value, label: t(`library.topics.${value}`) })),
        ]}
      />
      <Banner tone="neutral" message={t('library.editor.unchecked')} />
      <EditConflictDialog {...conflictDialogProps} />
    </FormScreen>
  );
}
