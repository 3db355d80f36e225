import { z } from 'zod';
import { LIMITS } from '../limits';
import { describeRule } from './validation';

export const LANGUAGES = ['he', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const JOB_TYPES = [
  'food',
  'retail',
  'childcare',
  'tutoring',
  'delivery',
  'events',
  'camp',
  'animals',
  'office',
  'other',
] as const;
export const jobTypeSchema = z.enum(JOB_TYPES);
export type JobType = z.infer<typeof jobTypeSchema>;

/** Lower case, as PostgreSQL returns it, so that ids compare equally on both sides. */
export const idSchema = z.uuid().toLowerCase();

export const dateSchema = z.iso
  .date({ abort: true })
  .refine((date) => date >= '1990' && date < '2100', describeRule('dateOutOfRange'));
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);
export const timeSchema = z.iso.time({ precision: -1, abort: true });

/** Normalised to UTC with milliseconds, so that string order is chronological order. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString());

/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0-\x08\x0B-\x1F\x7F\uD800-\uDFFF]/gu;

/** Trimmed plain text, without the characters that PostgreSQL rejects. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .max(maxLength);
}

/** A number from 0 to `max` with at most two decimals. */
export function createDecimalSchema(max: number): z.ZodNumber {
  return z
    .number()
    .min(0)
    .max(max)
    .refine((value) => Math.round(value * 100) / 100 === value, describeRule('twoDecimals'));
}

export const hourlyWageSchema = createDecimalSchema(LIMITS.hourlyWage);
export const travelPerDaySchema = createDecimalSchema(LIMITS.travelPerDay);
export const nameSchema = createTextSchema(LIMITS.nameLength);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** From `eveFrom` on the day before `weekday` (0 is Sunday) to `until` on `weekday`. */
export const restWindowSchema = z.object({
  weekday: z.int().min(0).max(6),
  eveFrom: timeSchema,
  until: timeSchema,
});
export type RestWindow = z.infer<typeof restWindowSchema>;

/** Optimistic lock for staff-edited rows: an update must send the version that it read. */
export const versionSchema = z.int32().min(1);
