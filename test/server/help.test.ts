import { randomUUID } from 'node:crypto';
import { HELP_LIMITS, helpEndpoints, staffHelpEndpoints } from '@/domain/api/help';
import { meEndpoints } from '@/domain/api/me';
import { PAGE_SIZE } from '@/domain/api/pagination';
import { REPLY_NOTICES } from '@/server/messaging/messages';
import { setUserRole } from '@/server/staff/setUserRole';
import { setUpTestServer, type TestUser } from './support/testServer';

const CONTENT = { topic: 'pay', body: 'I was paid less.' } as const;

const server = setUpTestServer();
let staff: TestUser;
let teen: TestUser;
let params: { id: string };

const createRequest = (caller: TestUser, overrides = {}) =>
  caller.sendRequest(helpEndpoints.create, { body: { ...CONTENT, ...overrides } });
const replyAsTeen = (body) => teen.sendRequest(helpEndpoints.reply, { params, body });
const replyAsStaff = (body) => staff.sendRequest(staffHelpEndpoints.reply, { params, body });
const updateRequest = (body) => staff.sendRequest(staffHelpEndpoints.update, { params, body });
const listInbox = (query = {}) => staff.sendRequest(staffHelpEndpoints.list, { query });

beforeEach(async () => {
  await server.runQuery('delete from help_requests');
  [staff, teen] = await Promise.all([server.signInAsStaff(), server.signIn()]);
  params = { id: (await createRequest(teen)).id };
});

describe('creating', () => {
  test('a new request is open, and the inbox lists it with the contact', async () => {
    expect((await listInbox()).items).toMatchObject([
      {
        ...CONTENT,
        status: 'open',
        unread: true,
        assignee: null,
        teen: { contact: teen.user.contact },
      },
    ]);
  });

  test('parallel retries make one request', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => createRequest(teen, { id })));
    expect(await teen.sendRequest(helpEndpoints.list)).toHaveLength(2);
  });

  test('a retry with an edited draft keeps the stored text', async () => {
    const id = randomUUID();
    const original = await createRequest(teen, { id });
    expect(await createRequest(teen, { id, body: 'Edited' })).toEqual(original);
  });

  test('unclosed requests are limited', async () => {
    await Promise.all(
      Array.from({ length: HELP_LIMITS.unclosedRequestsPerUser - 1 }, () => createRequest(teen)),
    );
    expect(await teen.getFailure(helpEndpoints.create, { body: CONTENT })).toBe('409 quota');
    await updateRequest({ status: 'closed' });
    expect((await createRequest(teen)).status).toBe('open');
  });
});

describe('replies', () => {
  test('staff appear under a display name, never a contact', async () => {
    await staff.sendRequest(meEndpoints.update, { body: { name: 'Ruth' } });
    await replyAsStaff({ text: 'Which month?' });
    const request = await replyAsTeen({ text: 'May' });
    expect(request.replies).toMatchObject([
      { role: 'staff', by: 'Ruth', text: 'Which month?' },
      { role: 'teen', by: '', text: 'May' },
    ]);
    expect(JSON.stringify(request)).not.toContain(staff.user.contact);
  });

  test('a staff reply is unread until the teen marks it', async () => {
    await replyAsStaff({ text: 'Hello' });
    expect(await teen.sendRequest(helpEndpoints.list)).toMatchObject([{ unread: true }]);
    expect((await teen.sendRequest(helpEndpoints.markRead, { params })).unread).toBe(false);
  });

  test("a teen's reply makes a read request unread for staff", async () => {
    expect((await staff.sendRequest(staffHelpEndpoints.markRead, { params })).unread).toBe(false);
    await replyAsTeen({ text: 'Any news?' });
    expect((await listInbox()).items).toMatchObject([{ unread: true }]);
  });

  test('a staff reply assigns the request and starts it', async () => {
    expect(await replyAsStaff({ text: 'Hello' })).toMatchObject({
      status: 'in_progress',
      assignee: { id: staff.user.id },
    });
  });

  test('a retried reply is stored once', async () => {
    const body = { id: randomUUID(), text: 'Any news?' };
    await replyAsTeen(body);
    expect((await replyAsTeen(body)).replies).toMatchObject([body]);
  });

  test('a closed request takes no reply', async () => {
    await updateRequest({ status: 'closed' });
    expect(await teen.getFailure(helpEndpoints.reply, { params, body: { text: 'Hi' } })).toBe(
      '409 request_closed',
    );
  });

  test("a teen's reply limit does not stop staff from answering", async () => {
    await server.runQuery(
      `insert into help_replies (request_id, role, text) select $1, 'teen', 'Hi' from generate_series(1, $2)`,
      [params.id, HELP_LIMITS.repliesPerSide],
    );
    expect(await teen.getFailure(helpEndpoints.reply, { params, body: { text: 'Hi' } })).toBe(
      '409 quota',
    );
    expect((await replyAsStaff({ text: 'Hello' })).replies.at(-1).text).toBe('Hello');
  });
});

