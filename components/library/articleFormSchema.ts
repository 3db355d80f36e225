import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { findInvalidPlaceholder } from '@/domain/library/placeholders';
import { extractPlainText } from '@/domain/library/plainText';
import { LIMITS } from '@/domain/limits';
import { type ArticleContent, articleContentSchema } from '@/domain/records/article';
import { countUtf8Bytes } from '@/store/byteSize';

export type ArticleFormValues = z.input<typeof articleContentSchema>;

function findBodyError(html: string, t: TFunction): string | undefined {
  if (extractPlainText(html) === '') {
    return t('validation.required');
  }
  if (countUtf8Bytes(html) > LIMITS.articleBytes) {
    return t('library.editor.bodyTooLong');
  }
  const placeholder = findInvalidPlaceholder(html);
  return placeholder && t('library.editor.invalidPlaceholder', { placeholder });
}

export function createArticleFormSchema(
  t: TFunction,
): z.ZodType<ArticleContent, ArticleFormValues> {
  const { title, body } = articleContentSchema.shape;
  return articleContentSchema.extend({
    title: title.refine((text) => !/[{}]/.test(text), t('library.editor.placeholderInTitle')),
    body: body.superRefine((html, context) => {
      const message = findBodyError(html, t);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    }),
  });
}
