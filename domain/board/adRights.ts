import { findAgeLimits } from '../alerts/ageLimits';
import { getClockMinutes } from '../calendar';
import { toShiftInterval } from '../pay/overlaps';
import { countWindowMinutes, toDailyWindow } from '../pay/windows';
import { getMinimumWage } from '../rateTables/lookup';
import type { JobAd } from '../records/jobAd';
import type { AgeLimits, RateTable } from '../records/rateTable';

/** One row of an ad's rights panel, with the figures that its text needs. */
export type AdRight =
  | { kind: 'wageAbove' | 'wageAtMinimum' | 'wageBelow'; minimumWage: number }
  | { kind: 'underAdMinAge'; minAge: number }
  | { kind: AgeLimits['eligibility'] | 'adult' | 'paidTraining' | 'tips' }
  | {
      kind: 'nightHoursUnknown' | 'daytimeHours' | 'startsAtNight' | 'endsAtNight';
      from: string;
      until: string;
      holidayFrom: string;
    }
  | {
      kind: 'dailyHours' | 'shiftTooLong';
      maxDailyHours: number;
      fiveDayWeekMaxDailyHours: number;
      maxWeeklyHours: number;
    }
  | { kind: 'break'; breakMinutes: number; breakAfterHours: number }
  | { kind: 'restDay'; adultAge: number; payPct: number }
  | { kind: 'travelPaid' | 'travelNotOffered'; amountPerDay: number }
  | { kind: 'vacation'; dayCount: number };

type AdTerms = Pick<JobAd, 'hourlyWage' | 'minAge' | 'hours' | 'tags' | 'travelPerDay'>;

function checkWage({ hourlyWage }: AdTerms, minimumWage: number): AdRight {
  if (hourlyWage < minimumWage) {
    return { kind: 'wageBelow', minimumWage };
  }
  return { kind: hourlyWage > minimumWage ? 'wageAbove' : 'wageAtMinimum', minimumWage };
}

function checkNightHours({ hours }: AdTerms, table: RateTable, ageLimits: AgeLimits): AdRight {
  const limits = { ...ageLimits.nightBan, holidayFrom: ageLimits.holidayNightBanFrom };
  if (!hours) {
    return { kind: 'nightHoursUnknown', ...limits };
  }
  // The ban repeats daily, so any date gives the same result.
  const shift = toShiftInterval({ date: table.validFrom, ...hours });
  const nightBan = toDailyWindow(ageLimits.nightBan);
  if (countWindowMinutes(shift, nightBan) === 0) {
    return { kind: 'daytimeHours', ...limits };
  }
  return { kind: hours.start < limits.until ? 'startsAtNight' : 'endsAtNight', ...limits };
}

/** Assumes that the advertised hours include the required break, which is not working time. */
function checkDailyHours({ hours }: AdTerms, table: RateTable, ageLimits: AgeLimits): AdRight {
  const { maxDailyHours, fiveDayWeekMaxDailyHours } = ageLimits;
  const { maxWeeklyHours, breakMinutes } = table.workLimits;
  const isTooLong =
    hours !== null && getClockMinutes(hours.start, hours.end) - breakMinutes > maxDailyHours * 60;
  return {
    kind: isTooLong ? 'shiftTooLong' : 'dailyHours',
    maxDailyHours,
    fiveDayWeekMaxDailyHours,
    maxWeeklyHours,
  };
}

function listAgeRights(ad: AdTerms, table: RateTable, age: number): AdRight[] {
  const ageLimits = findAgeLimits(table, age);
  if (!ageLimits) {
    return [{ kind: 'adult' }];
  }
  const { adultAge, breakMinutes, breakAfterHours } = table.workLimits;
  const rights: AdRight[] = [
    { kind: ageLimits.eligibility },
    checkNightHours(ad, table, ageLimits),
    checkDailyHours(ad, table, ageLimits),
    { kind: 'break', breakMinutes, breakAfterHours },
  ];
  if (ad.tags.includes('weekends')) {
    rights.push({ kind: 'restDay', adultAge, payPct: 100 + table.restDayPct });
  }
  return rights;
}

function checkTravel({ travelPerDay }: AdTerms, table: RateTable): AdRight {
  return travelPerDay > 0
    ? { kind: 'travelPaid', amountPerDay: travelPerDay }
    : { kind: 'travelNotOffered', amountPerDay: table.travelCapPerDay };
}

/** The rights of a worker aged `age` in the advertised job, in display order. */
export function listAdRights(ad: AdTerms, table: RateTable, age: number): AdRight[] {
  const rights = [checkWage(ad, getMinimumWage(table, age))];
  if (ad.minAge !== null && age < ad.minAge) {
    rights.push({ kind: 'underAdMinAge', minAge: ad.minAge });
  }
  rights.push(...listAgeRights(ad, table, age), checkTravel(ad, table));
  if (ad.tags.includes('tips')) {
    rights.push({ kind: 'tips' });
  }
  return [
    ...rights,
    { kind: 'paidTraining' },
    { kind: 'vacation', dayCount: table.vacationDaysBySeniorityYear[0] },
  ];
}
