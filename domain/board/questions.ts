import type { Language } from '../records/fields';
import type { Question } from '../records/question';

/** The questions in `language`, in display order. */
export function listQuestionsIn(questions: readonly Question[], language: Language): Question[] {
  return questions
    .filter((question) => question.language === language)
    .sort((left, right) => left.order - right.order);
}
