import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, jobTypeSchema, nameSchema, versionSchema } from '../records/fields';
import { AD_STATUSES, jobAdContentSchema, jobAdSchema } from '../records/jobAd';
import { type Endpoint, idParamsSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const adEndpoints = {
  list: {
    method: 'GET',
    url: '/ads',
    summary: 'List every live ad near a position rounded to 0.1°; the radius is widened to match',
    query: z.object({
      lat: z.coerce.number<number>().min(-90).max(90).optional(),
      lng: z.coerce.number<number>().min(-180).max(180).optional(),
      radiusKm: z.coerce.number<number>().min(0).max(LIMITS.distanceKm).default(LIMITS.distanceKm),
      type: jobTypeSchema.optional(),
      minWage: z.coerce.number<number>().min(0).max(LIMITS.hourlyWage).optional(),
    }),
    response: z.array(jobAdSchema),
  },
} satisfies Record<string, Endpoint>;

export const staffAdEndpoints = {
  search: {
    method: 'GET',
    url: '/staff/ads',
    summary: 'Search ads of any status by title, employer or town, newest first',
    query: pageQuerySchema.extend({
      search: nameSchema.optional(),
      /** The town key that `search` names in another language. Ads in that town also match. */
      searchCity: nameSchema.optional(),
      status: z.enum(AD_STATUSES).optional(),
    }),
    response: createPageSchema(jobAdSchema),
  },
  get: {
    method: 'GET',
    url: '/staff/ads/:id',
    summary: 'Read an ad',
    params: idParamsSchema,
    response: jobAdSchema,
  },
  create: {
    method: 'POST',
    url: '/staff/ads',
    summary: 'Create an ad. Repeating a call with the same `id` replaces that ad',
    body: jobAdContentSchema.extend({ id: idSchema.optional() }),
    response: jobAdSchema,
  },
  update: {
    method: 'PUT',
    url: '/staff/ads/:id',
    summary: 'Edit, publish or close an ad',
    params: idParamsSchema,
    body: jobAdContentSchema.extend({ version: versionSchema }),
    response: jobAdSchema,
  },
} satisfies Record<string, Endpoint>;
