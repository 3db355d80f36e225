import { randomUUID } from 'node:crypto';
import { AppError } from '@/services/appError';
import { selectJobLogs } from '@/store/records/recordsSlice';
import {
  createWorkplaceIfAbsent,
  deleteRecord,
  removeJob,
  saveRecord,
} from '@/store/records/recordThunks';
import { selectLostEdits, selectSyncStatus } from '@/store/sync/syncSelectors';
import { dismissLostEdit } from '@/store/sync/syncThunks';
import { buildMonthCheck, buildSettlement, buildShift, SAMPLE_JOB } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';
import type { TestPhone } from './support/testPhone';

const { createPhoneWithShift, createPhoneWithUnsentShift, createTwoPhones, listServerShifts } =
  setUpPhones();

const DAY_MS = 24 * 60 * 60 * 1000;

async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.sync();
  }
}

async function createTwoOfflinePhones() {
  const account = await createTwoPhones();
  account.phone.setOnline(false);
  account.otherPhone.setOnline(false);
  // Its edits are then the later ones, however quickly a test makes them.
  account.otherPhone.clockSkewMs = 60_000;
  return account;
}

describe('unreliable requests', () => {
  test('a lost response makes no duplicate', async () => {
    const { phone, contact, shift, unsentShift } = await createPhoneWithUnsentShift();
    phone.dropResponses('PUT /shifts');
    await syncInOrder(phone);

    phone.clearInterceptor();
    await phone.sync();

    expect(phone.select(selectSyncStatus)).toBe('backedUp');
    expect(await listServerShifts(contact)).toEqual([shift, unsentShift]);
  });

  test('an edit made during a request is not cleared by its response', async () => {
    const { phone, contact, shift } = await createPhoneWithShift();
    const response = phone.holdNextResponse('PUT /shifts');
    await phone.dispatch(saveRecord('shifts', { ...shift, note: 'first' }, shift.id));
    await response.received;

    await phone.dispatch(saveRecord('shifts', { ...shift, note: 'second' }, shift.id));
    response.release();
    await phone.sync();

    expect(await listServerShifts(contact)).toMatchObject([{ note: 'second' }]);
  });
});

describe('wrong clocks', () => {
  test('a shift from a clock that is a day ahead is stored with no future time', async () => {
    const { phone, contact, job } = await createPhoneWithShift();
    phone.clockSkewMs = DAY_MS;
    await phone.dispatch(saveRecord('shifts', buildShift(job.id, { date: '2025-05-06' })));
    await phone.sync();

    const [, storedShift] = await listServerShifts(contact);
    expect(Date.parse(storedShift.updatedAt)).toBeLessThanOrEqual(Date.now());
    expect(Date.parse(storedShift.createdAt!)).toBeLessThanOrEqual(Date.now());
  });

  test('an edit from a clock that is a day behind replaces the version it was made on', async () => {
    const { otherPhone, contact, shift } = await createTwoPhones();
    otherPhone.clockSkewMs = -DAY_MS;
    await otherPhone.dispatch(saveRecord('shifts', { ...shift, note: 'edited' }, shift.id));
    await otherPhone.sync();
    expect(await listServerShifts(contact)).toMatchObject([{ note: 'edited' }]);
  });

  test("after one write, a slow clock's stamps follow the server's", async () => {
    const { phone, job } = await createPhoneWithShift();
    phone.clockSkewMs = -DAY_MS;
    await phone.dispatch(saveRecord('shifts', buildShift(job.id)));
    await phone.sync();

    const shift = await phone.dispatch(saveRecord('shifts', buildShift(job.id)));

    expect(Math.abs(Date.parse(shift.updatedAt) - Date.now())).toBeLessThan(60_000);
  });

  test('a response that arrives a day late does not make a correct clock look fast', async () => {
    const { phone, job } = await createPhoneWithUnsentShift();
    const response = phone.holdNextResponse('PUT /shifts');
    phone.setOnline(true);
    await response.received;
    phone.clockSkewMs = DAY_MS;
    // The real server's clock does not advance by a day, so no later response may reach the phone.
    phone.interceptRequest = () => Promise.reject(new AppError('network'));
    response.release();
    await phone.sync();

    const savedAfter = Date.now() + DAY_MS;
    const shift = await phone.dispatch(saveRecord('shifts', buildShift(job.id)));

    expect(Date.parse(shift.createdAt!)).toBeGreaterThanOrEqual(savedAfter);
  });
});

