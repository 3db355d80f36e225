import { z } from 'zod';
import { questionSchema } from '@/domain/records/question';

export const questionsFormSchema = z.object({
  questions: z.array(questionSchema.pick({ text: true })),
});
export type QuestionsFormValues = z.infer<typeof questionsFormSchema>;

export function toQuestionsFormValues(texts: string[]): QuestionsFormValues {
  return { questions: texts.map((text) => ({ text })) };
}

export function toTexts(questions: { text: string }[]): string[] {
  return questions.map(({ text }) => text);
}
