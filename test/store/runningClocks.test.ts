import { selectJobLogs } from '@/store/records/recordsSlice';
import { removeJob } from '@/store/records/recordThunks';
import {
  saveClockedShift,
  selectRunningClock,
  setRunningClock,
} from '@/store/records/runningClocks';
import { signOut } from '@/store/session/endSession';
import { buildShift } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';

const { createPhoneWithShift, createSignedInPhone, expireTokens } = setUpPhones();

const CLOCK = { startedAt: Date.parse('2025-05-06T07:00:00Z'), breakStartedAt: null, breakMs: 0 };

async function createClockedInPhone() {
  const account = await createPhoneWithShift();
  const { phone, job } = account;
  await phone.dispatch(setRunningClock(job.id, CLOCK));
  return {
    ...account,
    getClock: () => phone.select((state) => selectRunningClock(state, job.id)),
    clockOut: () => phone.dispatch(saveClockedShift(buildShift(job.id, { date: '2025-05-06' }))),
  };
}

test('a running clock survives a restart', async () => {
  const { phone, getClock } = await createClockedInPhone();
  await phone.launch();
  expect(getClock()).toEqual(CLOCK);
});

test('a running clock survives a sign-out', async () => {
  const { phone, contact, getClock } = await createClockedInPhone();
  await phone.dispatch(signOut());
  await phone.signIn(contact);
  expect(getClock()).toEqual(CLOCK);
});

test('a running clock survives an expired token', async () => {
  const { phone, user, contact, getClock } = await createClockedInPhone();
  await expireTokens(user.id);
  await phone.sync();
  await phone.signIn(contact);
  expect(getClock()).toEqual(CLOCK);
});

test('clocking out twice saves one shift and clears the clock', async () => {
  const { phone, getClock, clockOut } = await createClockedInPhone();
  await Promise.allSettled([clockOut(), clockOut()]);
  expect(phone.listShifts().map(({ date }) => date)).toEqual(['2025-05-05', '2025-05-06']);
  expect(getClock()).toBeUndefined();
});

test('a failed clock-out leaves the clock running', async () => {
  const { phone, getClock, clockOut } = await createClockedInPhone();
  phone.storage.failOn('setItem');
  await expect(clockOut()).rejects.toMatchObject({ code: 'storage_failed' });
  expect(getClock()).toEqual(CLOCK);
});

test('removing the job clears its clock', async () => {
  const { phone, job, getClock } = await createClockedInPhone();
  await phone.dispatch(removeJob(job.id));
  expect(getClock()).toBeUndefined();
});

test('a job that another phone removed stays visible while its clock runs', async () => {
  const { phone, contact, job } = await createClockedInPhone();
  const { phone: otherPhone } = await createSignedInPhone(contact);
  await otherPhone.dispatch(removeJob(job.id));
  await otherPhone.sync();
  await phone.sync();
  expect(phone.select(selectJobLogs)).toMatchObject([{ workplace: { id: job.id }, shifts: [] }]);
});
