import { type SQL, sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written in the API's ISO 8601 format. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The database's clock, which all server instances share. */
export const NOW = sql<string>`now()`;

export function addSecondsToNow(seconds: number): SQL<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}
