import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { isAppError } from '@/services/appError';
import { assertCurrentSession, requireSession, type Session } from '../session/currentSession';
import { handleAccountDeleted, handleExpiredToken } from '../session/endSession';
import type { AppThunk } from '../types';

/** Rejects with `unauthorized` when `session` ends before the request or before its response. */
export function sendSessionRequest<Target extends Endpoint>(
  session: Session,
  endpoint: Target,
  input: EndpointInput<Target>,
): AppThunk<Promise<EndpointResponse<Target>>> {
  return async (dispatch, _getState, context) => {
    assertCurrentSession(context, session);
    try {
      const response = await context.api.sendRequest(endpoint, input, session.token);
      assertCurrentSession(context, session);
      return response;
    } catch (error) {
      if (isAppError(error) && error.code === 'account_deleted') {
        await dispatch(handleAccountDeleted(session));
      } else if (isAppError(error) && error.code === 'unauthorized') {
        await dispatch(handleExpiredToken(session));
      }
      throw error;
    }
  };
}

/** Calls `endpoint` as the signed-in user. A 401 ends the session. */
export function sendAuthorizedRequest<Target extends Endpoint>(
  endpoint: Target,
  input: EndpointInput<Target>,
): AppThunk<Promise<EndpointResponse<Target>>> {
  return async (dispatch, _getState, context) =>
    dispatch(sendSessionRequest(requireSession(context), endpoint, input));
}
