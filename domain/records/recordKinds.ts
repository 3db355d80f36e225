import { z } from 'zod';
import { leaveSchema } from './leave';
import { monthCheckSchema } from './monthCheck';
import { settlementSchema } from './settlement';
import { shiftSchema } from './shift';
import { tombstoneSchema } from './syncMetadata';
import { workplaceSchema } from './workplace';

/** The synced kinds, in the order they are sent: a workplace precedes its child records. */
export const RECORD_KINDS = [
  'workplaces',
  'shifts',
  'leaves',
  'monthChecks',
  'settlements',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const syncedRecordSchemas = {
  workplaces: workplaceSchema,
  shifts: z.union([shiftSchema, tombstoneSchema]),
  leaves: z.union([leaveSchema, tombstoneSchema]),
  monthChecks: z.union([monthCheckSchema, tombstoneSchema]),
  settlements: z.union([settlementSchema, tombstoneSchema]),
} satisfies Record<RecordKind, z.ZodType>;

/** A live record of `Kind` or its tombstone. */
export type SyncedRecord<Kind extends RecordKind = RecordKind> = z.infer<
  (typeof syncedRecordSchemas)[Kind]
>;

/** Undefined for a workplace and for a tombstone. */
export function getParentId(record: SyncedRecord): string | undefined {
  return 'workplaceId' in record ? record.workplaceId : undefined;
}
