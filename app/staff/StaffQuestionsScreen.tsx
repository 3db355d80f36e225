import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { Screen } from '@/components/common/Screen';
import { QuestionsEditor } from '@/components/staffQuestions/QuestionsEditor';
import { useLanguage } from '@/hooks/useLanguage';
import { useListQuestionsQuery } from '@/store/api/staffBoardApi';

export function StaffQuestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const { data: questions, error, refetch } = useListQuestionsQuery({});

  if (!questions) {
    return (
      <Screen title={t('staff.tools.StaffQuestions')}>
        <QueryPlaceholder error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <QuestionsEditor
      key={language}
      language={language}
      questions={questions}
      refetchQuestions={() => refetch().unwrap()}
      onChangeLanguage={setLanguage}
    />
  );
}