describe('two phones', () => {
  async function createLostEdit() {
    const { phone, otherPhone, shift } = await createTwoOfflinePhones();
    await phone.dispatch(saveRecord('shifts', { ...shift, note: 'earlier' }, shift.id));
    await otherPhone.dispatch(saveRecord('shifts', { ...shift, note: 'later' }, shift.id));
    await syncInOrder(otherPhone, phone);
    return { phone, shift };
  }

  test('the later edit wins, even when it is sent first', async () => {
    const { phone } = await createLostEdit();
    expect(phone.listShifts()).toMatchObject([{ note: 'later' }]);
  });

  test('the edit that lost is reported, also after a restart', async () => {
    const { phone } = await createLostEdit();
    await phone.launch();
    expect(phone.select(selectLostEdits)).toMatchObject([
      { kind: 'shifts', employer: 'Cafe Tamar', record: { note: 'earlier' } },
    ]);
  });

  test('a lost edit can be dismissed', async () => {
    const { phone, shift } = await createLostEdit();
    await phone.dispatch(dismissLostEdit(shift.id));
    expect(phone.select(selectLostEdits)).toEqual([]);
  });

  test('deleting the same shift on both is not a lost edit', async () => {
    const { phone, otherPhone, shift } = await createTwoOfflinePhones();
    await phone.dispatch(deleteRecord('shifts', shift.id));
    await otherPhone.dispatch(deleteRecord('shifts', shift.id));
    await syncInOrder(otherPhone, phone);
    expect(phone.select(selectLostEdits)).toEqual([]);
  });

  test('overlapping shifts are both kept', async () => {
    const { phone, otherPhone, job } = await createTwoOfflinePhones();
    await phone.dispatch(
      saveRecord('shifts', buildShift(job.id, { start: '15:00', end: '18:00' })),
    );
    await otherPhone.dispatch(
      saveRecord('shifts', buildShift(job.id, { start: '16:00', end: '19:00' })),
    );
    await syncInOrder(phone, otherPhone);
    expect(otherPhone.listShifts().map(({ start }) => start)).toEqual(['10:00', '15:00', '16:00']);
  });

  test('checking the same month makes one record', async () => {
    const { phone, otherPhone, job } = await createTwoOfflinePhones();
    await phone.dispatch(saveRecord('monthChecks', buildMonthCheck(job.id, 800)));
    await otherPhone.dispatch(saveRecord('monthChecks', buildMonthCheck(job.id, 900)));
    await syncInOrder(otherPhone, phone);
    expect(phone.select(selectJobLogs)[0].monthChecks).toMatchObject([{ actualPaid: 900 }]);
  });

  test("a removed job reappears when the other phone's shift arrives", async () => {
    const { phone, otherPhone, job } = await createTwoOfflinePhones();
    await phone.dispatch(removeJob(job.id));
    const lateShift = await otherPhone.dispatch(saveRecord('shifts', buildShift(job.id)));
    await syncInOrder(phone, otherPhone, phone);
    expect(phone.select(selectJobLogs)).toMatchObject([
      { workplace: { employer: job.employer, deleted: false }, shifts: [lateShift] },
    ]);
  });

  test('a stale edit of the job does not reopen it', async () => {
    const { phone, otherPhone, job } = await createTwoOfflinePhones();
    await phone.dispatch(saveRecord('settlements', buildSettlement(job.id)));
    await otherPhone.dispatch(saveRecord('workplaces', { ...job, hourlyWage: 35 }, job.id));
    await syncInOrder(phone, otherPhone);
    expect(otherPhone.select(selectJobLogs)[0].workplace).toMatchObject({
      status: 'ended',
      hourlyWage: 35,
    });
  });
});

describe('applying to an ad', () => {
  const application = { ...SAMPLE_JOB, status: 'applied' } as const;

  test('it does not change a job that already exists', async () => {
    const { phone, job } = await createPhoneWithShift();
    await phone.dispatch(createWorkplaceIfAbsent(application, job.id));
    expect(phone.select(selectJobLogs)).toMatchObject([{ workplace: job }]);
  });

  test("a stale phone's later application loses, silently, to the active job", async () => {
    const { phone, otherPhone } = await createTwoOfflinePhones();
    const job = await phone.dispatch(saveRecord('workplaces', SAMPLE_JOB, randomUUID()));
    await otherPhone.dispatch(createWorkplaceIfAbsent(application, job.id));

    await syncInOrder(phone, otherPhone);

    expect(otherPhone.select(selectJobLogs).map((log) => log.workplace)).toContainEqual(job);
    expect(otherPhone.select(selectLostEdits)).toEqual([]);
  });
});

test('a read refreshes the offset after a fast clock is corrected', async () => {
  const { phone, job } = await createPhoneWithShift();
  phone.clockSkewMs = 3 * DAY_MS;
  await phone.dispatch(saveRecord('shifts', buildShift(job.id, { date: '2025-05-06' })));
  await phone.sync();

  phone.clockSkewMs = 0;
  await phone.sync();
  const earliestTime = Date.now();
  const shift = await phone.dispatch(
    saveRecord('shifts', buildShift(job.id, { date: '2025-05-07' })),
  );

  expect(Date.parse(shift.createdAt)).toBeGreaterThanOrEqual(earliestTime);
});
