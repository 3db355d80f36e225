import { createArticleSearch } from '@/domain/library/articleSearch';
import { STARTER_ARTICLES } from '@/server/starter/articles';

const searchArticles = createArticleSearch(STARTER_ARTICLES);

describe.each([
  [
    'a whole question',
    [
      ['do I get paid for training?', 'trialShift'],
      ['how late can i work', 'nightWork'],
      ['כמה ימי מחלה מגיעים לי', 'sickDays'],
    ],
  ],
  [
    'an unfinished word',
    [
      ['sever', 'severance'],
      ['הפס', 'breaks'],
    ],
  ],
  [
    'a word from the text only',
    [
      ['pension', 'taxes'],
      ['101', 'taxes'],
      ['גיוס', 'severance'],
    ],
  ],
  [
    'a typo',
    [
      ['minimun wage', 'minimumWage'],
      ['vacaton', 'vacation'],
      ['sikc', 'sickDays'],
      ['OVERTIEM', 'overtime'],
      ['פיצוים', 'severance'],
      ['נסיון', 'trialShift'],
      ['הפסכה', 'breaks'],
    ],
  ],
  [
    'a Hebrew word with a different prefix',
    [
      ['והטיפים', 'tips'],
      ['שבת', 'restDay'],
      ['לילה', 'nightWork'],
      ['חג', 'holidays'],
      ['מהקופה', 'deductions'],
      ['בהפסקה', 'breaks'],
    ],
  ],
  ['a Hebrew word with vowel points', [['הַפְסָקָה', 'breaks']]],
])('searching for %s', (_kind, cases) => {
  test.each(cases)('"%s" ranks %s first', (query, expectedTopic) => {
    expect(searchArticles(query)[0]?.topic).toBe(expectedTopic);
  });
});

test.each(['zzzzqqqq', '?!', '😀', 'minWageUnder16'])('"%s" matches nothing', (query) => {
  expect(searchArticles(query)).toEqual([]);
});

test('markup is not searchable', () => {
  const search = createArticleSearch([{ title: 'Pay', body: '<blockquote>Yes</blockquote>' }]);
  expect(search('blockquote')).toEqual([]);
});

test('words in adjacent blocks are indexed separately', () => {
  const search = createArticleSearch([{ title: 'Pay', body: '<li>uniform</li><li>locker</li>' }]);
  expect(search('locker')).toHaveLength(1);
});

test('a match in a title does not hide matches in other texts', () => {
  expect(searchArticles('fired').map(({ topic }) => topic)).toContain('severance');
});
