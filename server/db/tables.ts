import { pgTable, text } from 'drizzle-orm/pg-core';

export const appliedDataMigrations = pgTable('applied_data_migrations', {
  name: text().primaryKey(),
});
