import { refreshSharedCaches } from '../caches/cacheThunks';
import { captureError } from '../errorState';
import { commitRecords } from '../records/commitRecords';
import { requireSession, type Session } from '../session/currentSession';
import { deliverPendingDeletions } from '../session/deletion';
import { refreshUser } from '../session/profile';
import type { AppThunk } from '../types';
import { syncRecords } from './syncRecords';
import { selectIsOnline } from './syncSelectors';
import { syncFailed, syncStarted, syncSucceeded } from './syncSlice';

function syncRecordsWithStatus(session: Session): AppThunk {
  return async (dispatch, _getState, context) => {
    dispatch(syncStarted());
    const outcome = await dispatch(syncRecords(session)).then(
      () => syncSucceeded({ finishedAt: context.clock.getTime() }),
      (error) => syncFailed(captureError(error, context.crashReporter)),
    );
    if (context.session === session) {
      dispatch(outcome);
    }
  };
}

/** Exchanges everything with the server, after any run in progress. Never rejects. */
export function runSync(): AppThunk {
  return async (dispatch, _getState, context) => {
    const { session, crashReporter } = context;
    const sessionRun = session?.syncSchedule.enqueueRun(async () => {
      if (context.session === session) {
        await Promise.all([
          dispatch(syncRecordsWithStatus(session)),
          dispatch(refreshUser(session)).catch((error) => captureError(error, crashReporter)),
          dispatch(refreshSharedCaches()),
        ]);
      }
    });
    await Promise.all([sessionRun, dispatch(deliverPendingDeletions())]);
  };
}

/** Starts a run in the background, unless the phone is offline. */
export function requestSync(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      void dispatch(runSync());
    }
  };
}

/** The user's retry, which also resends refused changes. Never rejects. */
export function syncNow(): AppThunk {
  return (dispatch, _getState, { session }) => {
    session?.syncSchedule.resetBackoff();
    return dispatch(runSync());
  };
}

export function dismissLostEdit(recordId: string): AppThunk {
  return async (dispatch, _getState, context) =>
    dispatch(
      commitRecords(requireSession(context), (records) => ({
        ...records,
        lostEdits: records.lostEdits.filter(({ record }) => record.id !== recordId),
      })),
    );
}
