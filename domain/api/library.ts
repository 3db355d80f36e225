import { z } from 'zod';
import { articleContentSchema, articleSchema } from '../records/article';
import { versionSchema } from '../records/fields';
import { emptyResponseSchema, type Endpoint, idParamsSchema } from './endpoint';

/** The size limit of `GET /library`, so that a phone can cache it as one value. */
export const MAX_LIBRARY_BYTES = 1_000_000;

export const libraryEndpoints = {
  list: {
    method: 'GET',
    url: '/library',
    summary: 'List the articles, in all languages',
    response: z.array(articleSchema),
  },
} satisfies Record<string, Endpoint>;

export const staffArticleEndpoints = {
  create: {
    method: 'POST',
    url: '/staff/articles',
    summary: 'Create an article',
    body: articleContentSchema,
    response: articleSchema,
  },
  update: {
    method: 'PUT',
    url: '/staff/articles/:id',
    summary: 'Edit an article',
    params: idParamsSchema,
    body: articleContentSchema.extend({ version: versionSchema }),
    response: articleSchema,
  },
  delete: {
    method: 'DELETE',
    url: '/staff/articles/:id',
    summary: 'Delete an article',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies Record<string, Endpoint>;
