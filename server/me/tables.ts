import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { JobType, Language } from '@/domain/records/fields';
import { DEFAULT_MAX_DISTANCE_KM, type User } from '@/domain/records/user';
import { isoTimestamp, NOW } from '@/server/db/columns';
import type { RecordUsage } from '@/server/sync/recordUsage';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: text().$type<User['role']>().notNull().default('teen'),
    contact: text().notNull().unique(),
    name: text().notNull().default(''),
    birthDate: date(),
    city: text(),
    prefTypes: jsonb().$type<JobType[]>().notNull().default([]),
    minWage: numeric({ mode: 'number' }),
    maxDistanceKm: numeric({ mode: 'number' }).notNull().default(DEFAULT_MAX_DISTANCE_KM),
    language: text().$type<Language>().notNull().default('he'),
    createdAt: isoTimestamp().notNull().default(NOW),
    /** The revision of the user's latest write to `records`. */
    rev: integer().notNull().default(0),
    /** Totals of `records` at `rev`, so that a quota check reads no other row. */
    recordUsage: jsonb().$type<RecordUsage>().notNull().default({ byteCount: 0, liveCounts: {} }),
  },
  (table) => [
    index('users_staff_index')
      .on(table.name)
      .where(sql`${table.role} = 'staff'`),
  ],
);
