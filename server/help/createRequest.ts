import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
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
    // A retry may carry an edited draft. It replaces the content unless the request has changed.
    await transaction
      .insert(helpRequests)
      .values({ ...values, id, userId })
      .onConflictDoUpdate({
        target: helpRequests.id,
        set: values,
        setWhere: eq(helpRequests.updatedAt, helpRequests.createdAt),
      });
    if (!values.shareData) {
      // A retry that withdraws consent always takes effect.
      await transaction
        .update(helpRequests)
        .set({ shareData: false })
        .where(eq(helpRequests.id, id));
    }
  });
  return id;
}
