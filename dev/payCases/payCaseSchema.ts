import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import { dateSchema, monthSchema } from '@/domain/records/fields';
import { leaveContentSchema } from '@/domain/records/leave';
import { paidAmountSchema } from '@/domain/records/monthCheck';
import { rateTableSchema } from '@/domain/records/rateTable';
import { settlementAnswersSchema } from '@/domain/records/settlement';
import { shiftContentSchema } from '@/domain/records/shift';
import { workplaceContentSchema } from '@/domain/records/workplace';

// Shifts and leaves go through the app's own schemas, which require a workplace id.
const shiftSchema = z
  .array(z.unknown())
  .max(5)
  .transform(([date, start, end, breakMin, clockChangeMin]): unknown => ({
    workplaceId: NIL_UUID,
    date,
    start,
    end,
    breakMin,
    clockChangeMin,
  }))
  .pipe(shiftContentSchema);

const leaveSchema = z
  .looseObject({})
  .transform((leave): unknown => ({ ...leave, workplaceId: NIL_UUID }))
  .pipe(leaveContentSchema);

export const payCaseSchema = z.object({
  today: dateSchema,
  birthDate: dateSchema,
  workplace: workplaceContentSchema.omit({ adId: true, employer: true, type: true, status: true }),
  shifts: z.array(shiftSchema),
  leaves: z.array(leaveSchema).default([]),
  actualPaid: z.record(monthSchema, paidAmountSchema.nullable()).default({}),
  paidInFull: z.array(monthSchema).default([]),
  rates: z.strictObject(rateTableSchema.shape).partial().default({}),
  payslip: monthSchema.optional(),
  settlement: settlementAnswersSchema.optional(),
});
export type PayCase = z.infer<typeof payCaseSchema>;
