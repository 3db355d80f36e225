import { getDistance } from 'geolib';
import type { Coordinates, JobType } from '../records/fields';
import type { JobAd } from '../records/jobAd';
import { isExpired } from './expiry';

const SCORE_WEIGHTS = { distance: 0.4, type: 0.3, wage: 0.3 };

/** Scores are compared to this precision, so that floating-point error cannot break a tie. */
const SCORE_PRECISION = 1e9;

export interface LocatedAd {
  ad: JobAd;
  distanceKm: number;
}

export interface RankedAd extends LocatedAd {
  score: number;
}

export interface BoardFilters {
  /** Used both to hide ads and to score their distance. */
  maxDistanceKm: number;
  type: JobType | null;
  minHourlyWage: number | null;
}

export interface RankingPreferences {
  prefTypes: readonly JobType[];
  /** The profile's desired wage. When it is null or 0, `legalMinimumWage` replaces it. */
  minWage: number | null;
  /** Undefined when no rate table applies. With no desired wage either, wage affects only ties. */
  legalMinimumWage: number | undefined;
}

export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  return getDistance(origin, destination) / 1000;
}

/** Drops cached ads that have expired, and measures the rest from `origin`. */
export function locateLiveAds(
  ads: readonly JobAd[],
  origin: Coordinates,
  today: string,
): LocatedAd[] {
  return ads
    .filter((ad) => !isExpired(ad, today))
    .map((ad) => ({ ad, distanceKm: getDistanceKm(origin, ad) }));
}

function matchesFilters({ ad, distanceKm }: LocatedAd, filters: BoardFilters): boolean {
  return (
    distanceKm <= filters.maxDistanceKm &&
    (filters.type === null || ad.type === filters.type) &&
    (filters.minHourlyWage === null || ad.hourlyWage >= filters.minHourlyWage)
  );
}

function computeScore(
  { ad, distanceKm }: LocatedAd,
  maxDistanceKm: number,
  { prefTypes, minWage, legalMinimumWage }: RankingPreferences,
): number {
  const desiredWage = minWage || legalMinimumWage;
  const score =
    SCORE_WEIGHTS.distance * (1 - distanceKm / maxDistanceKm) +
    (prefTypes.includes(ad.type) ? SCORE_WEIGHTS.type : 0) +
    SCORE_WEIGHTS.wage * (desiredWage ? Math.min(1, ad.hourlyWage / desiredWage) : 1);
  return Math.round(score * SCORE_PRECISION) / SCORE_PRECISION;
}

function getPublishedTime({ publishedAt }: JobAd): number {
  return publishedAt ? Date.parse(publishedAt) : 0;
}

function compareRankedAds(left: RankedAd, right: RankedAd): number {
  return (
    right.score - left.score ||
    right.ad.hourlyWage - left.ad.hourlyWage ||
    getPublishedTime(right.ad) - getPublishedTime(left.ad)
  );
}

/** The ads that match `filters`, by descending score, then wage, then publication time. */
export function rankAds(
  ads: readonly LocatedAd[],
  filters: BoardFilters,
  preferences: RankingPreferences,
): RankedAd[] {
  return ads
    .filter((locatedAd) => matchesFilters(locatedAd, filters))
    .map((locatedAd) => ({
      ad: locatedAd.ad,
      distanceKm: locatedAd.distanceKm,
      score: computeScore(locatedAd, filters.maxDistanceKm, preferences),
    }))
    .sort(compareRankedAds);
}
