import { z } from 'zod';
import { syncEndpoint } from '@/domain/api/sync';
import type { User } from '@/domain/records/user';
import { getRecordsOwnerKey, getUserKeys } from '../persistence/storageKeys';
import { selectStoredRecords } from '../records/recordsSlice';
import { storedRecordsSchema } from '../records/storedRecords';
import type { AppThunk, StoreContext } from '../types';
import { selectUser } from './sessionSlice';

// Restoring the database loses the accounts created after its backup. Signing in again gives such
// a user a new id, while the phone holds their records under the old one.

const recordsOwnerSchema = z.object({
  userId: z.string(),
  createdAt: z.string(),
  epoch: z.string(),
});

/** Call it when a session ends and leaves records on the phone. */
export function storeRecordsOwner(): AppThunk {
  return async (_dispatch, getState, { persistence }) => {
    const user = selectUser(getState());
    const { epoch } = selectStoredRecords(getState());
    if (user && epoch) {
      await persistence.writeValue(getRecordsOwnerKey(user.contact), {
        userId: user.id,
        createdAt: user.createdAt,
        epoch,
      });
    }
  };
}

/**
 * Moves the records left under `user`'s verified contact to `user`'s id. It does so only for a newer
 * account and a changed epoch, so the next owner of a phone number inherits nothing.
 */
export async function recoverLostAccount(
  { persistence, api }: StoreContext,
  user: User,
  token: string,
): Promise<void> {
  const ownerKey = getRecordsOwnerKey(user.contact);
  const owner = await persistence.readValue(ownerKey, recordsOwnerSchema);
  if (!owner) {
    return;
  }

  if (owner.userId !== user.id && user.createdAt > owner.createdAt) {
    const lostKeys = getUserKeys(owner.userId);
    const records = await persistence.readValue(lostKeys.records, storedRecordsSchema);
    const { epoch } = await api.sendRequest(syncEndpoint, { query: { since: 0 } }, token);
    const recordsKey = getUserKeys(user.id).records;
    const hasOwnRecords = (await persistence.readValue(recordsKey, storedRecordsSchema)) !== null;
    if (records && !hasOwnRecords && owner.epoch !== epoch) {
      await persistence.writeValue(recordsKey, records);
      await persistence.removeValues(Object.values(lostKeys));
    }
  }
  await persistence.removeValues([ownerKey]);
}
