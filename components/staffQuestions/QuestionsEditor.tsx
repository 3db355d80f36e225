import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { DiscardDialog } from '@/components/common/form/DiscardDialog';
import { FormScreen } from '@/components/common/form/FormScreen';
import { EditConflictDialog } from '@/components/staff/EditConflictDialog';
import { LanguageTabs } from '@/components/staff/LanguageTabs';
import { useVersionedSave } from '@/components/staff/useVersionedSave';
import { useShowToast } from '@/context/ToastContext';
import { listQuestionsIn } from '@/domain/board/questions';
import type { Language } from '@/domain/records/fields';
import type { Question } from '@/domain/records/question';
import { useZodForm } from '@/hooks/useZodForm';
import { useReplaceQuestionsMutation } from '@/store/api/staffBoardApi';
import { QuestionFields } from './QuestionFields';
import { questionsFormSchema, toQuestionsFormValues, toTexts } from './questionsFormSchema';

interface QuestionsEditorProps {
  language: Language;
  /** In all languages. */
  questions: Question[];
  refetchQuestions: () => Promise<Question[]>;
  onChangeLanguage: (language: Language) => void;
}

export function QuestionsEditor({
  language,
  questions,
  refetchQuestions,
  onChangeLanguage,
}: QuestionsEditorProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [replaceQuestions] = useReplaceQuestionsMutation();
  const [pendingLanguage, setPendingLanguage] = useState<Language | null>(null);
  const initialTexts = toTexts(listQuestionsIn(questions, language));
  const form = useZodForm(questionsFormSchema, toQuestionsFormValues(initialTexts));
  const { isDirty } = useFormState({ control: form.control });

  function resetForm(texts: string[]): void {
    form.reset(toQuestionsFormValues(texts));
  }

  async function saveTexts(texts: string[], previousTexts: string[]): Promise<string[]> {
    await replaceQuestions({ params: { language }, body: { texts, previousTexts } }).unwrap();
    resetForm(texts);
    showToast({ message: t('common.saved') });
    return texts;
  }

  const { submit, dialogProps } = useVersionedSave({
    initialBase: initialTexts,
    save: saveTexts,
    fetchLatest: async () => toTexts(listQuestionsIn(await refetchQuestions(), language)),
    resetForm,
  });

  function requestLanguage(selectedLanguage: Language): void {
    if (isDirty && selectedLanguage !== language) {
      setPendingLanguage(selectedLanguage);
    } else {
      onChangeLanguage(selectedLanguage);
    }
  }

  return (
    <FormScreen
      title={t('staff.tools.StaffQuestions')}
      form={form}
      onSubmit={(values) => submit(toTexts(values.questions))}
    >
      <LanguageTabs value={language} onChange={requestLanguage} />
      <AppText color="mutedText">{t('staffAds.questions.intro')}</AppText>
      <QuestionFields control={form.control} language={language} />
      <EditConflictDialog {...dialogProps} />
      <DiscardDialog
        isVisible={pendingLanguage !== null}
        onConfirm={() => pendingLanguage && onChangeLanguage(pendingLanguage)}
        onClose={() => setPendingLanguage(null)}
      />
    </FormScreen>
  );
}
