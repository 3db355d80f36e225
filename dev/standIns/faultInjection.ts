import type { ApiClient } from '@/services/api/apiClient';
import { AppError } from '@/services/appError';

const DELAY_MS = 3000;

export const NO_FAULTS = { delay: false, failure: false, unauthorized: false };
export type Faults = typeof NO_FAULTS;

/** Wraps `api` so that each request is subject to the faults that are switched on at that time. */
export function injectFaults(api: ApiClient, getFaults: () => Faults): ApiClient {
  return {
    async sendRequest(endpoint, input, token) {
      const faults = getFaults();
      if (faults.delay) await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
      if (faults.failure) throw new AppError('network');
      if (faults.unauthorized && token) throw new AppError('unauthorized');
      return api.sendRequest(endpoint, input, token);
    },
  };
}
