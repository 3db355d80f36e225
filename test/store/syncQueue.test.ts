import { selectJobLogs } from '@/store/records/recordsSlice';
import { saveRecord } from '@/store/records/recordThunks';
import { selectPendingChanges, selectSyncStatus } from '@/store/sync/syncSelectors';
import { runSync } from '@/store/sync/syncThunks';
import { SYNC_INTERVAL_MS } from '@/store/sync/syncTriggers';
import { buildLeave, buildShift } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';
import type { TestPhone } from './support/testPhone';

const {
  createPhoneWithShift,
  createPhoneWithUnsentShift,
  createSignedInPhone,
  createTwoPhones,
  listServerShifts,
} = setUpPhones();

afterEach(() => jest.useRealTimers());

function waitUntilBackedUp(phone: TestPhone) {
  return phone.waitUntil((state) => selectPendingChanges(state).length === 0);
}

function countRequests(phone: TestPhone, route: string) {
  return phone.requests.filter((request) => request.route === route).length;
}

describe('triggers', () => {
  /** The network monitor reports no connection, so only the timer can start a run. */
  async function createPhoneWithFakeTimer() {
    const account = await createPhoneWithUnsentShift();
    account.phone.terminate();
    jest.useFakeTimers({
      doNotFake: [
        'Date',
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'setTimeout',
        'clearTimeout',
      ],
    });
    await account.phone.launch();
    account.phone.setOnline(false, { isServerReachable: true });
    return account;
  }

  test('an edit is sent at once', async () => {
    const { phone, contact, shift } = await createPhoneWithShift();
    await phone.dispatch(saveRecord('shifts', { ...shift, note: 'edited' }, shift.id));
    await waitUntilBackedUp(phone);
    expect(await listServerShifts(contact)).toMatchObject([{ note: 'edited' }]);
  });

  test('reconnecting sends the queue', async () => {
    const { phone, contact, unsentShift } = await createPhoneWithUnsentShift();
    phone.setOnline(true);
    await waitUntilBackedUp(phone);
    expect(await listServerShifts(contact)).toContainEqual(unsentShift);
  });

  test('a launch sends the queue', async () => {
    const { phone, contact, unsentShift } = await createPhoneWithUnsentShift();
    phone.terminate();
    phone.setOnline(true);
    await phone.launch();
    await waitUntilBackedUp(phone);
    expect(await listServerShifts(contact)).toContainEqual(unsentShift);
  });

  test("returning to the foreground reads the other phone's changes", async () => {
    const { phone, otherPhone, job } = await createTwoPhones();
    const newShift = await otherPhone.dispatch(saveRecord('shifts', buildShift(job.id)));
    await otherPhone.sync();

    phone.setForeground(true);
    await phone.waitUntil((state) => selectJobLogs(state)[0].shifts.length === 2);

    expect(phone.listShifts()).toContainEqual(newShift);
  });

  test('the timer sends the queue even when the network monitor is wrong', async () => {
    const { phone, contact, unsentShift } = await createPhoneWithFakeTimer();
    jest.advanceTimersByTime(SYNC_INTERVAL_MS);
    await waitUntilBackedUp(phone);
    expect(await listServerShifts(contact)).toContainEqual(unsentShift);
  });

  test('the timer sends nothing in the background', async () => {
    const { phone } = await createPhoneWithFakeTimer();
    const requestCount = phone.requests.length;
    phone.setForeground(false);
    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);
    expect(phone.requests).toHaveLength(requestCount);
  });

  test('triggers during a run share one further run', async () => {
    const { phone } = await createSignedInPhone();
    const response = phone.holdNextResponse('GET /sync');
    const firstRun = phone.sync();
    await response.received;
    const readCount = countRequests(phone, 'GET /sync');

    const laterRuns = [phone.sync(), phone.sync(), phone.sync()];
    response.release();
    await Promise.all([firstRun, ...laterRuns]);

    expect(countRequests(phone, 'GET /sync')).toBe(readCount + 1);
  });
});

describe('status', () => {
  test('offline, the unsent shift is listed as waiting', async () => {
    const { phone, unsentShift } = await createPhoneWithUnsentShift();
    expect(phone.select(selectSyncStatus)).toBe('offline');
    expect(phone.select(selectPendingChanges)).toEqual([
      { kind: 'shifts', record: unsentShift, employer: 'Cafe Tamar', refusal: null },
    ]);
  });

  test('it is syncing until the response arrives', async () => {
    const { phone } = await createPhoneWithUnsentShift();
    const response = phone.holdNextResponse('PUT /shifts');
    phone.setOnline(true);
    await response.received;
    expect(phone.select(selectSyncStatus)).toBe('syncing');
  });
});

describe('a refused item', () => {
  /** Corrupts one shift in transit, so that the real server refuses it. */
  async function createPhoneWithRefusedShift() {
    const account = await createPhoneWithUnsentShift();
    const { phone, job, unsentShift } = account;
    const validShift = await phone.dispatch(
      saveRecord('shifts', buildShift(job.id, { date: '2025-05-07' })),
    );
    await phone.dispatch(saveRecord('leaves', buildLeave(job.id)));

    const corruptItem = (item: { id: string }) =>
      item.id === unsentShift.id ? { ...item, start: '99:99' } : item;
    phone.interceptRequest = ({ route, input }, send) =>
      route === 'PUT /shifts'
        ? send({ body: { items: input.body.items.map(corruptItem) } })
        : send();
    phone.setOnline(false, { isServerReachable: true });
    await phone.sync();
    return { ...account, validShift };
  }

  test('blocks no other item', async () => {
    const { contact, shift, validShift } = await createPhoneWithRefusedShift();
    expect(await listServerShifts(contact)).toEqual([shift, validShift]);
  });

  test('stays queued with its reason', async () => {
    const { phone, unsentShift } = await createPhoneWithRefusedShift();
    expect(phone.select(selectSyncStatus)).toBe('refused');
    expect(phone.select(selectPendingChanges)).toMatchObject([
      { record: unsentShift, refusal: 'invalid' },
    ]);
  });

  test('is retried after a delay that doubles', async () => {
    const { phone } = await createPhoneWithRefusedShift();
    const initialCount = countRequests(phone, 'PUT /shifts');
    const retryCounts = [];

    for (const elapsedSeconds of [0, 30, 60, 90]) {
      phone.clockSkewMs = elapsedSeconds * 1000;
      await phone.dispatch(runSync());
      retryCounts.push(countRequests(phone, 'PUT /shifts') - initialCount);
    }

    expect(retryCounts).toEqual([0, 1, 1, 2]);
  });

  test("is resent at once by the user's retry", async () => {
    const { phone } = await createPhoneWithRefusedShift();
    phone.clearInterceptor();
    await phone.sync();
    expect(phone.select(selectPendingChanges)).toEqual([]);
  });
});
