import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import type { Language } from '@/domain/records/fields';
import { isoTimestamp } from '@/server/db/columns';
import { users } from '@/server/me/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted. The token then gets `account_deleted`. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  contact: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  language: text().$type<Language>(),
  /** The account that is changing its contact. Null for a sign-in. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: isoTimestamp().notNull(),
});

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the Unix epoch. */
  expire: bigint({ mode: 'number' }),
});
