import { z } from 'zod';
import { idSchema } from '../records/fields';

/** One HTTP call. The client, the server's routes and the OpenAPI document all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** `:name` segments are filled from `params`. */
  url: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body of the 200 response. */
  response: z.ZodType;
}

type InputPart = 'params' | 'query' | 'body';

/** The parts of a request that `Target` declares. */
export type EndpointInput<Target extends Endpoint> = {
  [Part in keyof Target & InputPart]: z.input<Target[Part]>;
};

export type EndpointResponse<Target extends Endpoint> = z.output<Target['response']>;

export const idParamsSchema = z.object({ id: idSchema });
export const emptyResponseSchema = z.object({});
