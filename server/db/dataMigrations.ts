import { LANGUAGES } from '@/domain/records/fields';
import { sanitizeArticle } from '@/server/library/sanitizeArticle';
import { articles } from '@/server/library/tables';
import { insertQuestions } from '@/server/questions/questionQueries';
import { rateTables } from '@/server/rates/tables';
import { STARTER_ARTICLES } from '@/server/starter/articles';
import { STARTER_QUESTIONS } from '@/server/starter/questions';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';
import { syncState } from '@/server/sync/tables';
import type { Executor } from './database';
import { appliedDataMigrations } from './tables';

/**
 * Each runs once per database, so starter content that staff edit or delete stays that way.
 * Ship later content under a new name, and never rename an entry.
 */
const DATA_MIGRATIONS: Record<string, (transaction: Executor) => Promise<unknown>> = {
  'sync-epoch': (transaction) => transaction.insert(syncState).values({}),
  'starter-rate-tables': (transaction) =>
    transaction
      .insert(rateTables)
      .values(STARTER_RATE_TABLES.map((data) => ({ data })))
      .onConflictDoNothing(),
  'starter-questions': async (transaction) => {
    for (const language of LANGUAGES) {
      await insertQuestions(transaction, language, STARTER_QUESTIONS[language]);
    }
  },
  'starter-articles': (transaction) =>
    transaction
      .insert(articles)
      .values(STARTER_ARTICLES.map(sanitizeArticle))
      .onConflictDoNothing(),
};

export async function applyDataMigrations(transaction: Executor): Promise<void> {
  const applied = await transaction.select().from(appliedDataMigrations);
  for (const [name, applyMigration] of Object.entries(DATA_MIGRATIONS)) {
    if (!applied.some((migration) => migration.name === name)) {
      await applyMigration(transaction);
      await transaction.insert(appliedDataMigrations).values({ name });
    }
  }
}
