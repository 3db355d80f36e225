import { addDays, getMonth, getMonthStart } from '@/domain/calendar';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { saveRecord } from '@/store/records/recordThunks';
import { toLocalDate } from '@/utils/localTime';
import { buildShift } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';

const { createPhoneWithShift } = setUpPhones();

async function createPaidInFullMonth(date) {
  const { phone, job } = await createPhoneWithShift();
  const shift = await phone.dispatch(saveRecord('shifts', buildShift(job.id, { date })));
  const check = { workplaceId: job.id, month: getMonth(date), computedGross: 0, paidInFull: true };
  await phone.dispatch(saveRecord('monthChecks', check));
  return {
    phone,
    job,
    shift,
    isPaidInFull: () => phone.select(selectJobLogs)[0].monthChecks[0].paidInFull,
  };
}

test('a shift worked after the answer clears paidInFull', async () => {
  const today = toLocalDate(Date.now());
  const { phone, job, isPaidInFull } = await createPaidInFullMonth(today);
  await phone.dispatch(
    saveRecord('shifts', buildShift(job.id, { date: today, start: '20:00', end: '21:00' })),
  );
  expect(isPaidInFull()).toBe(false);
});

test('a leave taken after the answer clears paidInFull', async () => {
  const today = toLocalDate(Date.now());
  const { phone, job, isPaidInFull } = await createPaidInFullMonth(today);
  await phone.dispatch(
    saveRecord('leaves', { workplaceId: job.id, kind: 'sick', from: today, to: today }),
  );
  expect(isPaidInFull()).toBe(false);
});

test('editing a shift that the answer covered keeps paidInFull', async () => {
  const { phone, shift, isPaidInFull } = await createPaidInFullMonth(toLocalDate(Date.now()));
  await phone.dispatch(saveRecord('shifts', { ...shift, note: 'edited' }, shift.id));
  expect(isPaidInFull()).toBe(true);
});

test('adding a shift to a month that was over at the answer keeps paidInFull', async () => {
  const date = addDays(getMonthStart(getMonth(toLocalDate(Date.now()))), -1);
  const { phone, job, isPaidInFull } = await createPaidInFullMonth(date);
  await phone.dispatch(saveRecord('shifts', buildShift(job.id, { date: addDays(date, -1) })));
  expect(isPaidInFull()).toBe(true);
});
