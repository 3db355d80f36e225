import type { User } from '@/domain/records/user';
import { readStoredAds } from '../caches/storedCaches';
import type { Credentials } from '../persistence/createTokenStore';
import { getUserKeys } from '../persistence/storageKeys';
import { EMPTY_RECORDS, storedRecordsSchema } from '../records/storedRecords';
import { DEFAULT_USER_SETTINGS, userSettingsSchema } from '../settings/userSettings';
import { createSyncSchedule } from '../sync/syncSchedule';
import type { AppThunk, StoreContext } from '../types';
import { sessionStarted } from './sessionActions';

type SessionPayload = Parameters<typeof sessionStarted>[0];

/** Rejects when a value is unreadable. No session opens then, so nothing can overwrite it. */
export async function readUserData(context: StoreContext, user: User): Promise<SessionPayload> {
  const keys = getUserKeys(user.id);
  const [records, settings, ads] = await Promise.all([
    context.persistence.readValue(keys.records, storedRecordsSchema),
    context.persistence.readValue(keys.settings, userSettingsSchema),
    readStoredAds(context, user.id),
  ]);
  return {
    user,
    records: records ?? EMPTY_RECORDS,
    settings: settings ?? DEFAULT_USER_SETTINGS,
    ads,
  };
}

/** The caller holds the storage mutex. */
export function openSession(credentials: Credentials, userData: SessionPayload): AppThunk<void> {
  return (dispatch, _getState, context) => {
    context.session = {
      ...credentials,
      syncSchedule: createSyncSchedule(context.clock),
      cacheRefreshLogs: {},
    };
    dispatch(sessionStarted(userData));
  };
}
