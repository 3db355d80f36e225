import type { FastifyInstance } from 'fastify';
import { syncEndpoint, type WriteEndpoint, writeEndpoints } from '@/domain/api/sync';
import { RECORD_KINDS, type SyncedRecord } from '@/domain/records/recordKinds';
import { addRoute } from '@/server/http/addRoute';
import type { ServerContext } from '@/server/serverContext';
import { readChanges } from './readRecords';
import { createRecordWriter } from './recordWriter';

export function addSyncRoutes(app: FastifyInstance, { db }: ServerContext): void {
  const writeRecords = createRecordWriter(db);

  for (const kind of RECORD_KINDS) {
    addRoute<WriteEndpoint<SyncedRecord>>(app, writeEndpoints[kind], async ({ session, body }) => {
      const results = await writeRecords(session.userId, kind, body.items);
      return { serverTime: new Date().toISOString(), results };
    });
  }

  addRoute(app, syncEndpoint, async ({ session, query }) => {
    const changes = await readChanges(db, session, query.since);
    return { serverTime: new Date().toISOString(), ...changes };
  });
}
