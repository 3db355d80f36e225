import { setTimeout as sleep } from 'node:timers/promises';
import { healthEndpoint } from '@/domain/api/health';
import { syncEndpoint, writeEndpoints } from '@/domain/api/sync';
import { createApiCaller } from './support/apiCaller';
import { buildShift, createWorkplace } from './support/builders';
import { startPostgresCluster } from './support/postgresCluster';
import { type ServerProcess, spawnServer } from './support/serverProcess';
import { startTestServer, type TestServer, type TestUser } from './support/testServer';

const USER_COUNT = 3;
/** Several writers for each user, so that the crash also interrupts locking transactions. */
const WRITERS_PER_USER = 3;
const EVENTS_PER_PHASE = 60;
const PHASE_TIMEOUT_MS = 30_000;

let cluster;
let server: TestServer;
let instances: ServerProcess[] = [];
let users: TestUser[];
let isLoadRunning = true;
let healthDuringOutage: string;
const acknowledgedIds: string[] = [];
const errorStatuses: number[] = [];

async function waitForGrowth(events: unknown[]) {
  const expectedLength = events.length + EVENTS_PER_PHASE;
  const signal = AbortSignal.timeout(PHASE_TIMEOUT_MS);
  while (events.length < expectedLength) {
    await sleep(20, undefined, { signal });
  }
}

async function writeContinuously(user: TestUser, workplaceId: string) {
  for (let index = 0; isLoadRunning; index++) {
    const caller = createApiCaller(instances[index % instances.length].url, user.token);
    const shift = buildShift(workplaceId);
    // Requests to the killed instance fail with no response.
    const response = await caller
      .fetchResponse(writeEndpoints.shifts, { body: { items: [shift] } })
      .catch(() => null);
    if (response?.ok) {
      acknowledgedIds.push(shift.id);
    } else if (response) {
      errorStatuses.push(response.status);
      await sleep(20);
    }
  }
}

beforeAll(async () => {
  cluster = await startPostgresCluster();
  server = await startTestServer(cluster.url);
  users = await Promise.all(Array.from({ length: USER_COUNT }, () => server.signIn()));
  const workplaces = await Promise.all(users.map((user) => createWorkplace(user)));
  await server.close();
  instances = await Promise.all([spawnServer(server.environment), spawnServer(server.environment)]);

  const writers = users.flatMap((user, index) =>
    Array.from({ length: WRITERS_PER_USER }, () => writeContinuously(user, workplaces[index].id)),
  );
  await waitForGrowth(acknowledgedIds);
  await instances[1].stop('SIGKILL');
  await waitForGrowth(acknowledgedIds);
  await cluster.crash();
  await waitForGrowth(errorStatuses);
  healthDuringOutage = await createApiCaller(instances[0].url).getFailure(healthEndpoint);
  await cluster.start();
  await waitForGrowth(acknowledgedIds);
  isLoadRunning = false;
  await Promise.all(writers);
}, 180_000);

afterAll(async () => {
  isLoadRunning = false;
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  await cluster?.remove();
});

describe('after one of two instances is killed and the database crashes under load', () => {
  test('the remaining instance serves every acknowledged write to the same tokens', async () => {
    const changes = await Promise.all(
      users.map(({ token }) => createApiCaller(instances[0].url, token).sendRequest(syncEndpoint)),
    );
    const storedIds = new Set(changes.flatMap(({ shifts }) => shifts.map((shift) => shift.id)));
    expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  });

  test('the only error status was 503', () => {
    expect(new Set(errorStatuses)).toEqual(new Set([503]));
  });

  test('/health reported the outage', () => {
    expect(healthDuringOutage).toBe('503 service_unavailable');
  });

  test('no pool connection has leaked, so shutdown completes', async () => {
    expect((await instances[0].stop()).exitCode).toBe(0);
  });
});
