import { getTableColumns } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { JobType } from '@/domain/records/fields';
import type { AdStatus, AdTag, JobAd } from '@/domain/records/jobAd';
import { isoTimestamp, NOW } from '@/server/db/columns';

export const jobAds = pgTable(
  'job_ads',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    employer: text().notNull(),
    type: text().$type<JobType>().notNull(),
    description: text().notNull(),
    hourlyWage: numeric({ mode: 'number' }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    city: text().notNull(),
    contactPhone: text().notNull(),
    status: text().$type<AdStatus>().notNull(),
    address: text().notNull(),
    hours: jsonb().$type<NonNullable<JobAd['hours']>>(),
    tags: jsonb().$type<AdTag[]>().notNull(),
    travelPerDay: numeric({ mode: 'number' }).notNull(),
    minAge: integer(),
    expiresOn: date(),
    publishedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull().default(NOW),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('job_ads_board_index').on(table.status, table.lat),
    index('job_ads_created_index').on(table.createdAt, table.id),
  ],
);

// `createdAt` only orders the staff search, and is not part of a `JobAd`.
const { createdAt, ...adColumns } = getTableColumns(jobAds);
export { adColumns };
