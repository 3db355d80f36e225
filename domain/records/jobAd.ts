import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  coordinatesSchema,
  createTextSchema,
  dateSchema,
  hourlyWageSchema,
  idSchema,
  jobTypeSchema,
  nameSchema,
  timeSchema,
  timestampSchema,
  travelPerDaySchema,
  versionSchema,
} from './fields';
import { describeRule } from './validation';

export const AD_TAGS = [
  'mornings',
  'afternoons',
  'evenings',
  'weekends',
  'schoolHolidays',
  'flexible',
  'noExperience',
  'tips',
] as const;
export type AdTag = (typeof AD_TAGS)[number];

export const AD_STATUSES = ['draft', 'published', 'closed'] as const;
export type AdStatus = (typeof AD_STATUSES)[number];

export const jobAdContentSchema = z.object({
  title: createTextSchema(LIMITS.titleLength).min(1),
  employer: nameSchema.min(1),
  type: jobTypeSchema,
  description: createTextSchema(LIMITS.descriptionLength),
  hourlyWage: hourlyWageSchema.positive(),
  ...coordinatesSchema.shape,
  city: nameSchema.min(1),
  /** Accepted as typed. The server stores and returns it in E.164 format. */
  contactPhone: createTextSchema(30).min(1),
  status: z.enum(AD_STATUSES).default('draft'),
  address: createTextSchema(LIMITS.titleLength).default(''),
  /** The usual shift. Null when the hours are flexible. */
  hours: z
    .object({ start: timeSchema, end: timeSchema })
    .refine((hours) => hours.start !== hours.end, describeRule('endEqualsStart', 'end'))
    .nullable()
    .default(null),
  tags: z.array(z.enum(AD_TAGS)).max(AD_TAGS.length).default([]),
  travelPerDay: travelPerDaySchema.default(0),
  minAge: z.int().min(LIMITS.minUserAge).max(LIMITS.maxUserAge).nullable().default(null),
  /** The last date, in Israel, on which teens see the ad. */
  expiresOn: dateSchema.nullable().default(null),
});
export type JobAdContent = z.infer<typeof jobAdContentSchema>;

export const jobAdSchema = jobAdContentSchema.extend({
  id: idSchema,
  publishedAt: timestampSchema.nullable(),
  version: versionSchema,
});
export type JobAd = z.infer<typeof jobAdSchema>;
