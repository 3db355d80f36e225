import { ARTICLE_CATEGORIES, ARTICLE_TOPICS, type Article } from '../records/article';
import type { Language } from '../records/fields';

/** Leaves out each article in another language whose topic `articles` also has in `language`. */
export function preferLanguage(articles: readonly Article[], language: Language): Article[] {
  const translatedTopics = new Set(
    articles.filter((article) => article.language === language).map((article) => article.topic),
  );
  return articles.filter(
    (article) =>
      article.language === language ||
      article.topic === null ||
      !translatedTopics.has(article.topic),
  );
}

function getTopicIndex({ topic }: Article): number {
  return topic === null ? ARTICLE_TOPICS.length : ARTICLE_TOPICS.indexOf(topic);
}

/** Sorts by category. Within one, articles in `language` come first, in topic order. */
export function sortArticles(articles: readonly Article[], language: Language): Article[] {
  return [...articles].sort(
    (first, second) =>
      ARTICLE_CATEGORIES.indexOf(first.category) - ARTICLE_CATEGORIES.indexOf(second.category) ||
      Number(second.language === language) - Number(first.language === language) ||
      getTopicIndex(first) - getTopicIndex(second),
  );
}
