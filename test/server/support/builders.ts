import { randomUUID } from 'node:crypto';
import { writeEndpoints } from '@/domain/api/sync';
import type { RecordKind } from '@/domain/records/recordKinds';
import type { ApiCaller } from './apiCaller';

const FIRST_WRITE_AT = '2026-01-05T10:00:00.000Z';

function buildMetadata() {
  return { id: randomUUID(), writeId: randomUUID(), updatedAt: FIRST_WRITE_AT, deleted: false };
}

export function buildWorkplace(overrides = {}) {
  return {
    ...buildMetadata(),
    employer: 'Cafe Gefen',
    type: 'food',
    startDate: '2026-01-01',
    status: 'active',
    hourlyWage: 32.5,
    travelPerDay: 12,
    ...overrides,
  };
}

const CHILD_CONTENT = {
  shifts: {
    date: '2026-01-05',
    start: '09:00',
    end: '13:00',
    breakMin: 0,
    createdAt: FIRST_WRITE_AT,
  },
  leaves: { kind: 'sick', from: '2026-01-06', to: '2026-01-07' },
  monthChecks: { month: '2026-01', actualPaid: 900, computedGross: 1000.55 },
  settlements: {
    endDate: '2026-01-31',
    reason: 'resigned',
    noticeGiven: true,
    lines: [],
    total: 0,
    createdAt: FIRST_WRITE_AT,
  },
};
export const CHILD_KINDS = Object.keys(CHILD_CONTENT) as (keyof typeof CHILD_CONTENT)[];

export function buildChild(kind: keyof typeof CHILD_CONTENT, workplaceId: string, overrides = {}) {
  return { ...buildMetadata(), workplaceId, ...CHILD_CONTENT[kind], ...overrides };
}

export function buildShift(workplaceId: string, overrides = {}) {
  return buildChild('shifts', workplaceId, overrides);
}

/** Returns an edit of `record` that is one second newer. */
export function buildEdit<Row extends { updatedAt: string }>(record: Row, changes = {}) {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1000).toISOString();
  return { ...record, writeId: randomUUID(), updatedAt, ...changes };
}

export function buildAd(overrides = {}) {
  return {
    title: 'Barista',
    employer: 'Cafe Gefen',
    type: 'food',
    description: 'Afternoon shifts.',
    hourlyWage: 35.55,
    lat: 32.1,
    lng: 34.8,
    city: 'Tel Aviv',
    contactPhone: '052-2345678',
    status: 'published',
    ...overrides,
  } as const;
}

export function buildArticle(overrides = {}) {
  return { category: 'pay', title: 'Tips', body: '<p>Yours.</p>', ...overrides } as const;
}

export async function writeRecords(caller: ApiCaller, kind: RecordKind, items: unknown[]) {
  const { results } = await caller.sendRequest(writeEndpoints[kind], { body: { items } });
  return results;
}

export async function createWorkplace(caller: ApiCaller, overrides = {}) {
  const workplace = buildWorkplace(overrides);
  await writeRecords(caller, 'workplaces', [workplace]);
  return workplace;
}
