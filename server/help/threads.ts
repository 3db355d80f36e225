import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { HELP_LIMITS } from '@/domain/api/help';
import type { HelpReply } from '@/domain/records/helpRequest';
import { NOW } from '@/server/db/columns';
import { type Database, type Executor, runTransaction } from '@/server/db/database';
import { ApiError } from '@/server/http/apiError';
import { users } from '@/server/me/tables';
import { helpReplies, type HelpRequestRow, helpRequests } from './tables';

/** The caller, and the side of the thread that they act on. */
export interface Participant {
  userId: string;
  role: HelpReply['role'];
}

type RequestChanges = PgUpdateSetSource<typeof helpRequests>;

/** Staff reach every request, and a teen only their own. */
function filterAccessibleRequest(
  requestId: string,
  { userId, role }: Participant,
): SQL | undefined {
  return and(
    eq(helpRequests.id, requestId),
    role === 'teen' ? eq(helpRequests.userId, userId) : undefined,
  );
}

export function requireRequest<Row>(row: Row | undefined): Row {
  if (!row) {
    throw new ApiError('not_found', 'No help request has this id');
  }
  return row;
}

export function assertNotClosed(request: HelpRequestRow): void {
  if (request.status === 'closed') {
    throw new ApiError('request_closed', 'The help request is closed');
  }
}

/** Locks the request's row, then applies the changes that `getChanges` derives from it. */
export function changeRequest(
  db: Database,
  requestId: string,
  participant: Participant,
  getChanges: (request: HelpRequestRow) => RequestChanges,
): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const request = await lockRequest(transaction, requestId, participant);
    await transaction
      .update(helpRequests)
      .set(getChanges(request))
      .where(eq(helpRequests.id, requestId));
  });
}

async function lockRequest(
  transaction: Executor,
  requestId: string,
  participant: Participant,
): Promise<HelpRequestRow> {
  const [request] = await transaction
    .select()
    .from(helpRequests)
    .where(filterAccessibleRequest(requestId, participant))
    .for('update');
  return requireRequest(request);
}

function getReplyChanges(request: HelpRequestRow, author: Participant): RequestChanges {
  return author.role === 'teen'
    ? { updatedAt: NOW, unreadByStaff: true }
    : {
        updatedAt: NOW,
        unreadByTeen: true,
        status: 'in_progress',
        assigneeId: request.assigneeId ?? author.userId,
      };
}

/** Returns the request that was replied to, or null if the thread already has `reply.id`. */
export function addReply(
  db: Database,
  requestId: string,
  author: Participant,
  reply: { id?: string; text: string },
): Promise<HelpRequestRow | null> {
  return runTransaction(db, async (transaction) => {
    const request = await lockRequest(transaction, requestId, author);
    const replies = await transaction
      .select({ id: helpReplies.id, role: helpReplies.role })
      .from(helpReplies)
      .where(eq(helpReplies.requestId, requestId));
    if (replies.some(({ id }) => id === reply.id)) {
      return null;
    }
    assertNotClosed(request);
    if (replies.filter(({ role }) => role === author.role).length >= HELP_LIMITS.repliesPerSide) {
      throw new ApiError(
        'quota',
        `Each side can send ${HELP_LIMITS.repliesPerSide} replies to a request`,
      );
    }

    await transaction
      .insert(helpReplies)
      .values({ ...reply, requestId, authorId: author.userId, role: author.role });
    await transaction
      .update(helpRequests)
      .set(getReplyChanges(request, author))
      .where(eq(helpRequests.id, requestId));
    return request;
  });
}

export async function attachReplies<Request extends { id: string }>(
  db: Executor,
  requests: Request[],
): Promise<(Request & { replies: HelpReply[] })[]> {
  const requestIds = requests.map((request) => request.id);
  const rows = await db
    .select({
      requestId: helpReplies.requestId,
      authorName: users.name,
      reply: {
        id: helpReplies.id,
        role: helpReplies.role,
        text: helpReplies.text,
        at: helpReplies.createdAt,
      },
    })
    .from(helpReplies)
    .leftJoin(users, eq(users.id, helpReplies.authorId))
    .where(inArray(helpReplies.requestId, requestIds))
    .orderBy(helpReplies.sequenceNumber);
  return requests.map((request) => ({
    ...request,
    replies: rows
      .filter((row) => row.requestId === request.id)
      .map((row) => ({ ...row.reply, by: row.authorName ?? '' })),
  }));
}
