import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { createDecimalSchema, idSchema, monthSchema } from './fields';
import { liveMetadataShape } from './syncMetadata';

export const paidAmountSchema = createDecimalSchema(LIMITS.monthlyPay);

export const monthCheckContentSchema = z.object({
  workplaceId: idSchema,
  month: monthSchema,
  /** The gross on the real payslip. Null means not entered, which differs from 0. */
  actualPaid: paidAmountSchema.nullable().default(null),
  /** The estimate when the check was saved. Differences always use the current estimate. */
  computedGross: z.number().min(0),
  /** The user's statement that nothing is owed for `month`. */
  paidInFull: z.boolean().default(false),
});
export type MonthCheckContent = z.infer<typeof monthCheckContentSchema>;

export const monthCheckSchema = monthCheckContentSchema.extend(liveMetadataShape);
export type MonthCheck = z.infer<typeof monthCheckSchema>;

/** Deterministic, so two phones that check the same month write one record. */
export function getMonthCheckId(workplaceId: string, month: string): string {
  return createNameBasedUuid(`month-check:${month}`, workplaceId);
}
