import { findRowForAge } from '../rateTables/lookup';
import type { AgeLimits, RateTable } from '../records/rateTable';

/** The work limits at `age`, or undefined from the table's adult age. */
export function findAgeLimits({ workLimits }: RateTable, age: number): AgeLimits | undefined {
  return age < workLimits.adultAge ? findRowForAge(workLimits.byAge, age) : undefined;
}
