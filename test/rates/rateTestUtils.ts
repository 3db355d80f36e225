import { set } from 'react-hook-form';
import { findRateTable } from '@/domain/rateTables/lookup';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';

export const TABLE_2026 = findRateTable(STARTER_RATE_TABLES, '2026-04-01');

/** A deep copy of `object` with `value` at the dotted `path`. */
export function copyWith(object, path, value) {
  const copy = JSON.parse(JSON.stringify(object));
  set(copy, path, value);
  return copy;
}

export function listLeafPaths(object) {
  return Object.entries(object).flatMap(([key, value]) =>
    typeof value === 'object' && value !== null
      ? listLeafPaths(value).map((path) => `${key}.${path}`)
      : [key],
  );
}
