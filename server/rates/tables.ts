import { sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { RateTable } from '@/domain/records/rateTable';

export const rateTables = pgTable('rate_tables', {
  id: uuid().primaryKey().defaultRandom(),
  data: jsonb().$type<RateTable>().notNull(),
  validFrom: text()
    .notNull()
    .unique('rate_tables_valid_from_unique')
    .generatedAlwaysAs(sql`data ->> 'validFrom'`),
  version: integer().notNull().default(1),
});
