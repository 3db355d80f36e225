import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { ArticleCategory, ArticleTopic } from '@/domain/records/article';
import type { Language } from '@/domain/records/fields';
import { isoTimestamp, NOW } from '@/server/db/columns';

export const articles = pgTable(
  'articles',
  {
    id: uuid().primaryKey().defaultRandom(),
    category: text().$type<ArticleCategory>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    language: text().$type<Language>().notNull(),
    topic: text().$type<ArticleTopic>(),
    updatedAt: isoTimestamp().notNull().default(NOW),
    version: integer().notNull().default(1),
  },
  (table) => [unique('articles_topic_language_unique').on(table.topic, table.language)],
);
