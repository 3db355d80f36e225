import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import type { Page } from '@/domain/api/pagination';
import { captureError, type SerializedAppError } from '../errorState';
import type { AppDispatch, StoreContext } from '../types';
import { sendAuthorizedRequest } from './sendAuthorizedRequest';

/** Holds what is fetched and never persisted. Each feature injects its own endpoints. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: ['Help', 'StaffHelp', 'StaffAds'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type QueryFn<Target extends Endpoint> = (
  input: EndpointInput<Target>,
  api: BaseQueryApi,
) => Promise<{ data: EndpointResponse<Target> } | { error: SerializedAppError }>;

/** A `queryFn` that calls `endpoint` as the signed-in user, with the types of its contract. */
export function createQueryFn<Target extends Endpoint>(endpoint: Target): QueryFn<Target> {
  return async (input, api) => {
    const dispatch = api.dispatch as AppDispatch;
    const { crashReporter } = api.extra as StoreContext;
    try {
      return { data: await dispatch(sendAuthorizedRequest(endpoint, input)) };
    } catch (error) {
      return { error: captureError(error, crashReporter) };
    }
  };
}

/** The options of an infinite query whose endpoint returns a `Page`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};
