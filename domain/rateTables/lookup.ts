import { getAge } from '../calendar';
import type { RateTable } from '../records/rateTable';

/** The table with the latest `validFrom` on or before `date`. `tables` may be in any order. */
export function findRateTable(tables: readonly RateTable[], date: string): RateTable | undefined {
  let latest: RateTable | undefined;
  for (const table of tables) {
    if (table.validFrom <= date && (!latest || table.validFrom > latest.validFrom)) {
      latest = table;
    }
  }
  return latest;
}

/** `rows` ascend by age. A row applies up to the next one; lower ages use the first row. */
export function findRowForAge<Row extends { age: number }>(rows: readonly Row[], age: number): Row {
  return rows.findLast((row) => row.age <= age) ?? rows[0];
}

/** The hourly minimum in shekels. */
export function getMinimumWage(table: RateTable, age: number): number {
  return findRowForAge(table.youthMinWageByAge, age).hourly;
}

/** The hourly minimum for a person on `date`, or undefined when no table covers `date`. */
export function findMinimumWage(
  tables: readonly RateTable[],
  birthDate: string,
  date: string,
): number | undefined {
  const table = findRateTable(tables, date);
  return table && getMinimumWage(table, getAge(birthDate, date));
}
