import { addMonths } from '../calendar';
import { findRateTable } from '../rates';
import type { RateTable } from '../records/rateTable';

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

/** The minimum wage changes yearly, so a table needs a successor from its first anniversary. */
export function isOverYearOld(table: RateTable, today: string): boolean {
  return addMonths(table.validFrom, 12) <= today;
}
