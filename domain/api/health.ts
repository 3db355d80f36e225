import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const healthEndpoint = {
  method: 'GET',
  url: '/health',
  summary: 'Check that the server can reach its database',
  response: z.object({ status: z.literal('ok') }),
} satisfies Endpoint;
