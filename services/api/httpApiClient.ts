import axios, { type AxiosResponse, HttpStatusCode } from 'axios';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { errorResponseSchema } from '@/domain/api/errors';
import { AppError } from '../appError';
import type { ApiClient } from './apiClient';

const REQUEST_TIMEOUT_MS = 20_000;

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

interface TaggedResponse {
  requestKey: string;
  etag: string;
  body: unknown;
}

function buildPath(url: string, params: Record<string, string> = {}): string {
  return url.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(params[name]));
}

/** A body outside the contract, such as a proxy's error page, is `service_unavailable`. */
function parseResponse(endpoint: Endpoint, response: AxiosResponse<unknown>): unknown {
  if (response.status !== HttpStatusCode.Ok) {
    const errorBody = errorResponseSchema.safeParse(response.data);
    throw new AppError(errorBody.data?.code ?? 'service_unavailable');
  }
  const body = endpoint.response.safeParse(response.data);
  if (!body.success) {
    throw new AppError('service_unavailable', { cause: body.error });
  }
  return body.data;
}

export function createHttpApiClient(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: timeoutMs, validateStatus: null });
  /** Each GET endpoint's latest response with an ETag, which is reused on a 304. */
  const taggedResponses = new Map<Endpoint, TaggedResponse>();

  async function sendRequest<Target extends Endpoint>(
    endpoint: Target,
    input: EndpointInput<Target>,
    token?: string,
  ): Promise<EndpointResponse<Target>> {
    const { params, query, body } = input as RequestParts;
    const requestKey = JSON.stringify([params, query, token]);
    const latest = taggedResponses.get(endpoint);
    const cached = latest?.requestKey === requestKey ? latest : undefined;

    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: buildPath(endpoint.url, params),
        params: query,
        // axios labels a POST without a body as a form, which the server does not accept.
        data: endpoint.method === 'POST' ? (body ?? {}) : body,
        headers: { Authorization: token && `Bearer ${token}`, 'If-None-Match': cached?.etag },
      })
      .catch(() => {
        // The axios error is not kept as `cause`: it contains the token and the request body.
        throw new AppError('network');
      });

    const isUnchanged = cached && response.status === HttpStatusCode.NotModified;
    const responseBody = isUnchanged ? cached.body : parseResponse(endpoint, response);
    const { etag } = response.headers;
    if (endpoint.method === 'GET' && typeof etag === 'string') {
      taggedResponses.set(endpoint, { requestKey, etag, body: responseBody });
    }
    return responseBody as EndpointResponse<Target>;
  }

  return { sendRequest };
}
