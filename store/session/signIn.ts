import { authEndpoints } from '@/domain/api/auth';
import type { EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import type { User } from '@/domain/records/user';
import { AppError } from '@/services/appError';
import { getUserKeys } from '../persistence/storageKeys';
import { requestSync } from '../sync/syncThunks';
import type { AppThunk } from '../types';
import { deliverPendingDeletions, renewPendingDeletion } from './deletion';
import { openSession, readUserData } from './openSession';
import { recoverLostAccount } from './recoverLostAccount';

export type ChallengeRequest = EndpointInput<typeof authEndpoints.start>['body'];
export type Challenge = EndpointResponse<typeof authEndpoints.start>;
export type ChallengeAnswer = EndpointInput<typeof authEndpoints.verify>['body'];

export function startSignIn(request: ChallengeRequest): AppThunk<Promise<Challenge>> {
  return (_dispatch, _getState, { api }) => api.sendRequest(authEndpoints.start, { body: request });
}

export function verifySignIn(answer: ChallengeAnswer): AppThunk<Promise<User>> {
  return async (dispatch, _getState, context) => {
    // Delivered first, so that a returning user gets a new account and not the one being deleted.
    await dispatch(deliverPendingDeletions());
    const { token, user } = await context.api.sendRequest(authEndpoints.verify, { body: answer });
    const credentials = { userId: user.id, token };

    const isBeingDeleted = await dispatch(renewPendingDeletion(credentials));
    if (isBeingDeleted) {
      await dispatch(deliverPendingDeletions());
      throw new AppError('account_deleted');
    }

    await context.storageMutex.runExclusive(async () => {
      await recoverLostAccount(context, user, token);
      const userData = await readUserData(context, user);
      await context.persistence.writeValue(getUserKeys(user.id).user, user);
      await context.tokenStore.writeCredentials(credentials);
      dispatch(openSession(credentials, userData));
    });
    dispatch(requestSync());
    return user;
  };
}
