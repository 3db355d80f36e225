import { FORMATTERS } from '@/utils/formatter';

const { en, he } = FORMATTERS;

test('money has a shekel sign, group separators and two decimals', () => {
  expect(en.formatMoney(1936)).toBe('₪1,936.00');
});

test('a duration can exceed 24 hours', () => {
  expect(en.formatDuration(54 * 60 + 5)).toBe('54:05');
});

test('a time range is isolated as left-to-right in Hebrew', () => {
  expect(he.formatTimeRange('17:00', '22:00')).toBe('\u206617:00–\u206022:00\u2069');
});

test('a month is named in each language', () => {
  expect([en.formatMonth('2026-12'), he.formatMonth('2026-12')]).toEqual([
    'December 2026',
    'דצמבר 2026',
  ]);
});

test.each([
  ['+972522345678', '052-2345678'],
  ['+97248123456', '04-8123456'],
  ['dana@example.org', 'dana@example.org'],
])('the contact %s is shown as %s', (contact, expectedText) => {
  expect(en.formatContact(contact)).toBe(expectedText);
});
