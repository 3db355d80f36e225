import { getBirthday } from '../calendar';
import { findRateTable, getMinimumWage } from '../rateTables/lookup';
import type { RateTable } from '../records/rateTable';
import type { PayInput } from './payLog';
import { getRestWindow, getTerms, type Terms } from './terms';
import { type RecurringWindow, toDailyWindow, toWeeklyWindow } from './windows';

/** The paid minutes of one date from `fromMinute` up to `toMinute` earn `pct` of the rate. */
interface PayTier {
  kind: 'base' | 'overtime';
  pct: number;
  fromMinute: number;
  toMinute: number;
}

/** Minutes inside `window` and outside `excludedWindow` earn an extra `pct` of the rate. */
interface Differential {
  kind: 'restDay' | 'night';
  pct: number;
  window: RecurringWindow;
  excludedWindow: RecurringWindow | undefined;
}

/** A span of dates over which the rate table, the job's terms and the minimum wage are constant. */
export interface RatePeriod extends Terms {
  from: string;
  minimumWage: number;
  /** The greater of `hourlyWage` and `minimumWage`. */
  rate: number;
  tiers: PayTier[];
  differentials: Differential[];
}

function listTiers({ dailyHoursBase, overtimeTiers }: RateTable): PayTier[] {
  const thresholds = overtimeTiers.map((tier, index) =>
    Math.round(60 * (index === 0 ? dailyHoursBase : tier.afterHours)),
  );
  return [
    { kind: 'base', pct: 100, fromMinute: 0, toMinute: thresholds[0] },
    ...overtimeTiers.map(({ pct }, index): PayTier => ({
      kind: 'overtime',
      pct,
      fromMinute: thresholds[index],
      toMinute: thresholds.at(index + 1) ?? Infinity,
    })),
  ];
}

/** A minute inside both windows earns the higher percentage. A tie goes to the rest day. */
function listDifferentials(table: RateTable, restWindow: RecurringWindow): Differential[] {
  const nightWindow = toDailyWindow(table.nightWindow);
  const isNightHigher = table.nightPct > table.restDayPct;
  return [
    {
      kind: 'restDay',
      pct: table.restDayPct,
      window: restWindow,
      excludedWindow: isNightHigher ? nightWindow : undefined,
    },
    {
      kind: 'night',
      pct: table.nightPct,
      window: nightWindow,
      excludedWindow: isNightHigher ? undefined : restWindow,
    },
  ];
}

/** In date order. Dates before the first period have no rate table. */
export function listRatePeriods({ log, birthDate, rateTables }: PayInput): RatePeriod[] {
  const { workplace } = log;
  const ages = new Set(
    rateTables.flatMap((table) => table.youthMinWageByAge.map(({ age }) => age)),
  );
  const birthdays = [...ages]
    .sort((left, right) => left - right)
    .map((age) => ({ age, date: getBirthday(birthDate, age) }));
  const changeDates = new Set([
    ...rateTables.map((table) => table.validFrom),
    ...workplace.termChanges.map((change) => change.from),
    ...birthdays.map(({ date }) => date),
  ]);

  return [...changeDates].sort().flatMap((from) => {
    const table = findRateTable(rateTables, from);
    if (!table) {
      return [];
    }
    const { hourlyWage, travelPerDay } = getTerms(workplace, from);
    const { age } = birthdays.findLast(({ date }) => date <= from) ?? birthdays[0];
    const minimumWage = getMinimumWage(table, age);
    return {
      from,
      hourlyWage,
      travelPerDay,
      minimumWage,
      rate: Math.max(hourlyWage, minimumWage),
      tiers: listTiers(table),
      differentials: listDifferentials(table, toWeeklyWindow(getRestWindow(workplace, table))),
    };
  });
}
