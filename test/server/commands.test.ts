import { meEndpoints } from '@/domain/api/me';
import { syncEndpoint } from '@/domain/api/sync';
import { spawnScript } from './support/serverProcess';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

function runCommand(name: string, ...commandArguments: string[]) {
  const { DATABASE_URL } = server.environment;
  return spawnScript([`server/cli/${name}.ts`, ...commandArguments], { DATABASE_URL }).exit;
}

test('staff grant creates a staff account for a contact as typed', async () => {
  expect((await runCommand('staff', 'grant', '052-234', '5678')).exitCode).toBe(0);
  expect((await server.signIn('+972522345678')).user.role).toBe('staff');
});

test('staff revoke removes the role', async () => {
  const staff = await server.signInAsStaff();
  await runCommand('staff', 'revoke', staff.user.contact);
  expect((await staff.sendRequest(meEndpoints.get)).role).toBe('teen');
});

test('staff revoke fails for an unknown contact', async () => {
  expect(await runCommand('staff', 'revoke', 'nobody@example.org')).toEqual({
    exitCode: 1,
    output: 'No account has the contact nobody@example.org\n',
  });
});

test('rotate-epoch changes the epoch of a running server', async () => {
  const teen = await server.signIn();
  const before = await teen.sendRequest(syncEndpoint);
  const { output } = await runCommand('rotateEpoch');
  const after = await teen.sendRequest(syncEndpoint);
  expect(after.epoch).not.toBe(before.epoch);
  expect(output).toContain(after.epoch);
});
