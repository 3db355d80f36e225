import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';

interface RequestInput {
  params?: object;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

export type ApiCaller = ReturnType<typeof createApiCaller>;

/** An HTTP client that shares no code with the app's, and that sends invalid input unchanged. */
export function createApiCaller(baseUrl: string, token?: string) {
  function fetchResponse(
    { method, url }: { method: string; url: string },
    { params = {}, query = {}, body, headers }: RequestInput = {},
  ) {
    const path = url.replace(/:(\w+)/g, (_match, name) => params[name]);
    return fetch(`${baseUrl}${path}?${new URLSearchParams({ ...query })}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  /** Asserts a 200 response that has exactly the fields of the endpoint's schema. */
  async function sendRequest<Target extends Endpoint>(
    endpoint: Target,
    input?: EndpointInput<Target>,
  ): Promise<EndpointResponse<Target>> {
    const response = await fetchResponse(endpoint, input);
    const body = await response.json();
    if (!response.ok) {
      throw new Error(`${endpoint.method} ${endpoint.url} failed: ${JSON.stringify(body)}`);
    }
    expect(body).toEqual(endpoint.response.parse(body));
    return body;
  }

  /** Returns the status and error code, such as "404 not_found". */
  async function getFailure(endpoint: { method: string; url: string }, input?: RequestInput) {
    const response = await fetchResponse(endpoint, input);
    return `${response.status} ${(await response.json()).code}`;
  }

  return { fetchResponse, sendRequest, getFailure };
}
