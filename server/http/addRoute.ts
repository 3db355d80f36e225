import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Endpoint, EndpointResponse } from '@/domain/api/endpoint';
import { errorResponseSchema } from '@/domain/api/errors';

/** A request whose parts have been parsed with the schemas of `Target`. */
interface EndpointRequest<Target extends Endpoint> extends Pick<
  FastifyRequest,
  'ip' | 'log' | 'session'
> {
  params: z.output<Target['params']>;
  query: z.output<Target['query']>;
  body: z.output<Target['body']>;
}

export function addRoute<Target extends Endpoint>(
  app: FastifyInstance,
  endpoint: Target,
  handleRequest: (request: EndpointRequest<Target>) => Promise<EndpointResponse<Target>>,
): void {
  const { method, url, summary, params, query, body, response } = endpoint;
  app.route({
    method,
    url,
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: response, default: errorResponseSchema },
    },
    handler: (request) => handleRequest(request as EndpointRequest<Target>),
  });
}
