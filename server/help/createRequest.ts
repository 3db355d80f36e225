import { randomUUID } from 'node:crypto';
import { and, eq, ne, sql } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import { HELP_LIMITS } from '@/domain/api/help';
import type { HelpRequestContent } from '@/domain/records/helpRequest';
import { type Database, runTransaction } from '@/server/db/database';
import { ApiError } from '@/server/http/apiError';
import { lockUser } from '@/server/me/accounts';
import { helpRequests } from './tables';

/** Returns the request's id, which is the same for each call with the same `idempotencyId`. */
export async function createRequest(
  db: Database,
  userId: string,
  content: HelpRequestContent,
  idempotencyId: string = randomUUID(),
): Promise<string> {
  // Namespaced by user, so one user's id can neither collide with nor probe for another's.
  const id = createNameBasedUuid(idempotencyId, userId);
  const values = {
    ...content,
    shareData: content.shareData && content.workplaceId !== null,
    unreadByStaff: true,
  };

  await runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    const unclosedCount = await transaction.$count(
      helpRequests,
      and(
        eq(helpRequests.userId, userId),
        ne(helpRequests.status, 'closed'),
        ne(helpRequests.id, id),
      ),
    );
    if (unclosedCount >= HELP_LIMITS.unclosedRequestsPerUser) {
      throw new ApiError(
        'quota',
        `A user can have ${HELP_LIMITS.unclosedRequestsPerUser} unclosed requests`,
      );
    }
    // A repeated call can withdraw consent. It never restores consent or replaces the stored text.
    const shareData = sql`${helpRequests.shareData} and ${values.shareData}`;
    await transaction
      .insert(helpRequests)
      .values({ ...values, id, userId })
      .onConflictDoUpdate({ target: helpRequests.id, set: { shareData } });
  });
  return id;
}
