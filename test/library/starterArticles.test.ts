import { findInvalidPlaceholder } from '@/domain/library/placeholders';
import { ARTICLE_TOPICS, articleContentSchema } from '@/domain/records/article';
import { LANGUAGES } from '@/domain/records/fields';
import { sanitizeArticle } from '@/server/library/sanitizeArticle';
import { STARTER_ARTICLES } from '@/server/starter/articles';

function listArticlesIn(language) {
  return STARTER_ARTICLES.filter((article) => article.language === language);
}

function listTitlesWhere(predicate) {
  return STARTER_ARTICLES.filter(predicate).map(({ title }) => title);
}

test.each(LANGUAGES)('every topic has exactly one article in %s', (language) => {
  expect(listArticlesIn(language).map(({ topic }) => topic)).toEqual(ARTICLE_TOPICS);
});

test('the schema and the sanitizer leave every article unchanged', () => {
  const savedArticles = STARTER_ARTICLES.map((article) =>
    sanitizeArticle(articleContentSchema.parse(article)),
  );
  expect(savedArticles).toEqual(STARTER_ARTICLES);
});

test('every title is a question', () => {
  expect(listTitlesWhere(({ title }) => !title.endsWith('?'))).toEqual([]);
});

test('every article names a law with its year', () => {
  expect(listTitlesWhere(({ body }) => !/(Law|חוק [^<]+,) (19|20)\d\d/.test(body))).toEqual([]);
});

test('no article has an invalid placeholder', () => {
  expect(listTitlesWhere(({ body }) => findInvalidPlaceholder(body))).toEqual([]);
});

test('no article hard-codes a shekel amount', () => {
  expect(listTitlesWhere(({ body }) => /₪|shekel|ש״ח|שקלים|\d\.\d\d(?!%)/.test(body))).toEqual([]);
});

test('both languages use the same placeholders, percentages and years', () => {
  const [hebrewFigures, englishFigures] = LANGUAGES.map((language) =>
    listArticlesIn(language).map(({ topic, body }) => [
      topic,
      body.match(/\{\{\w+\}\}|[\d.]+%|\d{4}/g),
    ]),
  );
  expect(hebrewFigures).toEqual(englishFigures);
});
