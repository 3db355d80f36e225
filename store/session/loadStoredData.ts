import { userSchema } from '@/domain/records/user';
import { restoreSharedCaches } from '../caches/storedCaches';
import { getUserKeys } from '../persistence/storageKeys';
import { restorePreferences } from '../settings/preferences';
import { requestSync } from '../sync/syncThunks';
import type { AppThunk } from '../types';
import { restorePendingDeletions } from './deletion';
import { openSession, readUserData } from './openSession';
import { loadStatusChanged, selectLoadStatus } from './sessionSlice';

function restoreSession(): AppThunk {
  return async (dispatch, _getState, context) => {
    const { persistence, tokenStore } = context;
    const credentials = await tokenStore.readCredentials();
    if (!credentials) {
      return;
    }
    const user = await persistence.readValue(getUserKeys(credentials.userId).user, userSchema);
    if (user) {
      dispatch(openSession(credentials, await readUserData(context, user)));
    } else {
      // The iOS keychain outlives a reinstall, which leaves a token without its owner.
      await tokenStore.writeCredentials(null);
    }
  };
}

/** Loads the stored data, or retries after a failure. Never rejects: it sets the load status. */
export function loadStoredData(): AppThunk {
  return (dispatch, getState, { storageMutex, crashReporter }) =>
    storageMutex.runExclusive(async () => {
      if (selectLoadStatus(getState()) === 'ready') {
        return;
      }
      dispatch(loadStatusChanged('loading'));
      try {
        await Promise.all([dispatch(restorePreferences()), dispatch(restoreSharedCaches())]);
        await dispatch(restorePendingDeletions());
        await dispatch(restoreSession());
        dispatch(loadStatusChanged('ready'));
        dispatch(requestSync());
      } catch (error) {
        crashReporter.reportError(error);
        dispatch(loadStatusChanged('failed'));
      }
    });
}
