import { selectRateTables } from '@/store/caches/cachesSlice';
import { saveRecord } from '@/store/records/recordThunks';
import { signOut } from '@/store/session/endSession';
import { loadStoredData } from '@/store/session/loadStoredData';
import { selectLoadStatus, selectUser } from '@/store/session/sessionSlice';
import { selectPendingChanges } from '@/store/sync/syncSelectors';
import { createDeferred } from './support/deferred';
import { buildShift } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';

const { createPhoneWithShift, createPhoneWithUnsentShift, listServerShifts } = setUpPhones();

afterEach(() => jest.useRealTimers());

describe('reading', () => {
  test('a restart while offline keeps the user and the unsent shift', async () => {
    const { phone, user, shift, unsentShift } = await createPhoneWithUnsentShift();
    await phone.launch();
    expect(phone.select(selectUser)).toEqual(user);
    expect(phone.listShifts()).toEqual([shift, unsentShift]);
  });

  test.each(['storage', 'secureStorage'] as const)(
    'a failed read of %s overwrites nothing',
    async (storageName) => {
      const { phone } = await createPhoneWithUnsentShift();
      const dumpsBefore = [phone.storage.dump(), phone.secureStorage.dump()];
      phone[storageName].failOn('getItem');

      await phone.launch();
      phone.setOnline(true);
      await phone.sync();

      expect(phone.select(selectLoadStatus)).toBe('failed');
      expect([phone.storage.dump(), phone.secureStorage.dump()]).toEqual(dumpsBefore);
    },
  );

  test('a retry after a failed read loads the records', async () => {
    const { phone, shift, unsentShift } = await createPhoneWithUnsentShift();
    phone.storage.failOn('getItem', 'records');
    await phone.launch();

    phone.storage.clearFaults();
    await phone.dispatch(loadStoredData());

    expect(phone.select(selectLoadStatus)).toBe('ready');
    expect(phone.listShifts()).toEqual([shift, unsentShift]);
  });

  test('a read that takes ten minutes overwrites nothing', async () => {
    const { phone, shift, unsentShift } = await createPhoneWithUnsentShift();
    const dumpBefore = phone.storage.dump();
    const slowRead = createDeferred();
    phone.storage.beforeOperation = (operation, key) =>
      operation === 'getItem' && key.includes('records') && slowRead.promise;
    phone.terminate();
    jest.useFakeTimers();

    const launch = phone.launch();
    await jest.advanceTimersByTimeAsync(10 * 60_000);
    expect(phone.select(selectLoadStatus)).toBe('loading');
    slowRead.resolve();
    await launch;

    expect(phone.storage.dump()).toBe(dumpBefore);
    expect(phone.listShifts()).toEqual([shift, unsentShift]);
  });

  test.each([
    ['truncated', (json: string) => json.slice(0, -20)],
    ['empty', () => ''],
    ['of a newer format', (json: string) => json.replace('"version":1', '"version":2')],
    ['of another shape', (json: string) => json.replace('"shifts":', '"renamed":')],
  ])('records that are %s are reported and kept', async (_description, corrupt) => {
    const { phone, user } = await createPhoneWithShift();
    const key = `persist:records:${user.id}`;
    const corruptJson = corrupt(phone.storage.values.get(key)!);
    phone.storage.values.set(key, corruptJson);

    await phone.launch();
    await phone.sync();

    expect(phone.select(selectLoadStatus)).toBe('failed');
    expect(phone.storage.values.get(key)).toBe(corruptJson);
  });

  test('a sign-in that cannot read the unsent records fails and keeps them', async () => {
    const { phone, contact } = await createPhoneWithUnsentShift();
    await phone.dispatch(signOut());
    phone.setOnline(true);
    const dumpBefore = phone.storage.dump();
    phone.storage.failOn('getItem', 'records');

    await expect(phone.signIn(contact)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(phone.storage.dump()).toBe(dumpBefore);
  });

  test('a corrupt cache does not block the launch, and is downloaded again', async () => {
    const { phone } = await createPhoneWithShift();
    const rateTables = phone.select(selectRateTables);
    phone.storage.values.set('persist:rateTables', '{');

    await phone.launch();
    await phone.sync();

    expect(phone.select(selectLoadStatus)).toBe('ready');
    expect(phone.select(selectRateTables)).toEqual(rateTables);
  });
});

describe('writing', () => {
  test('a shift is not shown until storage has it', async () => {
    const { phone, job, shift } = await createPhoneWithShift();
    const writeStarted = createDeferred();
    phone.storage.beforeOperation = () => {
      writeStarted.resolve();
      return createDeferred().promise;
    };
    const onSaved = jest.fn();

    void phone.dispatch(saveRecord('shifts', buildShift(job.id))).then(onSaved);
    await writeStarted.promise;
    await new Promise(setImmediate);

    expect(onSaved).not.toHaveBeenCalled();
    expect(phone.listShifts()).toEqual([shift]);
  });

  test('a failed write rejects and changes nothing', async () => {
    const { phone, job, shift } = await createPhoneWithShift();
    phone.storage.failOn('setItem');

    await expect(phone.dispatch(saveRecord('shifts', buildShift(job.id)))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(phone.listShifts()).toEqual([shift]);
    expect(phone.select(selectPendingChanges)).toEqual([]);
  });

  test('retrying a failed save makes no duplicate', async () => {
    const { phone, contact, job, shift } = await createPhoneWithShift();
    const save = saveRecord('shifts', buildShift(job.id, { date: '2025-05-06' }));
    phone.storage.failOn('setItem');
    await expect(phone.dispatch(save)).rejects.toThrow();

    phone.storage.clearFaults();
    const savedShift = await phone.dispatch(save);
    await phone.sync();

    expect(await listServerShifts(contact)).toEqual([shift, savedShift]);
  });

  test('concurrent saves all reach storage', async () => {
    const { phone, job } = await createPhoneWithShift();
    phone.setOnline(false);
    const dates = ['2025-05-06', '2025-05-07', '2025-05-08'];

    await Promise.all(
      dates.map((date) => phone.dispatch(saveRecord('shifts', buildShift(job.id, { date })))),
    );
    await phone.launch();

    expect(phone.listShifts().map(({ date }) => date)).toEqual(['2025-05-05', ...dates]);
  });

  test('a change stays queued when its acknowledgement cannot be stored', async () => {
    const { phone, unsentShift } = await createPhoneWithUnsentShift();
    phone.storage.failOn('setItem');
    phone.setOnline(true);
    await phone.sync();
    expect(phone.select(selectPendingChanges)).toMatchObject([{ record: unsentShift }]);
  });
});
