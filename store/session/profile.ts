import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { meEndpoints } from '@/domain/api/me';
import type { Profile, User } from '@/domain/records/user';
import { sendAuthorizedRequest, sendSessionRequest } from '../api/sendAuthorizedRequest';
import { getUserKeys } from '../persistence/storageKeys';
import type { AppThunk } from '../types';
import { requireSession, runInSession, type Session } from './currentSession';
import { selectUser, userUpdated } from './sessionSlice';
import type { Challenge, ChallengeAnswer, ChallengeRequest } from './signIn';

/** The caller holds the storage mutex. */
function storeUser(serverUser: User): AppThunk<Promise<User>> {
  return async (dispatch, getState, { persistence }) => {
    const currentUser = selectUser(getState());
    const user = copyWithStructuralSharing(currentUser, serverUser);
    if (user !== currentUser) {
      await persistence.writeValue(getUserKeys(user.id).user, user);
      dispatch(userUpdated(user));
    }
    return user;
  };
}

function changeUser(request: AppThunk<Promise<User>>): AppThunk<Promise<User>> {
  return async (dispatch, _getState, context) => {
    const session = requireSession(context);
    const user = await dispatch(request);
    return runInSession(context, session, () => dispatch(storeUser(user)));
  };
}

/** Picks up a change of role, or a profile edit from another phone. */
export function refreshUser(session: Session): AppThunk {
  return async (dispatch, getState, context) => {
    const userAtRequest = selectUser(getState());
    const user = await dispatch(sendSessionRequest(session, meEndpoints.get, {}));
    await runInSession(context, session, async () => {
      // A profile edit that finished during the request is newer than this response.
      if (selectUser(getState()) === userAtRequest) {
        await dispatch(storeUser(user));
      }
    });
  };
}

export function updateProfile(changes: Partial<Profile>): AppThunk<Promise<User>> {
  return changeUser(sendAuthorizedRequest(meEndpoints.update, { body: changes }));
}

export function startContactChange(request: ChallengeRequest): AppThunk<Promise<Challenge>> {
  return sendAuthorizedRequest(meEndpoints.startContactChange, { body: request });
}

export function verifyContactChange(answer: ChallengeAnswer): AppThunk<Promise<User>> {
  return changeUser(sendAuthorizedRequest(meEndpoints.verifyContactChange, { body: answer }));
}
