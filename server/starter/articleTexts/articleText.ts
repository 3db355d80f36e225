import type { ArticleTopic } from '@/domain/records/article';

/** A starter article. Strings other than `title` are inline HTML and may hold placeholders. */
export interface ArticleText {
  topic: ArticleTopic;
  title: string;
  /** A string is a paragraph, and a nested array is a bulleted list. */
  answer: (string | string[])[];
  law: string;
  steps: string[];
}
