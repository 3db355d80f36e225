import { addDays } from '@/domain/calendar';

export const SAMPLE_JOB = {
  employer: 'Cafe Tamar',
  type: 'food',
  startDate: '2025-05-01',
  status: 'active',
  hourlyWage: 32,
  travelPerDay: 12,
} as const;

export function buildShift(workplaceId: string, overrides = {}) {
  return {
    workplaceId,
    date: '2025-05-05',
    start: '10:00',
    end: '14:00',
    breakMin: 0,
    ...overrides,
  };
}

/** One shift a day. */
export function buildShifts(workplaceId: string, shiftCount: number, overrides = {}) {
  return Array.from({ length: shiftCount }, (_, index) =>
    buildShift(workplaceId, { date: addDays('2014-01-01', index), ...overrides }),
  );
}

export function buildLeave(workplaceId: string) {
  return { workplaceId, kind: 'sick' as const, from: '2025-05-12', to: '2025-05-13' };
}

export function buildMonthCheck(workplaceId: string, actualPaid: number) {
  return { workplaceId, month: '2025-05', actualPaid, computedGross: 1000 };
}

export function buildSettlement(workplaceId: string, total = 140) {
  return {
    workplaceId,
    endDate: '2025-06-30',
    reason: 'fired' as const,
    noticeGiven: true,
    lines: [{ label: 'unpaidWages', amount: total }],
    total,
    createdAt: '2025-06-30T12:00:00.000Z',
  };
}

export const SAMPLE_SETTINGS = {
  position: { lat: 32.08531, lng: 34.78177 },
  helpDraft: { id: 'draft', topic: null, workplaceId: null, body: 'My boss', shareData: false },
};
