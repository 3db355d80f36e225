import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { LOOPBACK_HOST } from '@/dev/loopback';
import { runExpoExport } from '@/dev/scripts/expoCli';

/**
 * Playwright's global setup. Builds and serves the dev entry and sets `APP_URL`, unless that
 * already names a running Metro server. Resolves to the teardown function.
 */
export default async function serveApp() {
  if (process.env.APP_URL) return async () => {};

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'shiftworth-web-'));
  await runExpoExport(['--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  process.env.APP_URL = await server.listen({ host: LOOPBACK_HOST, port: 0 });

  return async () => {
    delete process.env.APP_URL;
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
