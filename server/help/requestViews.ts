import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { staffHelpEndpoints } from '@/domain/api/help';
import type { Page } from '@/domain/api/pagination';
import type { HelpRequest, StaffHelpRequest } from '@/domain/records/helpRequest';
import type { Executor } from '@/server/db/database';
import { createPage, filterAfterCursor, PAGE_QUERY_LIMIT } from '@/server/db/pagination';
import { users } from '@/server/me/tables';
import { helpRequests } from './tables';
import { attachReplies, requireRequest } from './threads';

type InboxQuery = z.output<typeof staffHelpEndpoints.list.query>;
type InboxItem = Omit<StaffHelpRequest, 'replies'>;

const assignees = alias(users, 'assignees');

const sharedColumns = {
  id: helpRequests.id,
  topic: helpRequests.topic,
  body: helpRequests.body,
  shareData: helpRequests.shareData,
  status: helpRequests.status,
  createdAt: helpRequests.createdAt,
  updatedAt: helpRequests.updatedAt,
};

export async function listTeenRequests(
  db: Executor,
  userId: string,
  filter?: SQL,
): Promise<HelpRequest[]> {
  const requests = await db
    .select({
      ...sharedColumns,
      workplaceId: helpRequests.workplaceId,
      unread: helpRequests.unreadByTeen,
    })
    .from(helpRequests)
    .where(and(eq(helpRequests.userId, userId), filter))
    .orderBy(desc(helpRequests.updatedAt), desc(helpRequests.id));
  return attachReplies(db, requests);
}

export async function getTeenRequest(
  db: Executor,
  userId: string,
  requestId: string,
): Promise<HelpRequest> {
  const [request] = await listTeenRequests(db, userId, eq(helpRequests.id, requestId));
  return requireRequest(request);
}

async function selectInboxItems(db: Executor, filter: SQL | undefined): Promise<InboxItem[]> {
  return db
    .select({
      ...sharedColumns,
      unread: helpRequests.unreadByStaff,
      teen: { name: users.name, contact: users.contact },
      assignee: { id: assignees.id, name: assignees.name },
    })
    .from(helpRequests)
    .innerJoin(users, eq(users.id, helpRequests.userId))
    .leftJoin(assignees, eq(assignees.id, helpRequests.assigneeId))
    .where(filter)
    .orderBy(desc(helpRequests.updatedAt), desc(helpRequests.id))
    .limit(PAGE_QUERY_LIMIT);
}

function filterByAssignee(assignee: string): SQL {
  return assignee === 'none'
    ? isNull(helpRequests.assigneeId)
    : eq(helpRequests.assigneeId, assignee);
}

export async function listInbox(
  db: Executor,
  { status, assignee, cursor }: InboxQuery,
): Promise<Page<InboxItem>> {
  const items = await selectInboxItems(
    db,
    and(
      status && eq(helpRequests.status, status),
      assignee ? filterByAssignee(assignee) : undefined,
      filterAfterCursor(helpRequests.updatedAt, helpRequests.id, cursor),
    ),
  );
  return createPage(items, (item) => [item.updatedAt, item.id]);
}

export async function getStaffRequest(db: Executor, requestId: string): Promise<StaffHelpRequest> {
  const items = await selectInboxItems(db, eq(helpRequests.id, requestId));
  const [request] = await attachReplies(db, items);
  return requireRequest(request);
}
