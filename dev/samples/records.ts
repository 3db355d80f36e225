import { randomUUID } from 'node:crypto';
import { staffAdEndpoints } from '@/domain/api/ads';
import { writeEndpoints } from '@/domain/api/sync';
import { getMonth, getMonthStart, offsetMonth } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import type { JobAd, JobAdContent } from '@/domain/records/jobAd';
import type { LeaveContent } from '@/domain/records/leave';
import { getMonthCheckId, type MonthCheckContent } from '@/domain/records/monthCheck';
import type { RecordKind, SyncedRecord } from '@/domain/records/recordKinds';
import type { Shift } from '@/domain/records/shift';
import type { Workplace, WorkplaceContent } from '@/domain/records/workplace';
import { getTodayInIsrael } from '@/server/time';
import type { Account } from './accounts';

export const HAIFA = { lat: 32.81841, lng: 34.9885 };

/** Writes `contents` through the API, with new sync metadata. Throws if any item is refused. */
export async function addRecords<Kind extends RecordKind>(
  account: Account,
  kind: Kind,
  contents: object[],
): Promise<SyncedRecord<Kind>[]> {
  const updatedAt = new Date().toISOString();
  const items = contents.map((content) => ({
    id: randomUUID(),
    updatedAt,
    ...content,
    writeId: randomUUID(),
  }));

  const rows = [];
  for (let index = 0; index < items.length; index += LIMITS.itemsPerWrite) {
    const body = { items: items.slice(index, index + LIMITS.itemsPerWrite) };
    const { results } = await account.sendRequest(writeEndpoints[kind as RecordKind], { body });
    for (const { row, refused } of results) {
      if (refused) throw new Error(`The server refused an item of "${kind}": ${refused}`);
      rows.push(row as SyncedRecord<Kind>);
    }
  }
  return rows;
}

export async function addWorkplace(
  teen: Account,
  overrides: Partial<WorkplaceContent> = {},
): Promise<Workplace> {
  const [workplace] = await addRecords(teen, 'workplaces', [
    {
      employer: 'Corner Café',
      type: 'food',
      status: 'active',
      startDate: getMonthStart(offsetMonth(getMonth(getTodayInIsrael()), -6)),
      hourlyWage: 40,
      travelPerDay: 0,
      ...overrides,
    },
  ]);
  return workplace;
}

export async function addShifts(
  teen: Account,
  workplace: Workplace,
  shifts: (Partial<Shift> & Pick<Shift, 'date'>)[],
): Promise<void> {
  const defaults = {
    workplaceId: workplace.id,
    start: '16:00',
    end: '20:00',
    breakMin: 0,
    createdAt: new Date().toISOString(),
  };
  await addRecords(
    teen,
    'shifts',
    shifts.map((shift) => ({ ...defaults, ...shift })),
  );
}

export async function addLeave(
  teen: Account,
  workplace: Workplace,
  leave: Omit<LeaveContent, 'workplaceId'>,
): Promise<void> {
  await addRecords(teen, 'leaves', [{ workplaceId: workplace.id, ...leave }]);
}

export async function addMonthCheck(
  teen: Account,
  workplace: Workplace,
  check: Partial<MonthCheckContent> & Pick<MonthCheckContent, 'month'>,
): Promise<void> {
  const id = getMonthCheckId(workplace.id, check.month);
  await addRecords(teen, 'monthChecks', [
    { id, workplaceId: workplace.id, computedGross: 0, ...check },
  ]);
}

export function addAd(staff: Account, overrides: Partial<JobAdContent> = {}): Promise<JobAd> {
  return staff.sendRequest(staffAdEndpoints.create, {
    body: {
      title: 'Counter staff',
      employer: 'Gelato Bar',
      type: 'food',
      description: 'Serve customers and keep the counter tidy. We train you.',
      hourlyWage: 36,
      ...HAIFA,
      city: 'Haifa',
      contactPhone: '052-2345678',
      status: 'published',
      ...overrides,
    },
  });
}
