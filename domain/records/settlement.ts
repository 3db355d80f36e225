import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, monthSchema, nameSchema, timestampSchema } from './fields';
import { liveMetadataShape } from './syncMetadata';

export const END_REASONS = ['fired', 'resigned'] as const;

const MAX_LIST_LENGTH = 10;
const MAX_MONTHS = LIMITS.liveRecordsPerUser.monthChecks;
const quantity = z.number().min(0);

/** `value` derives from the window's `pay` ÷ `days`. With no shifts it is 0 and has no window. */
const averageSchema = z.object({
  value: quantity,
  window: z.object({ from: dateSchema, to: dateSchema, pay: quantity, days: quantity }).nullable(),
});
export type Average = z.infer<typeof averageSchema>;

const travelPartSchema = z.object({ days: quantity, perDay: quantity });
export type TravelPart = z.infer<typeof travelPartSchema>;

/** The inputs of a line, from which screens and exports print its working. */
const workingSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('unpaidWages'),
    months: z.array(z.object({ month: monthSchema, amount: quantity })).max(MAX_MONTHS),
  }),
  z.object({
    kind: z.literal('shortfall'),
    months: z
      .array(z.object({ month: monthSchema, gross: quantity, paid: quantity }))
      .max(MAX_MONTHS),
  }),
  z.object({ kind: z.literal('vacation'), days: quantity, dayValue: averageSchema }),
  z.object({ kind: z.literal('notice'), days: quantity, dayValue: averageSchema }),
  z.object({ kind: z.literal('severance'), months: quantity, monthlyPay: averageSchema }),
  z.object({
    kind: z.literal('travel'),
    parts: z.array(travelPartSchema).max(LIMITS.termChanges + 1),
  }),
]);
export type SettlementWorking = z.infer<typeof workingSchema>;

/** The engine sets `label` to the working's `kind`, which the app translates. */
const lineSchema = z.object({
  label: nameSchema,
  amount: z.number(),
  working: workingSchema.optional(),
});
export type SettlementLine = z.infer<typeof lineSchema>;

/** Why a right has no line, or a caveat about the figures. */
const noteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum([
      'noticeReceived',
      'noticeNeedsDismissal',
      'severanceNeedsDismissal',
      'fewShifts',
    ]),
  }),
  z.object({ kind: z.enum(['resignedWithoutNotice', 'sickDaysNotPaidOut']), days: quantity }),
  z.object({ kind: z.literal('severanceTooEarly'), minMonths: quantity, months: quantity }),
  z.object({ kind: z.literal('overlap'), shiftCount: quantity }),
]);
export type SettlementNote = z.infer<typeof noteSchema>;

/** A right that depends on facts outside the log. It is never part of `total`. */
const possibleClaimSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('convalescence'),
    amount: quantity,
    days: quantity,
    dayRate: quantity,
    weeklyHours: quantity,
    fullTimeWeeklyHours: quantity,
  }),
  z.object({ kind: z.enum(['severanceOnResigning', 'nearSeverance']), amount: quantity }),
  z.object({
    kind: z.literal('shortJob'),
    amount: quantity,
    wages: quantity,
    pct: quantity,
    underDays: quantity,
  }),
]);
export type PossibleClaim = z.infer<typeof possibleClaimSchema>;

export const settlementAnswersSchema = z.object({
  endDate: dateSchema,
  reason: z.enum(END_REASONS),
  /** By the employer for a dismissal, and by the user for a resignation. */
  noticeGiven: z.boolean(),
});
export type SettlementAnswers = z.infer<typeof settlementAnswersSchema>;

const settlementStatementSchema = settlementAnswersSchema.extend({
  lines: z.array(lineSchema).max(MAX_LIST_LENGTH),
  total: z.number(),
  monthsWorked: quantity.default(0),
  minutesWorked: quantity.default(0),
  notes: z.array(noteSchema).max(MAX_LIST_LENGTH).default([]),
  possibleClaims: z.array(possibleClaimSchema).max(MAX_LIST_LENGTH).default([]),
});
/** What the engine computes and a saved settlement keeps. */
export type SettlementStatement = z.infer<typeof settlementStatementSchema>;

export const settlementContentSchema = settlementStatementSchema.extend({
  workplaceId: idSchema,
  createdAt: timestampSchema,
});

export const settlementSchema = settlementContentSchema.extend(liveMetadataShape);
export type Settlement = z.infer<typeof settlementSchema>;

/** Deterministic, so two phones that end the same job write one record. */
export function getSettlementId(workplaceId: string): string {
  return createNameBasedUuid('settlement', workplaceId);
}
