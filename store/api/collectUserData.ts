import { helpEndpoints } from '@/domain/api/help';
import type { Coordinates } from '@/domain/records/fields';
import type { HelpRequest } from '@/domain/records/helpRequest';
import type { JobLog } from '@/domain/records/jobLog';
import type { User } from '@/domain/records/user';
import { selectJobLogs } from '../records/recordsSlice';
import { selectUser } from '../session/sessionSlice';
import { selectPosition } from '../settings/userSettings';
import { syncNow } from '../sync/syncThunks';
import type { AppThunk } from '../types';
import { sendAuthorizedRequest } from './sendAuthorizedRequest';

interface AccountExport {
  account: User | null;
  position: Coordinates | null;
  jobs: readonly JobLog[];
  /** Null when the server could not be reached, since help requests are not stored locally. */
  helpRequests: HelpRequest[] | null;
}

export function collectUserData(): AppThunk<Promise<AccountExport>> {
  return async (dispatch, getState) => {
    const [helpRequests] = await Promise.all([
      dispatch(sendAuthorizedRequest(helpEndpoints.list, {})).catch(() => null),
      dispatch(syncNow()),
    ]);
    const state = getState();
    return {
      account: selectUser(state),
      position: selectPosition(state),
      jobs: selectJobLogs(state),
      helpRequests,
    };
  };
}
