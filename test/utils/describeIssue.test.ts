import { z } from 'zod';
import { codeSchema } from '@/domain/api/auth';
import { hourlyWageSchema, nameSchema } from '@/domain/records/fields';
import { createI18n } from '@/locales/createI18n';
import { describeIssue } from '@/utils/describeIssue';
import { createNumberInputSchema } from '@/utils/numberInput';

const { t } = createI18n('en');
const wageInputSchema = createNumberInputSchema(hourlyWageSchema);

test.each([
  ['  ', 'Fill this in.', wageInputSchema],
  ['abc', 'Use digits only, like 32 or 32.50.', wageInputSchema],
  ['32.5555', 'Use at most two digits after the point.', wageInputSchema],
  ['32,500', "This can't be more than 1,000.", wageInputSchema],
  ['7.5', 'Use a whole number.', createNumberInputSchema(z.int())],
  ['x'.repeat(81), 'Keep it to 80 characters.', nameSchema],
  ['123', 'Enter exactly 6 digits.', codeSchema],
])('%j is explained as %j', (text, expectedMessage, schema) => {
  const { error } = schema.safeParse(text, { error: (issue) => describeIssue(issue, t) });
  expect(error.issues[0].message).toBe(expectedMessage);
});
