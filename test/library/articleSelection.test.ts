import { preferLanguage, sortArticles } from '@/domain/library/articleSelection';

const englishTips = { category: 'pay', topic: 'tips', language: 'en' };
const hebrewTips = { ...englishTips, language: 'he' };

test("a topic in both languages is shown in the reader's", () => {
  expect(preferLanguage([hebrewTips, englishTips], 'en')).toEqual([englishTips]);
});

test('an untranslated topic falls back to the other language', () => {
  expect(preferLanguage([hebrewTips], 'en')).toEqual([hebrewTips]);
});

test('articles without a topic are not translations of each other', () => {
  const articles = [englishTips, hebrewTips].map((article) => ({ ...article, topic: null }));
  expect(preferLanguage(articles, 'en')).toEqual(articles);
});

test('articles sort by category, then language, then topic', () => {
  const expected = [
    { category: 'starting', topic: null, language: 'he' },
    { category: 'pay', topic: 'minimumWage', language: 'en' },
    englishTips,
    { category: 'pay', topic: null, language: 'en' },
    { category: 'pay', topic: 'payslip', language: 'he' },
  ];
  expect(sortArticles(expected.toReversed(), 'en')).toEqual(expected);
});
