import { and, desc, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { getBoundsOfDistance, isPointWithinRadius } from 'geolib';
import type { z } from 'zod';
import type { adEndpoints } from '@/domain/api/ads';
import type { Coordinates } from '@/domain/records/fields';
import type { JobAd } from '@/domain/records/jobAd';
import type { Executor } from '@/server/db/database';
import { getTodayInIsrael } from '@/server/time';
import { adColumns, jobAds } from './tables';

type BoardQuery = z.output<typeof adEndpoints.list.query>;

/** Rounding to 0.1° moves a position by up to 0.05° on each axis, which is under 7.9 km. */
const ROUNDING_MARGIN_KM = 8;

/** Changes whenever an ad is created or edited. Versions only rise, so no value recurs. */
const ADS_CHECKSUM = sql<string | null>`sum(uuid_hash_extended(${jobAds.id}, ${jobAds.version}))`;

/**
 * Returns a function that lists the published, unexpired ads. Decoding thousands of rows is slow,
 * so they are cached. Each call compares checksums, so no instance serves a stale ad.
 */
export function createLiveAdReader(db: Executor): () => Promise<JobAd[]> {
  let cache: { key: string; ads: Promise<JobAd[]> } | undefined;

  async function selectLiveAds(today: string): Promise<JobAd[]> {
    const isUnexpired = or(isNull(jobAds.expiresOn), gte(jobAds.expiresOn, today));
    try {
      return await db
        .select(adColumns)
        .from(jobAds)
        .where(and(eq(jobAds.status, 'published'), isUnexpired))
        .orderBy(desc(jobAds.publishedAt), jobAds.id);
    } catch (error) {
      cache = undefined;
      throw error;
    }
  }

  return async () => {
    const today = getTodayInIsrael();
    const [{ checksum }] = await db.select({ checksum: ADS_CHECKSUM }).from(jobAds);
    const key = `${today} ${checksum}`;
    if (cache?.key !== key) {
      cache = { key, ads: selectLiveAds(today) };
    }
    return cache.ads;
  };
}

function filterByDistance(ads: JobAd[], center: Coordinates, radiusKm: number): JobAd[] {
  const radiusMeters = (radiusKm + ROUNDING_MARGIN_KM) * 1000;
  const [southWest, northEast] = getBoundsOfDistance(center, radiusMeters);
  return ads
    .filter((ad) => ad.lat >= southWest.latitude && ad.lat <= northEast.latitude)
    .filter((ad) => isPointWithinRadius(ad, center, radiusMeters));
}

/** Applies no count limit: ranking runs on the phone, so any ad in range could rank first. */
export function filterBoard(
  ads: JobAd[],
  { lat, lng, radiusKm, type, minWage = 0 }: BoardQuery,
): JobAd[] {
  const matches = ads.filter((ad) => (!type || ad.type === type) && ad.hourlyWage >= minWage);
  return lat === undefined || lng === undefined
    ? matches
    : filterByDistance(matches, { lat, lng }, radiusKm);
}
