import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  idSchema,
  languageSchema,
  timestampSchema,
  versionSchema,
} from './fields';

export const ARTICLE_CATEGORIES = ['starting', 'pay', 'hours', 'leave', 'leaving'] as const;
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

/** Stable keys by which pay lines, alerts and the rights panel link to an article. */
export const ARTICLE_TOPICS = [
  'minimumAge',
  'writtenTerms',
  'trialShift',
  'minimumWage',
  'payslip',
  'unpaidWages',
  'deductions',
  'tips',
  'travel',
  'taxes',
  'workingHours',
  'overtime',
  'breaks',
  'nightWork',
  'restDay',
  'holidays',
  'vacation',
  'sickDays',
  'notice',
  'severance',
  'convalescence',
] as const;
export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

/** The only link schemes that an article keeps. */
export const LINK_SCHEME_PATTERN = /^(https:\/\/|tel:|mailto:)/;

export const articleContentSchema = z.object({
  category: z.enum(ARTICLE_CATEGORIES),
  title: createTextSchema(LIMITS.titleLength).min(1),
  /** HTML. The server reduces it to an allowlist on write. */
  body: createTextSchema(LIMITS.articleBytes).min(1),
  language: languageSchema.default('he'),
  topic: z.enum(ARTICLE_TOPICS).nullable().default(null),
});
export type ArticleContent = z.infer<typeof articleContentSchema>;

export const articleSchema = articleContentSchema.extend({
  id: idSchema,
  updatedAt: timestampSchema,
  version: versionSchema,
});
export type Article = z.infer<typeof articleSchema>;
