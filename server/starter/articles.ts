import {
  ARTICLE_CATEGORIES,
  type ArticleCategory,
  type ArticleContent,
} from '@/domain/records/article';
import { type Language, LANGUAGES } from '@/domain/records/fields';
import type { ArticleText } from './articleTexts/articleText';
import { EN_HOURS } from './articleTexts/en/hours';
import { EN_LEAVE } from './articleTexts/en/leave';
import { EN_LEAVING } from './articleTexts/en/leaving';
import { EN_PAY } from './articleTexts/en/pay';
import { EN_STARTING } from './articleTexts/en/starting';
import { HE_HOURS } from './articleTexts/he/hours';
import { HE_LEAVE } from './articleTexts/he/leave';
import { HE_LEAVING } from './articleTexts/he/leaving';
import { HE_PAY } from './articleTexts/he/pay';
import { HE_STARTING } from './articleTexts/he/starting';

const ARTICLE_TEXTS: Record<Language, Record<ArticleCategory, ArticleText[]>> = {
  en: { starting: EN_STARTING, pay: EN_PAY, hours: EN_HOURS, leave: EN_LEAVE, leaving: EN_LEAVING },
  he: { starting: HE_STARTING, pay: HE_PAY, hours: HE_HOURS, leave: HE_LEAVE, leaving: HE_LEAVING },
};

const HEADINGS: Record<Language, { law: string; steps: string }> = {
  en: { law: 'The law', steps: 'What to do' },
  he: { law: 'החוק', steps: 'מה עושים' },
};

function renderList(tag: 'ul' | 'ol', items: string[]): string {
  return `<${tag}>${items.map((item) => `<li>${item}</li>`).join('')}</${tag}>`;
}

function renderBlock(block: string | string[]): string {
  return typeof block === 'string' ? `<p>${block}</p>` : renderList('ul', block);
}

function renderBody({ answer, law, steps }: ArticleText, language: Language): string {
  return [
    ...answer.map(renderBlock),
    `<h2>${HEADINGS[language].law}</h2>`,
    renderBlock(law),
    `<h2>${HEADINGS[language].steps}</h2>`,
    renderList('ol', steps),
  ].join('');
}

export const STARTER_ARTICLES: ArticleContent[] = LANGUAGES.flatMap((language) =>
  ARTICLE_CATEGORIES.flatMap((category) =>
    ARTICLE_TEXTS[language][category].map((text) => ({
      language,
      category,
      topic: text.topic,
      title: text.title,
      body: renderBody(text, language),
    })),
  ),
);
