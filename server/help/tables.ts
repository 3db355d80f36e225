import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { HelpReply, HelpStatus, HelpTopic } from '@/domain/records/helpRequest';
import { isoTimestamp, NOW } from '@/server/db/columns';
import { users } from '@/server/me/tables';

export const helpRequests = pgTable(
  'help_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: the job may still be in the phone's sync queue. */
    workplaceId: uuid(),
    topic: text().$type<HelpTopic>().notNull(),
    body: text().notNull(),
    shareData: boolean().notNull(),
    status: text().$type<HelpStatus>().notNull().default('open'),
    assigneeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    unreadByTeen: boolean().notNull().default(false),
    unreadByStaff: boolean().notNull().default(true),
    createdAt: isoTimestamp().notNull().default(NOW),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [
    index('help_requests_user_index').on(table.userId),
    index('help_requests_activity_index').on(table.updatedAt, table.id),
    index('help_requests_status_index').on(table.status, table.updatedAt, table.id),
    index('help_requests_assignee_index').on(table.assigneeId, table.updatedAt, table.id),
  ],
);
export type HelpRequestRow = typeof helpRequests.$inferSelect;

export const helpReplies = pgTable(
  'help_replies',
  {
    requestId: uuid()
      .notNull()
      .references(() => helpRequests.id, { onDelete: 'cascade' }),
    id: uuid().notNull().defaultRandom(),
    /** Orders a thread, since timestamps can tie. */
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    role: text().$type<HelpReply['role']>().notNull(),
    text: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [
    primaryKey({ name: 'help_replies_pkey', columns: [table.requestId, table.id] }),
    index('help_replies_author_index').on(table.authorId),
  ],
);
