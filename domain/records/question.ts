import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, languageSchema } from './fields';

export const MAX_QUESTIONS_PER_LANGUAGE = 30;

export const questionSchema = z.object({
  id: idSchema,
  text: createTextSchema(LIMITS.noteLength).min(1),
  order: z.int(),
  language: languageSchema,
});
export type Question = z.infer<typeof questionSchema>;
