import { meEndpoints } from '@/domain/api/me';
import { isAppError } from '@/services/appError';
import { captureError } from '../errorState';
import type { Credentials, PendingDeletion } from '../persistence/createTokenStore';
import type { AppThunk, StoreContext } from '../types';
import { requireSession, runInSession } from './currentSession';
import { removeUserData, wipeSession } from './endSession';
import { type DeletionStatus, deletionStatusChanged } from './sessionSlice';

function getDeletionStatus(deletions: PendingDeletion[]): DeletionStatus | null {
  if (deletions.length === 0) {
    return null;
  }
  return deletions.some(({ token }) => token) ? 'deletionPending' : 'deletionNeedsSignIn';
}

/** The caller holds the storage mutex. */
function updatePendingDeletions(
  update: (deletions: PendingDeletion[]) => PendingDeletion[],
): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    const deletions = update(await tokenStore.readPendingDeletions());
    await tokenStore.writePendingDeletions(deletions);
    dispatch(deletionStatusChanged(getDeletionStatus(deletions)));
  };
}

/** The caller holds the storage mutex. */
function addPendingDeletion({ userId, token }: Credentials): AppThunk {
  return updatePendingDeletions((deletions) => [
    ...deletions.filter((deletion) => deletion.userId !== userId),
    { userId, token },
  ]);
}

/** Resolves to false when `token` has expired. Rejects when the outcome is unknown. */
async function deleteAccount({ api }: StoreContext, token: string): Promise<boolean> {
  try {
    await api.sendRequest(meEndpoints.delete, {}, token);
    return true;
  } catch (error) {
    if (isAppError(error) && (error.code === 'account_deleted' || error.code === 'unauthorized')) {
      return error.code === 'account_deleted';
    }
    throw error;
  }
}

function deliverDeletion({ userId, token }: Credentials): AppThunk {
  return async (dispatch, _getState, context) => {
    const isDeleted = await deleteAccount(context, token);
    const replacement = isDeleted ? [] : [{ userId, token: null }];
    await context.storageMutex.runExclusive(async () => {
      await removeUserData(context, userId);
      await dispatch(
        updatePendingDeletions((deletions) =>
          deletions.flatMap((deletion) => (deletion.token === token ? replacement : [deletion])),
        ),
      );
    });
  };
}

/** Never rejects: a deletion that fails stays pending until the next sync. */
export function deliverPendingDeletions(): AppThunk {
  return async (dispatch, getState, { tokenStore, crashReporter }) => {
    if (getState().session.deletionStatus !== 'deletionPending') {
      return;
    }
    try {
      for (const { userId, token } of await tokenStore.readPendingDeletions()) {
        if (token) {
          await dispatch(deliverDeletion({ userId, token }));
        }
      }
    } catch (error) {
      captureError(error, crashReporter);
    }
  };
}

/** Also completes a wipe that a crash interrupted. The caller holds the storage mutex. */
export function restorePendingDeletions(): AppThunk {
  return async (dispatch, _getState, context) => {
    const deletions = await context.tokenStore.readPendingDeletions();
    for (const { userId } of deletions) {
      await removeUserData(context, userId);
    }
    dispatch(deletionStatusChanged(getDeletionStatus(deletions)));
  };
}

/** Gives the user's pending deletion a new token. Resolves to false when they have none. */
export function renewPendingDeletion(credentials: Credentials): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { storageMutex, tokenStore }) =>
    storageMutex.runExclusive(async () => {
      const deletions = await tokenStore.readPendingDeletions();
      const isPending = deletions.some(({ userId }) => userId === credentials.userId);
      if (isPending) {
        await dispatch(addPendingDeletion(credentials));
      }
      return isPending;
    });
}

/** Resolves once the phone is wiped. The deletion reaches the server when the network allows. */
export function deleteMyData(): AppThunk {
  return async (dispatch, _getState, context) => {
    const session = requireSession(context);
    await runInSession(context, session, async () => {
      await dispatch(addPendingDeletion(session));
      await dispatch(wipeSession(session));
    });
    void dispatch(deliverPendingDeletions());
  };
}
