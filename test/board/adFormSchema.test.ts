import { adFormSchema, toAdFormValues } from '@/components/staffAds/adFormSchema';
import { createAd } from './createAd';

function parseForm(typedValues) {
  return adFormSchema.safeParse({ ...toAdFormValues(createAd()), ...typedValues });
}

function listErrorPaths(typedValues) {
  return parseForm(typedValues).error.issues.map((issue) => issue.path.join('.'));
}

describe('adFormSchema', () => {
  it('reads back the content of an unedited ad', () => {
    const ad = createAd({
      hours: { start: '17:00', end: '23:00' },
      travelPerDay: 12.5,
      minAge: 16,
      tags: ['tips'],
      expiresOn: '2027-02-01',
    });
    const { id, version, status, publishedAt } = ad;
    expect({ ...adFormSchema.parse(toAdFormValues(ad)), id, version, status, publishedAt }).toEqual(
      { ...ad, contactPhone: '0522345678' },
    );
  });

  it.each([
    ['32', 32],
    ['32.794', 32.794],
    ['32,794', 32.794],
    [' 32.79404512345678° ', 32.79404512345678],
  ])('reads the latitude "%s" as %s', (lat, expectedLat) => {
    expect(parseForm({ lat }).data.lat).toBe(expectedLat);
  });

  it.each(['', 'north', '32.794, 34.989', '327.94'])('rejects the latitude "%s"', (lat) => {
    expect(listErrorPaths({ lat })).toEqual(['lat']);
  });

  it('reads two empty times as flexible hours', () => {
    expect(parseForm({ hours: { start: null, end: null } }).data.hours).toBeNull();
  });

  it('requires an end time when the start time is set', () => {
    expect(listErrorPaths({ hours: { start: '17:00', end: null } })).toEqual(['hours.end']);
  });
});
