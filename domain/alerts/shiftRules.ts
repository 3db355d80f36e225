import { addDays, getWeekday } from '../calendar';
import { sumBy } from '../pay/decimals';
import { sumPaidMinutes } from '../pay/overlaps';
import { getRestWindow } from '../pay/terms';
import { countWindowMinutes, toDailyWindow, toWeeklyWindow } from '../pay/windows';
import type { AgeLimits, RateTable } from '../records/rateTable';
import type { HoursExcess, ShiftFinding } from './rightsAlert';
import { type WorkedShift } from './workedShifts';

/** One shift of a minor, with the age, table and limits of its date. */
export interface ShiftContext {
  worked: WorkedShift;
  age: number;
  table: RateTable;
  ageLimits: AgeLimits;
  /** All jobs' shifts of the same date, by start. */
  dayShifts: readonly WorkedShift[];
  /** All jobs' shifts of the same week, by start. */
  weekShifts: readonly WorkedShift[];
}

function toMinutes(hours: number): number {
  return Math.round(hours * 60);
}

function isOnRestEve({ worked, table }: ShiftContext): boolean {
  const { weekday } = getRestWindow(worked.workplace, table);
  return getWeekday(addDays(worked.shift.date, 1)) === weekday;
}

/** Defined when the running total of `periodShifts` is over `maxHours` by the end of `worked`. */
function findHoursExcess(
  worked: WorkedShift,
  periodShifts: readonly WorkedShift[],
  maxHours: number,
): HoursExcess | undefined {
  const shiftsSoFar = periodShifts.slice(0, periodShifts.indexOf(worked) + 1);
  if (sumPaidMinutes(shiftsSoFar) <= toMinutes(maxHours)) {
    return undefined;
  }
  const jobCount = new Set(periodShifts.map(({ workplace }) => workplace.id)).size;
  return { minutes: sumPaidMinutes(periodShifts), jobCount, maxHours };
}

function checkAge({ age, ageLimits }: ShiftContext): ShiftFinding | undefined {
  return ageLimits.eligibility === 'permitOnly' ? { kind: 'tooYoung', age } : undefined;
}

function checkNightWork({ worked, age, ageLimits }: ShiftContext): ShiftFinding | undefined {
  const { nightBan: ban, holidayNightBanFrom: holidayBanFrom } = ageLimits;
  const minutes = countWindowMinutes(worked, toDailyWindow(ban));
  return minutes > 0 ? { kind: 'nightWork', age, minutes, ban, holidayBanFrom } : undefined;
}

function checkRestDay({ worked, table }: ShiftContext): ShiftFinding | undefined {
  const restWindow = toWeeklyWindow(getRestWindow(worked.workplace, table));
  const minutes = countWindowMinutes(worked, restWindow);
  if (minutes === 0) {
    return undefined;
  }
  const { adultAge } = table.workLimits;
  return { kind: 'restDay', minutes, adultAge, payPct: 100 + table.restDayPct };
}

function checkDailyHours(context: ShiftContext): ShiftFinding | undefined {
  const { worked, dayShifts, table, ageLimits } = context;
  const isRestEve = isOnRestEve(context);
  const maxHours = isRestEve
    ? Math.min(ageLimits.maxDailyHours, table.workLimits.restEveMaxDailyHours)
    : ageLimits.maxDailyHours;
  const fiveDayWeekMaxHours = isRestEve ? maxHours : ageLimits.fiveDayWeekMaxDailyHours;
  const excess = findHoursExcess(worked, dayShifts, maxHours);
  return excess && { kind: 'dailyHours', isRestEve, fiveDayWeekMaxHours, ...excess };
}

function checkWeeklyHours({ worked, weekShifts, table }: ShiftContext): ShiftFinding | undefined {
  const excess = findHoursExcess(worked, weekShifts, table.workLimits.maxWeeklyHours);
  return excess && { kind: 'weeklyHours', ...excess };
}

/** Judges a job's whole day on its last shift. A gap between two shifts counts as a break. */
function checkBreak(context: ShiftContext): ShiftFinding | undefined {
  const { worked, dayShifts, table } = context;
  const { workLimits } = table;
  const afterHours = workLimits.breakAfterHours;
  const jobShifts = dayShifts.filter(({ workplace }) => workplace.id === worked.workplace.id);
  if (jobShifts.at(-1) !== worked || sumPaidMinutes(jobShifts) < toMinutes(afterHours)) {
    return undefined;
  }
  const workMinutes = sumBy(jobShifts, ({ start, end, shift }) => end - start - shift.breakMin);
  const breakMinutes = worked.end - jobShifts[0].start - workMinutes;
  const requiredMinutes = isOnRestEve(context)
    ? workLimits.restEveBreakMinutes
    : workLimits.breakMinutes;
  return breakMinutes < requiredMinutes
    ? { kind: 'missingBreak', breakMinutes, requiredMinutes, afterHours }
    : undefined;
}

const SHIFT_RULES = [
  checkAge,
  checkNightWork,
  checkRestDay,
  checkDailyHours,
  checkWeeklyHours,
  checkBreak,
];

export function listShiftFindings(context: ShiftContext): ShiftFinding[] {
  return SHIFT_RULES.flatMap((checkRule) => checkRule(context) ?? []);
}
