import { LIMITS } from '@/domain/limits';
import { selectJobLog, selectJobLogs } from '@/store/records/recordsSlice';
import {
  deleteRecord,
  removeJob,
  restoreRecord,
  saveRecord,
  saveRecords,
} from '@/store/records/recordThunks';
import { selectSyncStatus } from '@/store/sync/syncSelectors';
import {
  buildLeave,
  buildMonthCheck,
  buildSettlement,
  buildShift,
  buildShifts,
  SAMPLE_JOB,
} from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';

const { createPhoneWithShift, createPhoneWithUnsentShift, listServerShifts } = setUpPhones();

describe('saving and deleting', () => {
  test('shifts are sorted by date, then start', async () => {
    const { phone, job } = await createPhoneWithShift();
    await phone.dispatch(
      saveRecords('shifts', [
        buildShift(job.id, { start: '07:00', end: '09:00' }),
        buildShift(job.id, { date: '2025-05-04', start: '12:00' }),
      ]),
    );
    expect(phone.listShifts().map(({ date, start }) => `${date} ${start}`)).toEqual([
      '2025-05-04 12:00',
      '2025-05-05 07:00',
      '2025-05-05 10:00',
    ]);
  });

  test('an edit keeps the id and createdAt', async () => {
    const { phone, job, shift } = await createPhoneWithShift();
    await phone.dispatch(saveRecord('shifts', buildShift(job.id, { end: '15:00' }), shift.id));
    expect(phone.listShifts()).toMatchObject([
      { id: shift.id, createdAt: shift.createdAt, end: '15:00' },
    ]);
  });

  test('a copy of a shift is a new record with its own createdAt', async () => {
    const { phone, shift } = await createPhoneWithShift();
    phone.clockSkewMs = 60_000;
    const copy = await phone.dispatch(saveRecord('shifts', { ...shift, date: '2025-05-06' }));
    expect(phone.listShifts()).toEqual([shift, copy]);
    expect(copy.createdAt).not.toBe(shift.createdAt);
  });

  test("a deleted shift's content leaves the phone", async () => {
    const { phone, shift } = await createPhoneWithShift();
    await phone.dispatch(deleteRecord('shifts', shift.id));
    expect(phone.listShifts()).toEqual([]);
    expect(phone.storage.dump()).not.toContain(shift.note);
  });

  test('Undo after a synced deletion restores the shift with its createdAt', async () => {
    const { phone, contact, shift } = await createPhoneWithShift();
    await phone.dispatch(deleteRecord('shifts', shift.id));
    await phone.sync();

    await phone.dispatch(restoreRecord('shifts', shift));
    await phone.sync();

    expect(await listServerShifts(contact)).toMatchObject([
      { id: shift.id, note: shift.note, createdAt: shift.createdAt },
    ]);
  });

  test("removing a job deletes its records and no other job's", async () => {
    const { phone, job } = await createPhoneWithShift();
    await phone.dispatch(saveRecord('leaves', buildLeave(job.id)));
    await phone.dispatch(saveRecord('monthChecks', buildMonthCheck(job.id, 900)));
    await phone.dispatch(saveRecord('settlements', buildSettlement(job.id)));
    const otherJob = await phone.dispatch(saveRecord('workplaces', SAMPLE_JOB));
    const otherShift = await phone.dispatch(saveRecord('shifts', buildShift(otherJob.id)));

    await phone.dispatch(removeJob(job.id));

    expect(phone.select(selectJobLogs)).toMatchObject([
      { workplace: otherJob, shifts: [otherShift] },
    ]);
  });

  test('a job is ended exactly while it has a settlement', async () => {
    const { phone, job } = await createPhoneWithShift();
    const settlement = await phone.dispatch(saveRecord('settlements', buildSettlement(job.id)));
    expect(phone.select(selectJobLogs)[0].workplace.status).toBe('ended');

    await phone.dispatch(deleteRecord('settlements', settlement.id));
    expect(phone.select(selectJobLogs)[0].workplace.status).toBe('active');
  });

  test('one invalid shift rejects its whole batch', async () => {
    const { phone, job, shift } = await createPhoneWithShift();
    const contents = [buildShift(job.id), buildShift(job.id, { breakMin: 600 })];
    await expect(phone.dispatch(saveRecords('shifts', contents))).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(phone.listShifts()).toEqual([shift]);
  });

  test('a shift of an unknown job is rejected', async () => {
    const { phone, user } = await createPhoneWithShift();
    await expect(phone.dispatch(saveRecord('shifts', buildShift(user.id)))).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('limits', () => {
  async function createFullPhone() {
    const account = await createPhoneWithShift();
    account.phone.setOnline(false);
    const contents = buildShifts(account.job.id, LIMITS.liveRecordsPerUser.shifts - 1);
    await account.phone.dispatch(saveRecords('shifts', contents));
    return account;
  }

  test('one shift past the limit is refused', async () => {
    const { phone, job } = await createFullPhone();
    await expect(phone.dispatch(saveRecord('shifts', buildShift(job.id)))).rejects.toMatchObject({
      code: 'quota',
    });
  });

  test('a shift can still be edited at the limit', async () => {
    const { phone, shift } = await createFullPhone();
    await phone.dispatch(saveRecord('shifts', { ...shift, end: '15:00' }, shift.id));
    expect(phone.listShifts().at(-1)).toMatchObject({ id: shift.id, end: '15:00' });
  });

  test('a full log syncs to a new phone', async () => {
    const { phone, contact } = await createFullPhone();
    phone.setOnline(true);
    await phone.sync();
    expect(await listServerShifts(contact)).toHaveLength(LIMITS.liveRecordsPerUser.shifts);
  });

  test('the size limit counts bytes, not characters', async () => {
    const { phone, job } = await createPhoneWithShift();
    // About 1.5 million characters, but 2 million bytes.
    const contents = buildShifts(job.id, 2500, { note: 'א'.repeat(LIMITS.noteLength) });
    await expect(phone.dispatch(saveRecords('shifts', contents))).rejects.toMatchObject({
      code: 'quota',
    });
  });
});

describe('identity', () => {
  test("the server's acknowledgement changes no job log", async () => {
    const { phone, job } = await createPhoneWithUnsentShift();
    await phone.dispatch(saveRecord('workplaces', { ...job, adId: undefined }, job.id));
    await phone.dispatch(saveRecord('settlements', buildSettlement(job.id)));
    const jobLogs = phone.select(selectJobLogs);

    phone.setOnline(true);
    await phone.sync();

    expect(phone.select(selectSyncStatus)).toBe('backedUp');
    expect(phone.select(selectJobLogs)).toBe(jobLogs);
  });

  test("a new shift leaves another job's log unchanged", async () => {
    const { phone, job } = await createPhoneWithShift();
    const log = phone.select((state) => selectJobLog(state, job.id));
    const otherJob = await phone.dispatch(saveRecord('workplaces', SAMPLE_JOB));
    await phone.dispatch(saveRecord('shifts', buildShift(otherJob.id)));
    expect(phone.select((state) => selectJobLog(state, job.id))).toBe(log);
  });

  test("a month check leaves the job's workplace and shifts unchanged", async () => {
    const { phone, job } = await createPhoneWithShift();
    const [logBefore] = phone.select(selectJobLogs);
    await phone.dispatch(saveRecord('monthChecks', buildMonthCheck(job.id, 900)));
    const [logAfter] = phone.select(selectJobLogs);
    expect(logAfter.workplace).toBe(logBefore.workplace);
    expect(logAfter.shifts).toBe(logBefore.shifts);
  });
});
