import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Language } from '@/domain/records/fields';

export const questions = pgTable('questions', {
  id: uuid().primaryKey().defaultRandom(),
  text: text().notNull(),
  order: integer().notNull(),
  language: text().$type<Language>().notNull(),
});
