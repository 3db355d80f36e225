import { getUserKeys } from '../persistence/storageKeys';
import { runInSession, type Session } from '../session/currentSession';
import type { AppThunk } from '../types';
import { recordsCommitted, selectStoredRecords } from './recordsSlice';
import type { StoredRecords } from './storedRecords';

/**
 * The only way in which records change. The result of `update` is written to storage before it
 * reaches Redux state, so whatever a screen shows is saved and a rejection changes nothing.
 */
export function commitRecords(
  session: Session,
  update: (records: StoredRecords) => StoredRecords,
  maxBytes?: number,
): AppThunk {
  return (dispatch, getState, context) =>
    runInSession(context, session, async () => {
      const current = selectStoredRecords(getState());
      const updated = update(current);
      if (updated !== current) {
        await context.persistence.writeValue(
          getUserKeys(session.userId).records,
          updated,
          maxBytes,
        );
        dispatch(recordsCommitted(updated));
      }
    });
}
