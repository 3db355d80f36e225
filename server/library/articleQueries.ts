import { eq, sql } from 'drizzle-orm';
import { MAX_LIBRARY_BYTES } from '@/domain/api/library';
import type { Article, ArticleContent } from '@/domain/records/article';
import { NOW } from '@/server/db/columns';
import { type Database, type Executor, runTransaction } from '@/server/db/database';
import { mapUniqueViolation } from '@/server/db/databaseErrors';
import { filterByVersion, throwUpdateFailure } from '@/server/db/optimisticLock';
import { ApiError } from '@/server/http/apiError';
import { sanitizeArticle } from './sanitizeArticle';
import { articles } from './tables';

export async function listArticles(db: Executor): Promise<Article[]> {
  return db.select().from(articles).orderBy(articles.title, articles.id);
}

/** Runs `writeArticle`, and rolls it back if the library would outgrow a phone's cache. */
function writeWithinQuota(
  db: Database,
  writeArticle: (transaction: Executor) => Promise<Article>,
): Promise<Article> {
  return runTransaction(db, async (transaction) => {
    await transaction.execute(sql`lock table ${articles} in exclusive mode`);
    const article = await writeArticle(transaction).catch(mapUniqueViolation('duplicate'));
    const library = await listArticles(transaction);
    if (Buffer.byteLength(JSON.stringify(library)) > MAX_LIBRARY_BYTES) {
      throw new ApiError('quota', `The library would exceed ${MAX_LIBRARY_BYTES} bytes`);
    }
    return article;
  });
}

export function createArticle(db: Database, content: ArticleContent): Promise<Article> {
  return writeWithinQuota(db, async (transaction) => {
    const [article] = await transaction
      .insert(articles)
      .values(sanitizeArticle(content))
      .returning();
    return article;
  });
}

export function updateArticle(
  db: Database,
  id: string,
  version: number,
  content: ArticleContent,
): Promise<Article> {
  return writeWithinQuota(db, async (transaction) => {
    const [article] = await transaction
      .update(articles)
      .set({ ...sanitizeArticle(content), updatedAt: NOW, version: version + 1 })
      .where(filterByVersion(articles, id, version))
      .returning();
    return article ?? throwUpdateFailure(transaction, articles, id);
  });
}

export async function deleteArticle(db: Executor, id: string): Promise<void> {
  await db.delete(articles).where(eq(articles.id, id));
}
