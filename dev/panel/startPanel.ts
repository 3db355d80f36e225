import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { eq } from 'drizzle-orm';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { runWithConnection } from '@/server/db/database';
import { users } from '@/server/me/tables';
import { type Backend, requestCode } from '../backend';
import { type CaughtMessage, findCode } from '../catchers/inbox';
import { LOOPBACK_HOST } from '../loopback';
import { SAMPLE_CONTACTS } from '../samples/seedSampleData';

const MAX_LISTED_MESSAGES = 5;

/** Serves the page that frames the app at `appUrl` at phone width, with the dev panel beside it. */
export async function startPanel(
  backend: Backend,
  appUrl: string,
  port: number,
): Promise<FastifyInstance> {
  let latestMessages: (CaughtMessage & { code?: string })[] = [];
  for (const catcher of [backend.mail, backend.sms]) {
    catcher.addListener((message) => {
      latestMessages = [{ ...message, code: findCode(message) }, ...latestMessages].slice(
        0,
        MAX_LISTED_MESSAGES,
      );
    });
  }

  function getFrameUrl(request: FastifyRequest, parameters: Record<string, string> = {}): string {
    const url = new URL(appUrl);
    // Browsers may deny storage to a frame whose host name differs from the page's.
    url.hostname = request.hostname;
    url.search = String(new URLSearchParams({ apiUrl: backend.url, ...parameters }));
    return url.href;
  }

  const panel = fastify({ forceCloseConnections: true });
  await panel.register(fastifyStatic, { root: path.join(__dirname, 'page') });
  panel.get('/messages', async () => latestMessages);
  panel.get('/app', (request, reply) => reply.redirect(getFrameUrl(request)));

  for (const [role, contact] of Object.entries(SAMPLE_CONTACTS)) {
    panel.get(`/app/${role}`, async (request, reply) => {
      const userCount = await runWithConnection(backend.databaseUrl, (db) =>
        db.$count(users, eq(users.contact, contact)),
      );
      if (userCount === 0) {
        return reply
          .code(404)
          .send(`This database has no ${contact}. Samples go only into a database without users.`);
      }
      const challengeAnswer = await requestCode(backend, contact);
      return reply.redirect(getFrameUrl(request, challengeAnswer));
    });
  }

  await panel.listen({ host: LOOPBACK_HOST, port });
  return panel;
}
