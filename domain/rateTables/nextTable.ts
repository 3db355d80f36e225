import { addMonths } from '../calendar';
import type { RateTable } from '../records/rateTable';

/** The first 1 April after `table` starts. The minimum wage changes on that date every year. */
export function getNextWageChangeDate({ validFrom }: RateTable): string {
  const sameYearApril = `${validFrom.slice(0, 4)}-04-01`;
  return sameYearApril > validFrom ? sameYearApril : addMonths(sameYearApril, 12);
}

/** An unconfirmed copy of `table` that starts at the next wage change. */
export function draftNextTable(table: RateTable): RateTable {
  return { ...table, validFrom: getNextWageChangeDate(table), confirmedOn: null };
}
