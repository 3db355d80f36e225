import { helpEndpoints } from '@/domain/api/help';
import {
  addDays,
  getMonth,
  getMonthStart,
  getWeekday,
  listDates,
  offsetMonth,
} from '@/domain/calendar';
import type { Workplace } from '@/domain/records/workplace';
import { runWithConnection } from '@/server/db/database';
import { users } from '@/server/me/tables';
import { getTodayInIsrael } from '@/server/time';
import type { Backend } from '../backend';
import { type Account, createStaff, createTeen } from './accounts';
import { addAd, addLeave, addMonthCheck, addShifts, addWorkplace } from './records';
import { SAMPLE_ADS } from './sampleAds';

export const SAMPLE_CONTACTS = { teen: 'noa@example.org', staff: 'maya@example.org' };

/** Keyed by weekday: Mondays and Wednesdays. */
const WEEKLY_SHIFTS = new Map([
  [1, { start: '17:00', end: '22:00', breakMin: 0 }],
  [3, { start: '17:00', end: '22:00', breakMin: 0 }],
]);

/** A Thursday with overtime and a Saturday, which give the payslip and the alerts more to show. */
const UNUSUAL_SHIFTS = new Map([
  [4, { start: '09:00', end: '18:45', breakMin: 45 }],
  [6, { start: '10:00', end: '15:00', breakMin: 0 }],
]);

function getMonthAgo(monthCount: number): string {
  return offsetMonth(getMonth(getTodayInIsrael()), -monthCount);
}

function listShifts(dates: string[], shiftsByWeekday: typeof WEEKLY_SHIFTS): { date: string }[] {
  return dates.flatMap((date) => {
    const times = shiftsByWeekday.get(getWeekday(date));
    const createdAt = `${date}T20:30:00Z`;
    return times ? [{ date, ...times, createdAt, updatedAt: createdAt }] : [];
  });
}

async function addSampleJob(teen: Account): Promise<Workplace> {
  const startDate = getMonthStart(getMonthAgo(7));
  const job = await addWorkplace(teen, { startDate, hourlyWage: 32, travelPerDay: 12 });

  const vacation = { from: `${getMonthAgo(4)}-08`, to: `${getMonthAgo(4)}-14` };
  await addLeave(teen, job, { kind: 'vacation', ...vacation });

  const workDates = listDates(startDate, addDays(getTodayInIsrael(), -1)).filter(
    (date) => date < vacation.from || date > vacation.to,
  );
  await addShifts(teen, job, [
    ...listShifts(workDates, WEEKLY_SHIFTS),
    ...listShifts(listDates(`${getMonthAgo(1)}-20`, `${getMonthAgo(1)}-26`), UNUSUAL_SHIFTS),
  ]);

  for (const monthCount of [7, 6, 5, 4, 3]) {
    await addMonthCheck(teen, job, { month: getMonthAgo(monthCount), paidInFull: true });
  }
  await addMonthCheck(teen, job, { month: getMonthAgo(2), actualPaid: 1280 });
  return job;
}

/** Adds the samples through the API, unless the database already has users. */
export async function seedSampleData(backend: Backend): Promise<void> {
  const userCount = await runWithConnection(backend.databaseUrl, (db) => db.$count(users));
  if (userCount > 0) return;

  const staff = await createStaff(backend, { contact: SAMPLE_CONTACTS.staff });
  for (const ad of SAMPLE_ADS) await addAd(staff, ad);

  const teen = await createTeen(backend, {
    contact: SAMPLE_CONTACTS.teen,
    name: 'Noa',
    prefTypes: ['food', 'childcare'],
  });
  const job = await addSampleJob(teen);
  await teen.sendRequest(helpEndpoints.create, {
    body: {
      topic: 'pay',
      workplaceId: job.id,
      shareData: true,
      body: "My payslip has no line for travel. Shouldn't they pay for the bus?",
    },
  });
}
