import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createDecimalSchema,
  createTextSchema,
  dateSchema,
  hourlyWageSchema,
  idSchema,
  restWindowSchema,
  timeSchema,
  travelPerDaySchema,
  versionSchema,
} from './fields';
import { describeRule, isAscending } from './validation';

const MAX_ROWS = 20;
const ageSchema = z.int().min(0).max(30);
const dailyHoursSchema = createDecimalSchema(24).positive();
const weeklyHoursSchema = createDecimalSchema(168).positive();
const percentSchema = z.int().min(0).max(500);
const dayCountSchema = createDecimalSchema(366);
const monthCountSchema = z.int().min(0).max(600);
const breakMinutesSchema = z.int().min(0).max(240);
const timeWindowSchema = z.object({ from: timeSchema, until: timeSchema });
export type TimeWindow = z.infer<typeof timeWindowSchema>;

function createRowsSchema<Row extends z.ZodType>(row: Row): z.ZodArray<Row> {
  return z.array(row).min(1).max(MAX_ROWS);
}

function hasAscendingAges(rows: { age: number }[]): boolean {
  return isAscending(rows.map((row) => row.age));
}

export const WORK_ELIGIBILITIES = [
  'permitOnly',
  'schoolHolidaysOnly',
  'outsideSchoolHours',
] as const;

const ageLimitsSchema = z.object({
  age: ageSchema,
  eligibility: z.enum(WORK_ELIGIBILITIES),
  nightBan: timeWindowSchema,
  /** Replaces `nightBan.from` in school holidays. */
  holidayNightBanFrom: timeSchema,
  maxDailyHours: dailyHoursSchema,
  fiveDayWeekMaxDailyHours: dailyHoursSchema,
});
export type AgeLimits = z.infer<typeof ageLimitsSchema>;

/** Youth Work Law limits. None applies from `adultAge`. */
const workLimitsSchema = z.object({
  adultAge: ageSchema,
  byAge: createRowsSchema(ageLimitsSchema).refine(hasAscendingAges, describeRule('notAscending')),
  maxWeeklyHours: weeklyHoursSchema,
  restEveMaxDailyHours: dailyHoursSchema,
  breakAfterHours: dailyHoursSchema,
  breakMinutes: breakMinutesSchema,
  restEveBreakMinutes: breakMinutesSchema,
});

export const rateTableSchema = z
  .object({
    validFrom: dateSchema,
    youthMinWageByAge: createRowsSchema(
      z.object({ age: ageSchema, hourly: hourlyWageSchema.positive() }),
    ).refine(hasAscendingAges, describeRule('notAscending')),
    dailyHoursBase: dailyHoursSchema,
    /** `pct` is the whole pay for the tier's minutes, such as 125. */
    overtimeTiers: createRowsSchema(
      z.object({ afterHours: dailyHoursSchema, pct: percentSchema.min(100) }),
    ).refine(
      (tiers) => isAscending(tiers.map((tier) => tier.afterHours)),
      describeRule('notAscending'),
    ),
    /** `restDayPct` and `nightPct` are extras on the rate, such as 50. */
    restDayPct: percentSchema,
    restWindow: restWindowSchema,
    nightPct: percentSchema,
    nightWindow: timeWindowSchema,
    travelCapPerDay: travelPerDaySchema,
    vacationDaysBySeniorityYear: createRowsSchema(dayCountSchema),
    dayValueBasis: z.enum(['calendarDays', 'workedDays']),
    sickDaysPerMonth: createDecimalSchema(31),
    sickPayPctByDay: createRowsSchema(percentSchema.max(100)),
    severanceMinMonths: monthCountSchema,
    /** A dismissal from this seniority up to `severanceMinMonths` is presumed to be evasion. */
    nearSeveranceMonths: monthCountSchema,
    noticeDaysRule: createTextSchema(LIMITS.descriptionLength),
    noticeSteps: createRowsSchema(
      z.object({
        fromMonths: monthCountSchema,
        days: z.int().min(0).max(366),
        plusOneEveryMonths: monthCountSchema.min(1).nullish(),
      }),
    ).refine(
      (steps) => isAscending(steps.map((step) => step.fromMonths)),
      describeRule('notAscending'),
    ),
    workLimits: workLimitsSchema,
    convalescence: z.object({
      minMonths: monthCountSchema,
      dayRate: createDecimalSchema(10_000),
      daysBySeniorityYear: createRowsSchema(dayCountSchema),
      fullTimeWeeklyHours: weeklyHoursSchema,
    }),
    /** A job shorter than `underDays` may pay `vacationPct` of wages instead of vacation days. */
    shortJob: z.object({ underDays: z.int().min(0).max(366), vacationPct: percentSchema }),
    source: createTextSchema(LIMITS.noteLength).min(1),
    /** When staff checked the table against its source. Null until they do. */
    confirmedOn: dateSchema.nullable(),
  })
  .refine(
    (table) => table.overtimeTiers[0]?.afterHours === table.dailyHoursBase,
    describeRule('firstTierMismatch', 'overtimeTiers', 0, 'afterHours'),
  );
export type RateTable = z.infer<typeof rateTableSchema>;

export const storedRateTableSchema = rateTableSchema.safeExtend({
  id: idSchema,
  version: versionSchema,
});
export type StoredRateTable = z.infer<typeof storedRateTableSchema>;
