import { and, eq, sql } from 'drizzle-orm';
import type { RecordKind, SyncedRecord } from '@/domain/records/recordKinds';
import type { Executor } from '@/server/db/database';
import { requireAccount } from '@/server/me/requireAccount';
import { users } from '@/server/me/tables';
import type { StoredState } from './mergeItems';
import type { RecordUsage } from './recordUsage';
import { records } from './tables';

interface RecordChanges {
  userId: string;
  kind: RecordKind;
  /** The revision that the changes were computed from. */
  expectedRev: number;
  changedRecords: SyncedRecord[];
  usage: RecordUsage;
}

export interface WriteQueries {
  /** Reads the user's revision, usage and the rows with `ids` from one snapshot. */
  readState(
    userId: string,
    kind: RecordKind,
    ids: string[],
  ): Promise<StoredState & { rev: number }>;
  /** Returns false, and writes nothing, if the user's revision is no longer `expectedRev`. */
  commitChanges(changes: RecordChanges): Promise<boolean>;
}

export function prepareWriteQueries(db: Executor): WriteQueries {
  const isCaller = eq(users.id, sql.placeholder('userId'));

  const selectState = db
    .select({ rev: users.rev, usage: users.recordUsage, kind: records.kind, record: records.data })
    .from(users)
    .leftJoin(
      records,
      and(eq(records.userId, users.id), sql`${records.id} = any(${sql.placeholder('ids')})`),
    )
    .where(isCaller)
    .prepare('select_write_state');

  // The revision is raised first. Its row lock keeps a user's revisions in commit order.
  const revision = db.$with('revision').as(
    db
      .update(users)
      .set({ rev: sql`${users.rev} + 1`, recordUsage: sql`${sql.placeholder('usageJson')}` })
      .where(and(isCaller, eq(users.rev, sql.placeholder('expectedRev'))))
      .returning({ id: users.id, rev: users.rev }),
  );
  const upsertRecords = db
    .with(revision)
    .insert(records)
    .select(
      sql`select revision.id, (item ->> 'id')::uuid, ${sql.placeholder('kind')}, revision.rev, item
          from revision, jsonb_array_elements(${sql.placeholder('recordsJson')}) as item`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.id, records.kind],
      set: { rev: sql`excluded.rev`, data: sql`excluded.data` },
    })
    .prepare('upsert_records');

  return {
    async readState(userId, kind, ids) {
      const rows = await selectState.execute({ userId, ids });
      const { rev, usage } = requireAccount(rows[0]);
      const listRecords = (listedKind: RecordKind): SyncedRecord[] =>
        rows.flatMap((row) => (row.kind === listedKind && row.record ? [row.record] : []));
      return {
        rev,
        usage,
        recordsById: new Map(listRecords(kind).map((record) => [record.id, record])),
        workplaceIds: new Set(listRecords('workplaces').map((workplace) => workplace.id)),
      };
    },

    async commitChanges({ userId, kind, expectedRev, changedRecords, usage }) {
      const { rowCount } = await upsertRecords.execute({
        userId,
        kind,
        expectedRev,
        recordsJson: JSON.stringify(changedRecords),
        usageJson: JSON.stringify(usage),
      });
      return rowCount === changedRecords.length;
    },
  };
}
