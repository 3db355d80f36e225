import {
  findInvalidPlaceholder,
  getPlaceholderAmount,
  replacePlaceholders,
} from '@/domain/library/placeholders';
import { findRateTable } from '@/domain/rateTables/lookup';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';

function fillPlaceholders(html, date) {
  const table = findRateTable(STARTER_RATE_TABLES, date);
  return replacePlaceholders(html, (name) => String(getPlaceholderAmount(name, table)));
}

test.each([
  ['{{minWageUnder16}}', '26.07'],
  ['{{minWage16}}', '27.94'],
  ['{{minWage17}}', '30.92'],
  ['{{minWageAdult}}', '35.4'],
  ['{{travelCapPerDay}}', '22.6'],
  ['{{convalescenceDayRate}}', '451.5'],
  ['<b>{{ minWage17 }}</b> and {{minWage17}}', '<b>30.92</b> and 30.92'],
])('%s becomes %s in April 2026', (html, expected) => {
  expect(fillPlaceholders(html, '2026-04-01')).toBe(expected);
});

test('a known placeholder is valid', () => {
  expect(findInvalidPlaceholder('<p>At least <b>{{minWage16}}</b></p>')).toBeUndefined();
});

test.each([
  ['an unknown name', '<p>{{minWage16}} or {{minWage19}}</p>', '{{minWage19}}'],
  ['an inherited property name', '{{constructor}}', '{{constructor}}'],
  ['single braces', '<p>At least {minWage16}</p>', '{minWage16}'],
  ['a missing closing pair', '<p>At least {{minWage16 an hour</p>', '{{minWage16'],
  ['a missing opening pair', '<p>At least minWage16}} an hour</p>', 'minWage16}}'],
  ['a tag inside the name', '{{min<b>Wage16</b>}}', '{{minWage16}}'],
])('a placeholder with %s is invalid', (_fault, html, expected) => {
  expect(findInvalidPlaceholder(html)).toBe(expected);
});
