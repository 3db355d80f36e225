import type { Shift } from '@/domain/records/shift';
import { AppError } from '@/services/appError';
import { requireSession } from '../session/currentSession';
import type { AppThunk, RootState } from '../types';
import { commitRecords } from './commitRecords';
import { applyRunningClock, type RecordContent } from './localEdits';
import { selectStoredRecords } from './recordsSlice';
import { saveDrafts } from './recordThunks';
import type { RunningClock, StoredRecords } from './storedRecords';

export type { RunningClock };

export function selectRunningClock(
  state: RootState,
  workplaceId: string,
): RunningClock | undefined {
  return selectStoredRecords(state).runningClocks[workplaceId];
}

/** Starts or changes the job's clock. Null discards it. */
export function setRunningClock(workplaceId: string, clock: RunningClock | null): AppThunk {
  return async (dispatch, _getState, context) =>
    dispatch(
      commitRecords(requireSession(context), (records) =>
        applyRunningClock(records, workplaceId, clock),
      ),
    );
}

/**
 * Saves the shift and clears its job's clock in one write. Rejects with `not_found` when no clock
 * is running, so a double tap saves one shift.
 */
export function saveClockedShift(content: RecordContent<'shifts'>): AppThunk<Promise<Shift>> {
  function clearClock(records: StoredRecords): StoredRecords {
    if (!records.runningClocks[content.workplaceId]) {
      throw new AppError('not_found');
    }
    return applyRunningClock(records, content.workplaceId, null);
  }
  return async (dispatch) => {
    const [shift] = await dispatch(saveDrafts('shifts', [{ content }], clearClock));
    return shift;
  };
}
