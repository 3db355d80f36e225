import { randomUUID } from 'node:crypto';
import { staffHelpEndpoints } from '@/domain/api/help';
import { createApp } from '@/server/http/createApp';
import { registerRoutes } from '@/server/registerRoutes';
import { createServerContext } from '@/server/serverContext';
import { parseSettings } from '@/server/settings';
import { setUserRole } from '@/server/staff/setUserRole';
import { type ApiCaller, createApiCaller } from './support/apiCaller';
import { setUpTestServer } from './support/testServer';

const PUBLIC_ROUTES = ['GET /health', 'HEAD /health', 'POST /auth/start', 'POST /auth/verify'];

const server = setUpTestServer();
const routeTable: { method: string; url: string }[] = [];

beforeAll(async () => {
  const settings = parseSettings(server.environment);
  const app = createApp(settings);
  app.addHook('onRoute', ({ method, url }) => {
    // The CORS preflight route returns no data.
    if (method !== 'OPTIONS') routeTable.push({ method, url });
  });
  await app.register(registerRoutes, createServerContext(settings));
  await app.close();
});

async function listRoutesWithOtherStatus(
  caller: ApiCaller,
  routes: typeof routeTable,
  status: number,
) {
  const params = { id: randomUUID(), language: 'he' };
  const names = [];
  for (const route of routes) {
    const response = await caller.fetchResponse(route, { params });
    if (response.status !== status) names.push(`${route.method} ${route.url}`);
  }
  return names.sort();
}

test.each([
  ['a missing', undefined],
  ['an unknown', 'unknown-token'],
])('every route but the public ones refuses %s token', async (_title, token) => {
  const caller = createApiCaller(server.url, token);
  expect(routeTable.length).toBeGreaterThan(40);
  expect(await listRoutesWithOtherStatus(caller, routeTable, 401)).toEqual(PUBLIC_ROUTES);
});

test('every staff route refuses a teen', async () => {
  const staffRoutes = routeTable.filter((route) => route.url.startsWith('/staff'));
  expect(staffRoutes.length).toBeGreaterThan(15);
  expect(await listRoutesWithOtherStatus(await server.signIn(), staffRoutes, 403)).toEqual([]);
});

test('a percent-encoded staff URL refuses a teen', async () => {
  const teen = await server.signIn();
  expect(await teen.getFailure({ method: 'GET', url: '/%73taff/help' })).toBe('403 forbidden');
});

test('revoking the role takes effect on the next request', async () => {
  const staff = await server.signInAsStaff();
  await staff.sendRequest(staffHelpEndpoints.list);
  await setUserRole(server.environment.DATABASE_URL, staff.user.contact, 'teen');
  expect(await staff.getFailure(staffHelpEndpoints.list)).toBe('403 forbidden');
});
