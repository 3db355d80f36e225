import { z } from 'zod';
import { versionSchema } from '../records/fields';
import { rateTableSchema, storedRateTableSchema } from '../records/rateTable';
import { emptyResponseSchema, type Endpoint, idParamsSchema } from './endpoint';

export const rateEndpoints = {
  list: {
    method: 'GET',
    url: '/rates',
    summary: 'List the rate tables, oldest first',
    response: z.array(storedRateTableSchema),
  },
} satisfies Record<string, Endpoint>;

export const staffRateEndpoints = {
  create: {
    method: 'POST',
    url: '/staff/rates',
    summary: 'Create a rate table',
    body: rateTableSchema,
    response: storedRateTableSchema,
  },
  update: {
    method: 'PUT',
    url: '/staff/rates/:id',
    summary: 'Edit or confirm a rate table',
    params: idParamsSchema,
    body: rateTableSchema.safeExtend({ version: versionSchema }),
    response: storedRateTableSchema,
  },
  delete: {
    method: 'DELETE',
    url: '/staff/rates/:id',
    summary: 'Delete a rate table that is not yet in force',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies Record<string, Endpoint>;
