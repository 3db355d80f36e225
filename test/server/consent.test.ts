import { randomUUID } from 'node:crypto';
import { helpEndpoints, staffHelpEndpoints } from '@/domain/api/help';
import { meEndpoints } from '@/domain/api/me';
import { addMonths } from '@/domain/calendar';
import { rotateEpoch } from '@/server/sync/epoch';
import { getTodayInIsrael } from '@/server/time';
import {
  buildChild,
  buildEdit,
  buildShift,
  createWorkplace,
  writeRecords,
} from './support/builders';
import { setUpTestServer, type TestUser } from './support/testServer';

const birthDate = addMonths(getTodayInIsrael(), -16 * 12);
const server = setUpTestServer();
let staff: TestUser;
let teen: TestUser;
let workplace;
let params: { id: string };

beforeEach(async () => {
  [staff, teen] = await Promise.all([server.signInAsStaff(), server.signIn()]);
  await teen.sendRequest(meEndpoints.update, { body: { birthDate } });
  workplace = await createWorkplace(teen);
});

async function createRequest(overrides = {}, caller = teen) {
  const body = { topic: 'pay', body: 'Help', workplaceId: workplace.id, ...overrides };
  params = { id: (await caller.sendRequest(helpEndpoints.create, { body })).id };
}

const setConsent = (shareData: boolean) =>
  teen.sendRequest(helpEndpoints.setConsent, { params, body: { shareData } });
const setStatus = (status) =>
  staff.sendRequest(staffHelpEndpoints.update, { params, body: { status } });
const getSharedJob = () => staff.sendRequest(staffHelpEndpoints.getSharedJob, { params });
const getSharedJobFailure = () => staff.getFailure(staffHelpEndpoints.getSharedJob, { params });

async function expectJobHiddenFromStaff() {
  expect(await getSharedJobFailure()).toBe('403 consent_required');
  for (const endpoint of Object.values(staffHelpEndpoints)) {
    const body = endpoint.method === 'GET' ? undefined : { text: 'Hello', shareData: true };
    const response = await staff.fetchResponse(endpoint, { params, body });
    expect(await response.text()).not.toMatch(
      new RegExp(`${workplace.id}|${workplace.employer}|${birthDate}`),
    );
  }
}

describe("no staff route returns the job's data", () => {
  test('by default', async () => {
    await createRequest();
    await expectJobHiddenFromStaff();
  });

  test('after consent is withdrawn', async () => {
    await createRequest({ shareData: true });
    await setConsent(false);
    await expectJobHiddenFromStaff();
  });

  test('after a late retry of a request whose consent was withdrawn', async () => {
    const content = { id: randomUUID(), shareData: true };
    await createRequest(content);
    await setConsent(false);
    await createRequest(content);
    await expectJobHiddenFromStaff();
  });

  test('after a retry without consent, even if staff have already started', async () => {
    const id = randomUUID();
    await createRequest({ id, shareData: true });
    await setStatus('in_progress');
    await createRequest({ id, shareData: false });
    await expectJobHiddenFromStaff();
  });

  test('after a restore, which could have undone a withdrawal', async () => {
    await createRequest({ shareData: true });
    await rotateEpoch(server.environment.DATABASE_URL);
    await expectJobHiddenFromStaff();
  });

  test('after the request is closed, even if staff reopen it', async () => {
    await createRequest({ shareData: true });
    await setStatus('closed');
    await setStatus('open');
    await expectJobHiddenFromStaff();
  });
});

describe('with consent', () => {
  test('staff read the live records of that one job', async () => {
    await createRequest();
    await setConsent(true);
    const otherWorkplace = await createWorkplace(teen);
    const shift = buildShift(workplace.id);
    await writeRecords(teen, 'shifts', [
      shift,
      buildShift(otherWorkplace.id),
      buildShift(workplace.id, { deleted: true }),
    ]);
    expect(await getSharedJob()).toMatchObject({
      birthDate,
      log: { workplace, shifts: [shift], settlement: null },
    });
  });

  test('a job with a settlement is ended', async () => {
    await createRequest({ shareData: true });
    const settlement = buildChild('settlements', workplace.id);
    await writeRecords(teen, 'settlements', [settlement]);
    expect((await getSharedJob()).log).toMatchObject({
      workplace: { status: 'ended' },
      settlement,
    });
  });

  test('a removed job is not found', async () => {
    await createRequest({ shareData: true });
    await writeRecords(teen, 'workplaces', [buildEdit(workplace, { deleted: true })]);
    expect(await getSharedJobFailure()).toBe('404 not_found');
  });

  test("a removed job is shared again once another phone's shift arrives", async () => {
    await createRequest({ shareData: true });
    await writeRecords(teen, 'workplaces', [buildEdit(workplace, { deleted: true })]);
    await writeRecords(teen, 'shifts', [buildShift(workplace.id)]);
    expect((await getSharedJob()).log.workplace.deleted).toBe(false);
  });

  test("a teen cannot share another teen's job", async () => {
    const otherTeen = await server.signIn();
    await otherTeen.sendRequest(meEndpoints.update, { body: { birthDate } });
    await createRequest({ shareData: true }, otherTeen);
    expect(await getSharedJobFailure()).toBe('404 not_found');
  });
});

test('consent cannot be given on a closed request', async () => {
  await createRequest();
  await setStatus('closed');
  expect(
    await teen.getFailure(helpEndpoints.setConsent, { params, body: { shareData: true } }),
  ).toBe('409 request_closed');
});
