import { findRateTable } from './lookup';
import type { RateTable } from '../records/rateTable';
import { getNextWageChangeDate } from './nextTable';

export type RateTableStatus = 'past' | 'inForce' | 'future';

export function getRateTableStatus(
  table: RateTable,
  tables: readonly RateTable[],
  today: string,
): RateTableStatus {
  if (table.validFrom > today) {
    return 'future';
  }
  return findRateTable(tables, today)?.validFrom === table.validFrom ? 'inForce' : 'past';
}

export function sortNewestFirst<Table extends RateTable>(tables: readonly Table[]): Table[] {
  return [...tables].sort((first, second) => second.validFrom.localeCompare(first.validFrom));
}

/** A table that starts in mid-year repeats the previous April's wages, so it ages with them. */
export function hasYearOldWages(table: RateTable, today: string): boolean {
  return getNextWageChangeDate(table) <= today;
}
