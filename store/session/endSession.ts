import { authEndpoints } from '@/domain/api/auth';
import { captureError } from '../errorState';
import { DEVICE_KEYS, getUserKeys } from '../persistence/storageKeys';
import { selectStoredRecords } from '../records/recordsSlice';
import { dropAcknowledgedRecords } from '../records/storedRecords';
import type { AppThunk, StoreContext } from '../types';
import { requireSession, runInSession, type Session } from './currentSession';
import { storeRecordsOwner } from './recoverLostAccount';
import { type SessionEndReason, sessionEnded } from './sessionActions';

/**
 * Runs `cleanUp` on storage and returns to Welcome, even if `cleanUp` fails. The caller holds the
 * storage mutex.
 */
function closeSession(reason: SessionEndReason, cleanUp: () => Promise<void>): AppThunk {
  return async (dispatch, _getState, context) => {
    context.session = null;
    await cleanUp().catch((error) => context.crashReporter.reportError(error));
    dispatch(sessionEnded(reason));
  };
}

export function removeUserData(context: StoreContext, userId: string): Promise<void> {
  return context.persistence.removeValues(Object.values(getUserKeys(userId)));
}

/** Ends `session` and removes its user's data and the shared values. The caller holds the mutex. */
export function wipeSession(session: Session): AppThunk {
  return (dispatch, _getState, context) =>
    dispatch(
      closeSession('deleted', async () => {
        await removeUserData(context, session.userId);
        await context.tokenStore.writeCredentials(null);
        await context.persistence.removeValues(Object.values(DEVICE_KEYS));
      }),
    );
}

/** Handles `account_deleted`: the user deleted the account on another phone. */
export function handleAccountDeleted(session: Session): AppThunk {
  return (dispatch, _getState, context) =>
    context.storageMutex.runExclusive(() =>
      context.session?.userId === session.userId
        ? dispatch(wipeSession(session))
        : removeUserData(context, session.userId),
    );
}

/** Handles a 401. Only the token is dropped, so the records wait for the next sign-in. */
export function handleExpiredToken(session: Session): AppThunk {
  return (dispatch, _getState, context) =>
    runInSession(context, session, () =>
      dispatch(
        closeSession('sessionExpired', async () => {
          await context.tokenStore.writeCredentials(null);
          await dispatch(storeRecordsOwner());
        }),
      ),
    );
}

export function signOut(): AppThunk {
  return async (dispatch, getState, context) => {
    const { api, persistence, tokenStore, crashReporter } = context;
    const session = requireSession(context);
    const keys = getUserKeys(session.userId);

    async function removeAcknowledgedData(): Promise<void> {
      const unsent = dropAcknowledgedRecords(selectStoredRecords(getState()));
      if (unsent) {
        await persistence.writeValue(keys.records, unsent);
        await dispatch(storeRecordsOwner());
      } else {
        await persistence.removeValues([keys.records]);
      }
      await persistence.removeValues([keys.ads, keys.user]);
    }

    await runInSession(context, session, async () => {
      // A failure here rejects, since the next launch would otherwise open this user's records.
      await tokenStore.writeCredentials(null);
      await dispatch(closeSession('signedOut', removeAcknowledgedData));
    });
    // Not awaited, so that sign-out works offline. The phone has no copy of the token left.
    api
      .sendRequest(authEndpoints.signOut, {}, session.token)
      .catch((error) => captureError(error, crashReporter));
  };
}
