import { z } from 'zod';
import { languageSchema } from '../records/fields';
import { MAX_QUESTIONS_PER_LANGUAGE, questionSchema } from '../records/question';
import type { Endpoint } from './endpoint';

const questionTextsSchema = z.array(questionSchema.shape.text).max(MAX_QUESTIONS_PER_LANGUAGE);

export const questionEndpoints = {
  list: {
    method: 'GET',
    url: '/questions',
    summary: 'List the questions to ask an employer, in all languages',
    response: z.array(questionSchema),
  },
} satisfies Record<string, Endpoint>;

export const staffQuestionEndpoints = {
  replace: {
    method: 'PUT',
    url: '/staff/questions/:language',
    summary: "Replace one language's ordered questions, if they still equal `previousTexts`",
    params: z.object({ language: languageSchema }),
    body: z.object({ texts: questionTextsSchema.min(1), previousTexts: questionTextsSchema }),
    response: z.array(questionSchema),
  },
} satisfies Record<string, Endpoint>;
