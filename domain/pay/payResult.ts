import { findRateTable } from '../rateTables/lookup';
import type { RateTable } from '../records/rateTable';

/** Figures, or the date that no rate table covers. */
export type PayResult<Value> =
  { status: 'ok'; value: Value } | { status: 'ratesUnavailable'; date: string };

/** Aborts a calculation. The engine's `compute…` functions return it as a `PayResult`. */
export class RatesUnavailableError extends Error {
  readonly date: string;

  constructor(date: string) {
    super(`No rate table covers ${date}`);
    this.date = date;
  }
}

export function requireRateTable(tables: readonly RateTable[], date: string): RateTable {
  const table = findRateTable(tables, date);
  if (!table) {
    throw new RatesUnavailableError(date);
  }
  return table;
}

export function toPayResult<Value>(calculate: () => Value): PayResult<Value> {
  try {
    return { status: 'ok', value: calculate() };
  } catch (error) {
    if (error instanceof RatesUnavailableError) {
      return { status: 'ratesUnavailable', date: error.date };
    }
    throw error;
  }
}
