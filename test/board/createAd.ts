import { randomUUID } from 'node:crypto';
import { type JobAd, jobAdSchema } from '@/domain/records/jobAd';

export function createAd(overrides: Partial<JobAd> = {}) {
  return jobAdSchema.parse({
    id: randomUUID(),
    version: 1,
    title: 'Counter staff',
    employer: 'Gelato Bar',
    type: 'food',
    description: '',
    hourlyWage: 36,
    city: 'Haifa',
    lat: 32.81841,
    lng: 34.9885,
    contactPhone: '+972522345678',
    status: 'published',
    publishedAt: '2026-12-01T10:00:00Z',
    ...overrides,
  });
}
