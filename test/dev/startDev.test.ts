import { createServer } from 'node:net';
import { startBackend } from '@/dev/backend';
import { listenOnLoopback } from '@/dev/loopback';
import { createTeen } from '@/dev/samples/accounts';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import { spawnScript } from '@/test/server/support/serverProcess';
import { createTestDatabase, runQuery } from '@/test/support/testDatabase';

test('an unreachable PostgreSQL stops the dev script with one helpful line', async () => {
  const server = createServer((socket) => socket.destroy()).unref();
  const port = await listenOnLoopback(server);
  const script = spawnScript(['dev/scripts/startDev.ts'], {
    DATABASE_URL: `postgres://127.0.0.1:${port}/shiftworth`,
  });
  expect(await script.exit.finally(() => server.close())).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot connect to PostgreSQL .* set DATABASE_URL .*\n$/),
  });
});

test('samples are not added to a database that has a user', async () => {
  const database = await createTestDatabase();
  const backend = await startBackend(database.url);
  try {
    await createTeen(backend, { contact: 'dana@example.org' });
    await seedSampleData(backend);
    expect(await runQuery(database.url, 'select contact from users')).toEqual([
      { contact: 'dana@example.org' },
    ]);
  } finally {
    await backend.close();
    await database.drop();
  }
});
