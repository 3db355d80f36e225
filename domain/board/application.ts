import { v5 as createNameBasedUuid } from 'uuid';
import type { JobAd } from '../records/jobAd';
import type { WorkplaceContent } from '../records/workplace';

/** Deterministic, so two phones that answer the same ad write one workplace. */
export function getApplicationId(adId: string): string {
  return createNameBasedUuid('application', adId);
}

/** `startDate` holds the date of the application until the user gets the job. */
export function createApplication(ad: JobAd, today: string): WorkplaceContent {
  return {
    adId: ad.id,
    employer: ad.employer,
    type: ad.type,
    startDate: today,
    status: 'applied',
    hourlyWage: ad.hourlyWage,
    travelPerDay: ad.travelPerDay,
    termChanges: [],
    vacationTakenBefore: 0,
  };
}
