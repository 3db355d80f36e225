import type { TFunction } from 'i18next';
import type { z } from 'zod';
import type { ValidationCode } from '@/domain/records/validation';
import type { DecimalError } from './parseDecimal';

/** Translates a schema issue into the message shown beside its field. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'custom': {
      const validationCode: ValidationCode | DecimalError | undefined =
        issue.params?.validationCode;
      return t(`validation.${validationCode ?? 'invalid'}`);
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') {
        return t(issue.exact ? 'validation.digitCount' : 'validation.textTooLong', { limit });
      }
      return t(issue.origin === 'array' ? 'validation.tooManyItems' : 'validation.atMost', {
        limit,
      });
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'number') {
        return t(issue.inclusive ? 'validation.atLeast' : 'validation.greaterThan', { limit });
      }
      return issue.exact ? t('validation.digitCount', { limit }) : t('validation.required');
    }
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'validation.wholeNumber' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}
