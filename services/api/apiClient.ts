import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';

export interface ApiClient {
  /** Calls `endpoint` with `token` as the bearer token. Rejects with an `AppError`. */
  sendRequest<Target extends Endpoint>(
    endpoint: Target,
    input: EndpointInput<Target>,
    token?: string,
  ): Promise<EndpointResponse<Target>>;
}
