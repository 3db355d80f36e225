import { parseDecimal } from '@/utils/parseDecimal';

test.each([
  ['32', 32],
  ['32.5', 32.5],
  ['32,5', 32.5],
  ['32,50', 32.5],
  ['32.', 32],
  [',5', 0.5],
  ['0', 0],
  ['  40 ', 40],
  ['1,000', 1000],
  ['1,000.50', 1000.5],
  ['1.000,50', 1000.5],
  ['1 000', 1000],
  ['1\u00A0000,5', 1000.5],
  ['₪ 1000', 1000],
  ['1000₪', 1000],
  ['35 ש"ח', 35],
  ['35 ש״ח', 35],
  ['35 NIS', 35],
  ['\u200F1,728.00\u00A0\u200F₪', 1728],
  ['٣٢٫٥', 32.5],
])('%j is read as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toEqual({ value: expectedValue });
});

test.each([
  ['1.000', 'ambiguousNumber'],
  ['0,500', 'ambiguousNumber'],
  ['-5', 'negativeNumber'],
  ['₪-5', 'negativeNumber'],
  ['', 'notANumber'],
  ['.', 'notANumber'],
  ['₪', 'notANumber'],
  ['abc', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['32 5', 'notANumber'],
  ['32₪50', 'notANumber'],
  ['1,00,0', 'notANumber'],
  ['30-35', 'notANumber'],
])('%j fails with %s', (text, expectedError) => {
  expect(parseDecimal(text)).toEqual({ error: expectedError });
});
