import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createDecimalSchema,
  dateSchema,
  hourlyWageSchema,
  idSchema,
  jobTypeSchema,
  nameSchema,
  restWindowSchema,
  travelPerDaySchema,
} from './fields';
import { syncMetadataSchema } from './syncMetadata';

const termChangeSchema = z.object({
  from: dateSchema,
  hourlyWage: hourlyWageSchema,
  travelPerDay: travelPerDaySchema,
});
export type TermChange = z.infer<typeof termChangeSchema>;

export const workplaceContentSchema = z.object({
  adId: idSchema.nullish(),
  employer: nameSchema.min(1),
  type: jobTypeSchema,
  startDate: dateSchema,
  /** Readers derive `endDate` and the `ended` status from the job's settlement. */
  endDate: dateSchema.nullish(),
  status: z.enum(['applied', 'active', 'ended']),
  hourlyWage: hourlyWageSchema,
  travelPerDay: travelPerDaySchema,
  termChanges: z.array(termChangeSchema).max(LIMITS.termChanges).default([]),
  /** Overrides the rate table's rest window. */
  restWindow: restWindowSchema.nullish(),
  /** Vacation days taken before the first logged shift. */
  vacationTakenBefore: createDecimalSchema(LIMITS.leaveDays).default(0),
});
export type WorkplaceContent = z.infer<typeof workplaceContentSchema>;

/** A deleted workplace keeps its content, so it can reappear when another phone's shift arrives. */
export const workplaceSchema = workplaceContentSchema.extend(syncMetadataSchema.shape);
export type Workplace = z.infer<typeof workplaceSchema>;
