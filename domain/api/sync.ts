import { z } from 'zod';
import { LIMITS } from '../limits';
import { timestampSchema } from '../records/fields';
import { type RecordKind, syncedRecordSchemas } from '../records/recordKinds';
import type { Endpoint } from './endpoint';

export const REFUSAL_REASONS = ['invalid', 'parent_missing', 'clock_ahead', 'quota'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export interface WriteResult<Row> {
  id: string;
  refused?: RefusalReason;
  /** The stored row after the write: the item itself, or the newer row that it lost to. */
  row?: Row;
}

/** Items are validated one at a time, so that an invalid item does not fail its batch. */
const writeBodySchema = z.object({ items: z.array(z.unknown()).max(LIMITS.itemsPerWrite) });

export interface WriteEndpoint<Row> extends Pick<Endpoint, 'method' | 'url' | 'summary'> {
  body: typeof writeBodySchema;
  response: z.ZodType<{ serverTime: string; results: WriteResult<Row>[] }>;
}

function defineWriteEndpoint<Row>(url: string, rowSchema: z.ZodType<Row>): WriteEndpoint<Row> {
  return {
    method: 'PUT',
    url,
    summary: 'Write records, last write wins. Each item has the shape of `row`',
    body: writeBodySchema,
    response: z.object({
      serverTime: timestampSchema,
      results: z.array(
        z.object({
          id: z.string(),
          refused: z.enum(REFUSAL_REASONS).optional(),
          row: rowSchema.optional(),
        }),
      ),
    }),
  };
}

export const writeEndpoints = {
  workplaces: defineWriteEndpoint('/workplaces', syncedRecordSchemas.workplaces),
  shifts: defineWriteEndpoint('/shifts', syncedRecordSchemas.shifts),
  leaves: defineWriteEndpoint('/leaves', syncedRecordSchemas.leaves),
  monthChecks: defineWriteEndpoint('/month-checks', syncedRecordSchemas.monthChecks),
  settlements: defineWriteEndpoint('/settlements', syncedRecordSchemas.settlements),
} satisfies Record<RecordKind, Endpoint>;

export const syncEndpoint = {
  method: 'GET',
  url: '/sync',
  summary: 'Read the records written after revision `since`, from one snapshot',
  query: z.object({ since: z.coerce.number<number>().int().min(0).default(0) }),
  response: z.object({
    serverTime: timestampSchema,
    rev: z.int(),
    /** Changes when the database is restored. Phones then resend everything and read from 0. */
    epoch: z.string(),
    workplaces: z.array(syncedRecordSchemas.workplaces),
    shifts: z.array(syncedRecordSchemas.shifts),
    leaves: z.array(syncedRecordSchemas.leaves),
    monthChecks: z.array(syncedRecordSchemas.monthChecks),
    settlements: z.array(syncedRecordSchemas.settlements),
  }),
} satisfies Endpoint;
