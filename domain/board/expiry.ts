import type { JobAd } from '../records/jobAd';

export function isExpired({ expiresOn }: Pick<JobAd, 'expiresOn'>, today: string): boolean {
  return expiresOn !== null && expiresOn < today;
}
