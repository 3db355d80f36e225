import { locateLiveAds, rankAds } from '@/domain/board/ranking';
import { createAd } from './createAd';

const FILTERS = { maxDistanceKm: 10, type: null, minHourlyWage: null };
const PREFERENCES = { prefTypes: [], minWage: 40, legalMinimumWage: 30 };

function locateAd(distanceKm, overrides = {}) {
  return { ad: createAd(overrides), distanceKm };
}

function getScore(locatedAd, preferences = {}, filters = {}) {
  return rankAds([locatedAd], { ...FILTERS, ...filters }, { ...PREFERENCES, ...preferences })[0]
    .score;
}

function listRankedTitles(locatedAds, filters = {}, preferences = {}) {
  return rankAds(locatedAds, { ...FILTERS, ...filters }, { ...PREFERENCES, ...preferences }).map(
    ({ ad }) => ad.title,
  );
}

describe('score', () => {
  it('sums the distance, type and wage terms', () => {
    const score = getScore(locateAd(2.5, { type: 'food', hourlyWage: 32 }), {
      prefTypes: ['food'],
    });
    expect(score).toBe(0.84);
  });

  it('caps the wage term at the desired wage', () => {
    expect(getScore(locateAd(10, { hourlyWage: 80 }))).toBe(0.3);
  });

  it.each([null, 0])('uses the legal minimum when the desired wage is %s', (minWage) => {
    expect(getScore(locateAd(10, { hourlyWage: 15 }), { minWage })).toBe(0.15);
  });

  it('gives the full wage term when neither a desired wage nor a rate table exists', () => {
    expect(getScore(locateAd(10), { minWage: null, legalMinimumWage: undefined })).toBe(0.3);
  });

  it('scores distance against the distance filter', () => {
    expect(getScore(locateAd(15, { hourlyWage: 40 }), {}, { maxDistanceKm: 20 })).toBe(0.4);
  });
});

describe('filters', () => {
  it('hides ads beyond the distance and keeps an ad exactly at it', () => {
    const ads = [locateAd(10.001, { title: 'beyond' }), locateAd(10, { title: 'at limit' })];
    expect(listRankedTitles(ads)).toEqual(['at limit']);
  });

  it('keeps only the chosen type', () => {
    const ads = [locateAd(1, { title: 'food' }), locateAd(1, { title: 'retail', type: 'retail' })];
    expect(listRankedTitles(ads, { type: 'retail' })).toEqual(['retail']);
  });

  it('keeps wages from the chosen minimum', () => {
    const ads = [
      locateAd(1, { title: 'lower', hourlyWage: 34.99 }),
      locateAd(1, { title: 'equal', hourlyWage: 35 }),
    ];
    expect(listRankedTitles(ads, { minHourlyWage: 35 })).toEqual(['equal']);
  });
});

describe('order', () => {
  it('ranks a preferred type above a nearer ad', () => {
    const ads = [
      locateAd(1, { title: 'nearer' }),
      locateAd(6, { title: 'preferred', type: 'animals' }),
    ];
    expect(listRankedTitles(ads, {}, { prefTypes: ['animals'] })).toEqual(['preferred', 'nearer']);
  });

  it('breaks a score tie by wage', () => {
    const ads = [
      locateAd(1, { title: 'lower', hourlyWage: 28 }),
      locateAd(2.5, { title: 'higher', hourlyWage: 36 }),
    ];
    expect(listRankedTitles(ads)).toEqual(['higher', 'lower']);
  });

  it('breaks a score and wage tie by the newest', () => {
    const ads = [
      locateAd(1, { title: 'older' }),
      locateAd(1, { title: 'newer', publishedAt: '2026-12-02T10:00:00Z' }),
    ];
    expect(listRankedTitles(ads)).toEqual(['newer', 'older']);
  });
});

describe('locateLiveAds', () => {
  const origin = { lat: 32, lng: 35 };

  it('measures kilometres from the origin', () => {
    const [{ distanceKm }] = locateLiveAds(
      [createAd({ lat: 32.1, lng: 35 })],
      origin,
      '2027-01-08',
    );
    expect(distanceKm).toBeCloseTo(11.1, 1);
  });

  it('keeps a cached ad through its last day and no longer', () => {
    const ads = ['2027-01-07', '2027-01-08', null].map((expiresOn) => createAd({ expiresOn }));
    const expiryDates = locateLiveAds(ads, origin, '2027-01-08').map(({ ad }) => ad.expiresOn);
    expect(expiryDates).toEqual(['2027-01-08', null]);
  });
});
