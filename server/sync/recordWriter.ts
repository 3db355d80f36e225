import { validate as isUuid } from 'uuid';
import type { WriteResult } from '@/domain/api/sync';
import { getParentId, type RecordKind, type SyncedRecord } from '@/domain/records/recordKinds';
import { type Database, runTransaction } from '@/server/db/database';
import { lockUser } from '@/server/me/accounts';
import { mergeItems, parseItem, type WriteItem } from './mergeItems';
import { prepareWriteQueries, type WriteQueries } from './writeQueries';

type WriteResults = WriteResult<SyncedRecord>[];
type RecordWriter = (userId: string, kind: RecordKind, items: unknown[]) => Promise<WriteResults>;

function listReferencedIds(items: WriteItem[]): string[] {
  const itemIds = items.map((item) => item.id).filter(isUuid);
  const parentIds = items.flatMap(({ record }) => (record && getParentId(record)) ?? []);
  return [...new Set([...itemIds, ...parentIds])];
}

/** Returns null if another write by the same user committed between the read and the commit. */
async function attemptWrite(
  queries: WriteQueries,
  userId: string,
  kind: RecordKind,
  items: WriteItem[],
): Promise<WriteResults | null> {
  const state = await queries.readState(userId, kind, listReferencedIds(items));
  const { results, changedRecords, usage } = mergeItems(kind, items, state, Date.now());
  if (changedRecords.length === 0) {
    return results;
  }
  const isCommitted = await queries.commitChanges({
    userId,
    kind,
    expectedRev: state.rev,
    changedRecords,
    usage,
  });
  return isCommitted ? results : null;
}

/**
 * A user's phones rarely write at the same moment, so a write first runs optimistically, in two
 * round trips. After a conflict it runs once more while holding the user's row lock.
 */
export function createRecordWriter(db: Database): RecordWriter {
  const poolQueries = prepareWriteQueries(db);

  function writeWithLock(
    userId: string,
    kind: RecordKind,
    items: WriteItem[],
  ): Promise<WriteResults> {
    return runTransaction(db, async (transaction) => {
      await lockUser(transaction, userId);
      const results = await attemptWrite(prepareWriteQueries(transaction), userId, kind, items);
      if (!results) {
        throw new Error('users.rev changed while its row was locked');
      }
      return results;
    });
  }

  return async (userId, kind, rawItems) => {
    const items = rawItems.map((item) => parseItem(kind, item));
    const results = await attemptWrite(poolQueries, userId, kind, items);
    return results ?? writeWithLock(userId, kind, items);
  };
}