describe('the notice of a staff reply', () => {
  test("an e-mail holds only the fixed text, in the teen's language", async () => {
    await teen.sendRequest(meEndpoints.update, { body: { language: 'en' } });
    await replyAsStaff({ text: 'They owe you 100' });
    const { subject, text } = await server.mail.waitForMessage(teen.user.contact);
    expect([subject, text.trim()]).toEqual([REPLY_NOTICES.en.subject, REPLY_NOTICES.en.emailText]);
  });

  test('a teen with a phone number gets an SMS', async () => {
    params = { id: (await createRequest(await server.signIn('+972522345678'))).id };
    await replyAsStaff({ text: 'They owe you 100' });
    expect((await server.sms.waitForMessage('+972522345678')).text).toBe(REPLY_NOTICES.he.smsText);
  });
});

describe('the inbox', () => {
  test('filters by status and by assignee', async () => {
    const { id: unassignedId } = await createRequest(teen);
    await updateRequest({ status: 'in_progress', assigneeId: staff.user.id });
    expect((await listInbox({ status: 'in_progress' })).items).toMatchObject([params]);
    expect((await listInbox({ assignee: staff.user.id })).items).toMatchObject([params]);
    expect((await listInbox({ assignee: 'none' })).items).toMatchObject([{ id: unassignedId }]);
  });

  test('pages by latest activity', async () => {
    await server.runQuery(
      `insert into help_requests (id, user_id, topic, body, share_data) select gen_random_uuid(), $1, 'pay', 'Hi', false from generate_series(1, $2)`,
      [teen.user.id, PAGE_SIZE],
    );
    const { nextCursor } = await listInbox();
    expect(await listInbox({ cursor: nextCursor })).toMatchObject({
      items: [params],
      nextCursor: null,
    });
  });

  test('a request cannot be assigned to a teen', async () => {
    expect(
      await staff.getFailure(staffHelpEndpoints.update, {
        params,
        body: { assigneeId: teen.user.id },
      }),
    ).toBe('400 invalid_request');
  });

  test("revoking a staff member's role unassigns their requests", async () => {
    const { user: colleague } = await server.signInAsStaff();
    await updateRequest({ assigneeId: colleague.id });
    await setUserRole(server.environment.DATABASE_URL, colleague.contact, 'teen');
    expect((await listInbox()).items).toMatchObject([{ assignee: null }]);
  });
});

describe("another teen's request id", () => {
  test.each(['reply', 'setConsent', 'markRead'])('is not found by %s', async (endpointName) => {
    const before = await teen.sendRequest(helpEndpoints.list);
    const otherTeen = await server.signIn();
    const body = { text: 'Hi', shareData: true };
    expect(await otherTeen.getFailure(helpEndpoints[endpointName], { params, body })).toBe(
      '404 not_found',
    );
    expect(await teen.sendRequest(helpEndpoints.list)).toEqual(before);
  });

  test('creates an unrelated request when sent as the idempotency id', async () => {
    const request = await createRequest(await server.signIn(), { ...params, body: 'Mine' });
    expect(request.body).toBe('Mine');
    expect(await teen.sendRequest(helpEndpoints.list)).toMatchObject([CONTENT]);
  });
});
