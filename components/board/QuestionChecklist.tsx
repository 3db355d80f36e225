import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { listQuestionsIn } from '@/domain/board/questions';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useLanguage';
import { selectCacheStatus, selectQuestions } from '@/store/caches/cachesSlice';
import { refreshQuestions } from '@/store/caches/cacheThunks';
import { toggleItem } from '@/utils/toggleItem';

interface QuestionChecklistProps {
  checkedIds: string[];
  onChange: (checkedIds: string[]) => void;
}

export function QuestionChecklist({ checkedIds, onChange }: QuestionChecklistProps): ReactNode {
  const dispatch = useAppDispatch();
  const questions = listQuestionsIn(useAppSelector(selectQuestions), useLanguage());
  const { error } = useAppSelector((state) => selectCacheStatus(state, 'questions'));

  if (questions.length === 0) {
    return <QueryPlaceholder error={error} onRetry={() => dispatch(refreshQuestions())} />;
  }
  return (
    <View>
      {questions.map(({ id, text }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          label={text}
          isChecked={checkedIds.includes(id)}
          onPress={() => onChange(toggleItem(checkedIds, id))}
        />
      ))}
    </View>
  );
}
