import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { getDatabaseUrl } from '@/dev/database/localDatabase';
import { closeHttpServer, listenOnLoopback } from '@/dev/loopback';
import { adEndpoints } from '@/domain/api/ads';
import { authEndpoints } from '@/domain/api/auth';
import { healthEndpoint } from '@/domain/api/health';
import { meEndpoints } from '@/domain/api/me';
import { writeEndpoints } from '@/domain/api/sync';
import { createApiCaller } from './support/apiCaller';
import { buildShift, createWorkplace } from './support/builders';
import { type ServerProcess, spawnScript, spawnServer } from './support/serverProcess';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

test.each([
  ['AUTH_SECRET', () => ''],
  ['DATABASE_URL', () => getDatabaseUrl('shiftworth_test_missing')],
  ['PORT', () => new URL(server.url).port],
])('an unusable %s stops the start with one line that names it', async (name, getValue) => {
  const { exit } = spawnScript(['server/main.ts'], { ...server.environment, [name]: getValue() });
  expect(await exit).toEqual({
    exitCode: 1,
    output: expect.stringMatching(new RegExp(`^.*${name}.*\n$`)),
  });
});

describe('a running process', () => {
  const smsGateway = createServer();
  let serverProcess: ServerProcess;

  beforeEach(async () => {
    const SMS_GATEWAY_URL = `http://127.0.0.1:${await listenOnLoopback(smsGateway)}`;
    serverProcess = await spawnServer({ ...server.environment, SMS_GATEWAY_URL });
  });

  afterEach(async () => {
    await serverProcess.stop('SIGKILL');
    await closeHttpServer(smsGateway);
  });

  test('completes a request in flight after SIGTERM, then exits cleanly', async () => {
    const caller = createApiCaller(serverProcess.url);
    const pendingResponse = caller.fetchResponse(authEndpoints.start, {
      body: { contact: '0522345678' },
    });
    const [, gatewayResponse] = await once(smsGateway, 'request');

    const exit = serverProcess.stop('SIGTERM');
    while (await caller.fetchResponse(healthEndpoint).catch(() => null)) {
      await sleep(20);
    }
    gatewayResponse.writeHead(202).end();

    expect((await pendingResponse).status).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });

  test('puts no personal value in a log line or an error reply', async () => {
    const teen = await server.signIn('sentinel@example.org');
    const workplace = await createWorkplace(teen);
    const shift = buildShift(workplace.id, { note: 'sentinel' });
    const caller = createApiCaller(serverProcess.url, teen.token);
    smsGateway.once('request', (request, response) => response.writeHead(403).end(request.url));
    // PostgreSQL and Drizzle both quote the values of a failed query.
    await server.runQuery(`
      alter table records add check (kind <> 'shifts');
      alter table users add check (name = '')`);

    const responses = await Promise.all([
      caller.fetchResponse(adEndpoints.list, { query: { lat: 32.08765, lng: 34.78765 } }),
      caller.fetchResponse(writeEndpoints.shifts, { body: { items: [shift] } }),
      caller.fetchResponse(meEndpoints.update, { body: { name: 'sentinel\n    at sentinel' } }),
      caller.fetchResponse(meEndpoints.update, { body: { language: 'sentinel' } }),
      caller.fetchResponse(meEndpoints.update, { body: '{"name": sentinel}' }),
      caller.fetchResponse(authEndpoints.start, { body: { contact: 'sentinel@' } }),
      caller.fetchResponse(authEndpoints.start, { body: { contact: '0522345678' } }),
      caller.fetchResponse({ method: 'GET', url: '/sentinel' }),
      caller.fetchResponse({ method: 'GET', url: '/staff/ads/sentinel%E0' }),
    ]);
    const replies = await Promise.all(responses.map((response) => response.text()));
    const { output } = await serverProcess.stop();

    expect(responses.map((response) => response.status)).toEqual([
      200, 500, 500, 400, 400, 400, 502, 404, 400,
    ]);
    expect(output).toMatch(
      /"route":"\/shifts","status":500,"durationMs":\d+,"errorCode":"internal"/,
    );
    for (const value of ['sentinel', '522345678', '32.08765', teen.token, teen.user.id]) {
      expect(output + replies.join()).not.toContain(value);
    }
  });
});
