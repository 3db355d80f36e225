import type { FastifyInstance } from 'fastify';
import { libraryEndpoints, staffArticleEndpoints } from '@/domain/api/library';
import { addRoute } from '@/server/http/addRoute';
import type { ServerContext } from '@/server/serverContext';
import { createArticle, deleteArticle, listArticles, updateArticle } from './articleQueries';

export function addLibraryRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, libraryEndpoints.list, () => listArticles(db));
}

export function addStaffArticleRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, staffArticleEndpoints.create, ({ body }) => createArticle(db, body));

  addRoute(app, staffArticleEndpoints.update, ({ params, body: { version, ...content } }) =>
    updateArticle(db, params.id, version, content),
  );

  addRoute(app, staffArticleEndpoints.delete, async ({ params }) => {
    await deleteArticle(db, params.id);
    return {};
  });
}
