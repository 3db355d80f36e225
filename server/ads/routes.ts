import type { FastifyInstance } from 'fastify';
import { adEndpoints, staffAdEndpoints } from '@/domain/api/ads';
import { addRoute } from '@/server/http/addRoute';
import type { ServerContext } from '@/server/serverContext';
import { createAd, getAd, searchAds, updateAd } from './adQueries';
import { createLiveAdReader, filterBoard } from './jobBoard';

export function addAdRoutes(app: FastifyInstance, { db }: ServerContext): void {
  const listLiveAds = createLiveAdReader(db);
  addRoute(app, adEndpoints.list, async ({ query }) => filterBoard(await listLiveAds(), query));
}

export function addStaffAdRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, staffAdEndpoints.search, ({ query }) => searchAds(db, query));
  addRoute(app, staffAdEndpoints.get, ({ params }) => getAd(db, params.id));
  addRoute(app, staffAdEndpoints.create, ({ body }) => createAd(db, body));
  addRoute(app, staffAdEndpoints.update, ({ params, body: { version, ...content } }) =>
    updateAd(db, params.id, version, content),
  );
}
