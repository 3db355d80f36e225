import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { EndpointResponse } from '@/domain/api/endpoint';
import type { syncEndpoint } from '@/domain/api/sync';
import type { RecordKind, SyncedRecord } from '@/domain/records/recordKinds';
import type { Session } from '@/server/auth/sessions';
import type { Executor } from '@/server/db/database';
import { requireAccount } from '@/server/me/requireAccount';
import { users } from '@/server/me/tables';
import { records } from './tables';

type RecordsByKind = { [Kind in RecordKind]: SyncedRecord<Kind>[] };

function groupByKind(
  rows: { kind: RecordKind | null; data: SyncedRecord | null }[],
): RecordsByKind {
  const groups: Record<RecordKind, SyncedRecord[]> = {
    workplaces: [],
    shifts: [],
    leaves: [],
    monthChecks: [],
    settlements: [],
  };
  for (const { kind, data } of rows) {
    if (kind && data) {
      groups[kind].push(data);
    }
  }
  // Each row was validated with the schema of its `kind` when it was written.
  return groups as RecordsByKind;
}

export async function readChanges(
  db: Executor,
  { userId, rev, epoch }: Session,
  since: number,
): Promise<Omit<EndpointResponse<typeof syncEndpoint>, 'serverTime'>> {
  if (since >= rev) {
    return { rev, epoch, ...groupByKind([]) };
  }
  // One statement, so the revision and the rows come from the same snapshot.
  const rows = await db
    .select({ rev: users.rev, kind: records.kind, data: records.data })
    .from(users)
    .leftJoin(records, and(eq(records.userId, users.id), gt(records.rev, since)))
    .where(eq(users.id, userId));
  return { rev: requireAccount(rows[0]).rev, epoch, ...groupByKind(rows) };
}

/** Reads one workplace and its live child records. Tombstones have no `workplaceId`. */
export async function readJobRecords(
  db: Executor,
  userId: string,
  workplaceId: string,
): Promise<RecordsByKind> {
  const isWorkplace = and(eq(records.kind, 'workplaces'), eq(records.id, workplaceId));
  const isChild = eq(sql`${records.data} ->> 'workplaceId'`, workplaceId);
  const rows = await db
    .select({ kind: records.kind, data: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), or(isWorkplace, isChild)));
  return groupByKind(rows);
}
