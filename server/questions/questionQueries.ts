import { eq, sql } from 'drizzle-orm';
import type { Language } from '@/domain/records/fields';
import type { Question } from '@/domain/records/question';
import { type Database, type Executor, runTransaction } from '@/server/db/database';
import { ApiError } from '@/server/http/apiError';
import { questions } from './tables';

function hasTexts(rows: Question[], texts: string[]): boolean {
  return rows.length === texts.length && rows.every((row, index) => row.text === texts[index]);
}

export async function listQuestions(db: Executor, language?: Language): Promise<Question[]> {
  return db
    .select()
    .from(questions)
    .where(language && eq(questions.language, language))
    .orderBy(questions.language, questions.order);
}

export async function insertQuestions(
  db: Executor,
  language: Language,
  texts: string[],
): Promise<Question[]> {
  return db
    .insert(questions)
    .values(texts.map((text, order) => ({ text, order, language })))
    .returning();
}

/** Rejects with `version_conflict` unless the stored texts equal `previousTexts` or `texts`. */
export function replaceQuestions(
  db: Database,
  language: Language,
  texts: string[],
  previousTexts: string[],
): Promise<Question[]> {
  return runTransaction(db, async (transaction) => {
    await transaction.execute(sql`lock table ${questions} in exclusive mode`);
    const stored = await listQuestions(transaction, language);
    if (hasTexts(stored, texts)) {
      return stored;
    }
    if (!hasTexts(stored, previousTexts)) {
      throw new ApiError('version_conflict', 'previousTexts does not match the stored questions');
    }
    await transaction.delete(questions).where(eq(questions.language, language));
    return insertQuestions(transaction, language, texts);
  });
}
