import { addMonths } from '../calendar';
import type { RateTable } from '../records/rateTable';

/** An unconfirmed copy of `table` that starts on the next 1 April, when the minimum wage changes. */
export function draftNextTable(table: RateTable): RateTable {
  const sameYearApril = `${table.validFrom.slice(0, 4)}-04-01`;
  const validFrom = sameYearApril > table.validFrom ? sameYearApril : addMonths(sameYearApril, 12);
  return { ...table, validFrom, confirmedOn: null };
}
