import { z } from 'zod';
import { REFUSAL_REASONS, type RefusalReason } from '@/domain/api/sync';
import {
  getParentId,
  RECORD_KINDS,
  type RecordKind,
  type SyncedRecord,
} from '@/domain/records/recordKinds';

type RecordRows = { [Kind in RecordKind]: SyncedRecord<Kind>[] };

/** A record with its kind, as a discriminated union. */
export type TaggedRecord = {
  [Kind in RecordKind]: { kind: Kind; record: SyncedRecord<Kind> };
}[RecordKind];

/** `startedAt` and `breakStartedAt` are milliseconds since the Unix epoch. */
export const runningClockSchema = z.object({
  startedAt: z.number(),
  breakStartedAt: z.number().nullable(),
  /** The total length of the finished breaks. */
  breakMs: z.number(),
});
export type RunningClock = z.infer<typeof runningClockSchema>;

/** One user's records and sync state. They are one stored value, so each write is atomic. */
export interface StoredRecords {
  /** Includes tombstones, which a restored database needs back. */
  rows: RecordRows;
  /** The rows that the server has not acknowledged, by id. */
  queue: Partial<Record<string, 'waiting' | RefusalReason>>;
  /** The revision and epoch of the last read. `epoch` is null before the first. */
  rev: number;
  epoch: string | null;
  /** The server's clock minus the phone's, at the last sync. */
  serverOffsetMs: number;
  /** The user's edits that lost to newer ones, until dismissed. */
  lostEdits: TaggedRecord[];
  /** By workplace id. Never sent to the server. */
  runningClocks: Partial<Record<string, RunningClock>>;
}

/** Rows were validated when written. Validating their content again would slow the launch. */
function createRowsSchema<Row>(): z.ZodType<Row[]> {
  return z.custom<Row[]>(
    (rows) => Array.isArray(rows) && rows.every((row) => typeof row?.id === 'string'),
  );
}

export const storedRecordsSchema = z.object({
  rows: z.object({
    workplaces: createRowsSchema<SyncedRecord<'workplaces'>>(),
    shifts: createRowsSchema<SyncedRecord<'shifts'>>(),
    leaves: createRowsSchema<SyncedRecord<'leaves'>>(),
    monthChecks: createRowsSchema<SyncedRecord<'monthChecks'>>(),
    settlements: createRowsSchema<SyncedRecord<'settlements'>>(),
  }),
  queue: z.record(z.string(), z.enum(['waiting', ...REFUSAL_REASONS])),
  rev: z.int(),
  epoch: z.string().nullable(),
  serverOffsetMs: z.number(),
  lostEdits: z.array(z.custom<TaggedRecord>()),
  runningClocks: z.record(z.string(), runningClockSchema),
}) satisfies z.ZodType<StoredRecords>;

export const EMPTY_RECORDS: StoredRecords = {
  rows: { workplaces: [], shifts: [], leaves: [], monthChecks: [], settlements: [] },
  queue: {},
  rev: 0,
  epoch: null,
  serverOffsetMs: 0,
  lostEdits: [],
  runningClocks: {},
};

export function getRows(records: StoredRecords, kind: RecordKind): SyncedRecord[] {
  return records.rows[kind];
}

export function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Inserts `changedRows`, or replaces the rows that have their ids. */
export function upsertRows(
  records: StoredRecords,
  kind: RecordKind,
  changedRows: SyncedRecord[],
): StoredRecords {
  if (changedRows.length === 0) {
    return records;
  }
  const unmatched = indexById(changedRows);
  const rows = getRows(records, kind).map((row) => {
    const changedRow = unmatched.get(row.id);
    unmatched.delete(row.id);
    return changedRow ?? row;
  });
  return { ...records, rows: { ...records.rows, [kind]: [...rows, ...unmatched.values()] } };
}

/** Upserts `changedRows` and queues them for the server. */
export function enqueueRows(
  records: StoredRecords,
  kind: RecordKind,
  changedRows: SyncedRecord[],
): StoredRecords {
  if (changedRows.length === 0) {
    return records;
  }
  const queue = { ...records.queue };
  for (const { id } of changedRows) {
    queue[id] = 'waiting';
  }
  return upsertRows({ ...records, queue }, kind, changedRows);
}

/**
 * What must outlast a sign-out, or null when nothing must. The job of an unsent record stays with
 * it, since a database restored without that job could otherwise never accept the record.
 */
export function dropAcknowledgedRecords(records: StoredRecords): StoredRecords | null {
  const queuedRows = RECORD_KINDS.flatMap((kind) => getRows(records, kind)).filter(
    (row) => records.queue[row.id],
  );
  const keptIds = new Set([
    ...queuedRows.flatMap((row) => [row.id, getParentId(row)]),
    ...Object.keys(records.runningClocks),
  ]);
  if (keptIds.size === 0 && records.lostEdits.length === 0) {
    return null;
  }

  let unsent: StoredRecords = { ...records, rows: EMPTY_RECORDS.rows, rev: 0, epoch: null };
  for (const kind of RECORD_KINDS) {
    const keptRows = getRows(records, kind).filter((row) => keptIds.has(row.id));
    unsent = upsertRows(unsent, kind, keptRows);
  }
  return unsent;
}
