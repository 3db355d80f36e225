import { findTownByName, searchTowns } from '@/utils/towns/searchTowns';
import { findTown, getTownName, TOWNS } from '@/utils/towns/towns';

describe('town list', () => {
  it.each(['en', 'he'])('has a unique %s name for each town', (language) => {
    expect(new Set(TOWNS.map((town) => town.names[language])).size).toBe(TOWNS.length);
  });

  it('finds a centroid by the English name', () => {
    expect(findTown('Haifa')).toMatchObject({
      lat: expect.closeTo(32.8, 1),
      lng: expect.closeTo(35, 1),
    });
  });

  it('translates a stored city', () => {
    expect(getTownName('Jerusalem', 'he')).toBe('ירושלים');
  });

  it('shows an unlisted city as it is stored', () => {
    expect(getTownName('Unlisted Town', 'he')).toBe('Unlisted Town');
  });
});

describe('searchTowns', () => {
  it.each([
    ['  HAI ', 'Haifa'],
    ['tel-aviv', 'Tel Aviv'],
    ['telaviv', 'Tel Aviv'],
    ['תל אביב-יפו', 'Tel Aviv'],
    ['beer sheva', "Be'er Sheva"],
    ['akko', 'Acre'],
    ['פתח תקוה', 'Petah Tikva'],
    ['קרית שמונה', 'Kiryat Shmona'],
    ['סח׳נין', 'Sakhnin'],
    ['יְרוּשָׁלַיִם', 'Jerusalem'],
    ['الناصرة', 'Nazareth'],
    ['Ашдод', 'Ashdod'],
    ['jerusalrm', 'Jerusalem'],
    ['tira', 'Tira'],
  ])('ranks first for "%s" the town %s', (typedText, expectedName) => {
    expect(searchTowns(typedText)[0].names.en).toBe(expectedName);
  });

  it('lists the largest towns first for an empty search', () => {
    expect(
      searchTowns('')
        .slice(0, 3)
        .map((town) => town.names.en),
    ).toEqual(['Jerusalem', 'Tel Aviv', 'Haifa']);
  });

  it('finds nothing for text that resembles no town', () => {
    expect(searchTowns('zzzzzz')).toEqual([]);
  });
});

describe('findTownByName', () => {
  it('matches a whole display name', () => {
    expect(findTownByName(' חיפה ')).toBe(findTown('Haifa'));
  });

  it.each(['', 'hai'])('does not match "%s"', (typedText) => {
    expect(findTownByName(typedText)).toBeUndefined();
  });
});
