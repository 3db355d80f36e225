import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { dateSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { liveMetadataShape } from './syncMetadata';

export const END_REASONS = ['fired', 'resigned'] as const;

export const settlementContentSchema = z.object({
  workplaceId: idSchema,
  endDate: dateSchema,
  reason: z.enum(END_REASONS),
  noticeGiven: z.boolean(),
  lines: z.array(z.object({ label: nameSchema, amount: z.number() })).max(10),
  total: z.number(),
  createdAt: timestampSchema,
});
export type SettlementContent = z.infer<typeof settlementContentSchema>;

export const settlementSchema = settlementContentSchema.extend(liveMetadataShape);
export type Settlement = z.infer<typeof settlementSchema>;

/** Deterministic, so two phones that end the same job write one record. */
export function getSettlementId(workplaceId: string): string {
  return createNameBasedUuid('settlement', workplaceId);
}
