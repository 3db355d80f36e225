import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { RecordKind, SyncedRecord } from '@/domain/records/recordKinds';
import { users } from '@/server/me/tables';

/** The synced records of all kinds, tombstones included. */
export const records = pgTable(
  'records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    /** The user's revision at which this row was last written. */
    rev: integer().notNull(),
    data: jsonb().$type<SyncedRecord>().notNull(),
  },
  (table) => [
    primaryKey({ name: 'records_pkey', columns: [table.userId, table.id, table.kind] }),
    index('records_revision_index').on(table.userId, table.rev),
  ],
);

/** Holds exactly one row. */
export const syncState = pgTable('sync_state', { epoch: uuid().primaryKey().defaultRandom() });
