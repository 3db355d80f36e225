import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer, type Server } from 'node:net';
import { listenOnLoopback } from '@/dev/loopback';
import { createUniqueEmail } from '@/dev/samples/accounts';
import { authEndpoints } from '@/domain/api/auth';
import { helpEndpoints, staffHelpEndpoints } from '@/domain/api/help';
import { createApiCaller } from './support/apiCaller';
import { setUpTestServer } from './support/testServer';

const PHONE = '0522345678';
const server = setUpTestServer();
const faultyServers: Server[] = [];

afterAll(() => faultyServers.forEach((faultyServer) => faultyServer.close()));

/** Starts an instance whose mail server and SMS gateway are both `faultyServer`. */
async function startInstanceWith(faultyServer: Server) {
  faultyServers.push(faultyServer);
  const port = await listenOnLoopback(faultyServer);
  return server.startInstance({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    SMS_GATEWAY_URL: `http://127.0.0.1:${port}`,
    DELIVERY_TIMEOUT_MS: '300',
  });
}

function createRefusingMailServer() {
  return createTcpServer((socket) => socket.end('554 No service\r\n').resume());
}

function getStartFailure(url: string, contact: string) {
  return createApiCaller(url).getFailure(authEndpoints.start, { body: { contact } });
}

test.each([
  ['a refusing mail server', createUniqueEmail(), createRefusingMailServer],
  ['a silent mail server', createUniqueEmail(), () => createTcpServer((socket) => socket.resume())],
  [
    'a refusing SMS gateway',
    PHONE,
    () => createHttpServer((_request, response) => response.writeHead(403).end()),
  ],
  ['a silent SMS gateway', PHONE, () => createHttpServer(() => {})],
])('%s gives delivery_failed', async (_title, contact, createFaultyServer) => {
  const url = await startInstanceWith(createFaultyServer());
  expect(await getStartFailure(url, contact)).toBe('502 delivery_failed');
});

test('with requireTLS, nothing is sent to a mail server that lacks STARTTLS', async () => {
  const contact = createUniqueEmail();
  const url = await server.startInstance({ SMTP_URL: `${server.mail.url}?requireTLS=true` });
  expect(await getStartFailure(url, contact)).toBe('502 delivery_failed');
  expect(server.mail.messages.map((message) => message.recipient)).not.toContain(contact);
});

test('with no SMS gateway, a phone number gives sms_unavailable', async () => {
  const url = await server.startInstance({ SMS_GATEWAY_URL: '' });
  expect(await getStartFailure(url, PHONE)).toBe('400 sms_unavailable');
});

test("failed deliveries do not use up the contact's codes", async () => {
  const contact = createUniqueEmail();
  const url = await startInstanceWith(createRefusingMailServer());
  for (let attempt = 1; attempt <= 6; attempt++) {
    await getStartFailure(url, contact);
  }
  expect((await server.signIn(contact)).user.contact).toBe(contact);
});

test('a staff reply is saved even if its notice fails', async () => {
  const teen = await server.signIn();
  const { token } = await server.signInAsStaff();
  const { id } = await teen.sendRequest(helpEndpoints.create, {
    body: { topic: 'pay', body: 'Hi' },
  });
  const staff = createApiCaller(await startInstanceWith(createRefusingMailServer()), token);
  const { replies } = await staff.sendRequest(staffHelpEndpoints.reply, {
    params: { id },
    body: { text: 'Hello' },
  });
  expect(replies).toMatchObject([{ text: 'Hello' }]);
});

test('failed deliveries do not spend the SMS budget', async () => {
  await server.runQuery('delete from rate_limits');
  await getStartFailure(await startInstanceWith(createHttpServer(() => {})), PHONE);

  const caller = createApiCaller(await server.startInstance({ SMS_DAILY_BUDGET: '1' }));
  const challenge = await caller.sendRequest(authEndpoints.start, { body: { contact: PHONE } });
  expect(challenge).toHaveProperty('challengeId');
});
