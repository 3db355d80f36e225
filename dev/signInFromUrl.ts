import type { ApiClient } from '@/services/api/apiClient';
import { AppError } from '@/services/appError';
import { createAppStore } from '@/store/createAppStore';
import { signOut } from '@/store/session/endSession';
import { loadStoredData } from '@/store/session/loadStoredData';
import { selectUser } from '@/store/session/sessionSlice';
import { verifySignIn } from '@/store/session/signIn';
import type { StoreServices } from '@/store/types';

/** Keeps the sign-in's store from syncing, which would write to storage beside the app's store. */
function restrictToAuthEndpoints(api: ApiClient): ApiClient {
  return {
    sendRequest: (endpoint, input, token) =>
      endpoint.url.startsWith('/auth/')
        ? api.sendRequest(endpoint, input, token)
        : Promise.reject(new AppError('network')),
  };
}

/**
 * Completes the real sign-in with the page's `challengeId` and `code` query parameters, if it has
 * them. The app then starts from the stored session, as it does after a restart.
 */
export async function signInFromUrl(services: StoreServices): Promise<void> {
  const url = new URL(location.href);
  const challengeId = url.searchParams.get('challengeId');
  const code = url.searchParams.get('code');
  if (!challengeId || !code) return;

  // A code works once, so a reload must not send it again.
  url.searchParams.delete('challengeId');
  url.searchParams.delete('code');
  history.replaceState(null, '', url);

  const store = createAppStore({ ...services, api: restrictToAuthEndpoints(services.api) });
  await store.dispatch(loadStoredData());
  if (selectUser(store.getState())) await store.dispatch(signOut());
  await store.dispatch(verifySignIn({ challengeId, code }));
}
