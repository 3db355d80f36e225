import { toHundredths } from '../pay/decimals';
import { getMinimumWage } from './lookup';
import type { RateTable } from '../records/rateTable';

/** A minimum wage that moves by more than this is probably a typing mistake. */
export const LARGE_WAGE_CHANGE_PCT = 20;

export interface WageChange {
  age: number;
  before: number;
  after: number;
}

/** The ages at which the minimum wage changes in any of `tables`, ascending. */
export function listWageAges(...tables: RateTable[]): number[] {
  const ages = tables.flatMap((table) => table.youthMinWageByAge.map(({ age }) => age));
  return [...new Set(ages)].sort((first, second) => first - second);
}

function isLargeChange({ before, after }: WageChange): boolean {
  const differenceAgorot = Math.abs(toHundredths(after) - toHundredths(before));
  return differenceAgorot * 100 > toHundredths(before) * LARGE_WAGE_CHANGE_PCT;
}

export function listLargeWageChanges(before: RateTable, after: RateTable): WageChange[] {
  return listWageAges(before, after)
    .map((age) => ({ age, before: getMinimumWage(before, age), after: getMinimumWage(after, age) }))
    .filter(isLargeChange);
}
