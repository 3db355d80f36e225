import { LIMITS } from '../limits';
import { getMinimumWage } from '../rateTables/lookup';
import type { JobAd } from '../records/jobAd';
import type { RateTable } from '../records/rateTable';

export const USER_AGES = Array.from(
  { length: LIMITS.maxUserAge - LIMITS.minUserAge + 1 },
  (_, index) => LIMITS.minUserAge + index,
);

/** The ages that `ad` admits and pays less than their minimum wage, in ascending order. */
export function listUnderpaidAges(
  { hourlyWage, minAge }: Pick<JobAd, 'hourlyWage' | 'minAge'>,
  table: RateTable,
): { age: number; minimumWage: number }[] {
  return USER_AGES.filter((age) => minAge === null || age >= minAge)
    .map((age) => ({ age, minimumWage: getMinimumWage(table, age) }))
    .filter(({ minimumWage }) => hourlyWage < minimumWage);
}
