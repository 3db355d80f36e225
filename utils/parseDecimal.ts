export type DecimalError = 'notANumber' | 'ambiguousNumber' | 'negativeNumber';

const CURRENCY_PATTERN = /₪|nis|ils|shekels?|ש["״”']{0,2}ח|שקלים|שקל/gi;
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** "1.000" can mean one or one thousand, and "0,500" a half or five hundred. */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2}\.|0,)\d{3}$/;

/** Each format captures the integer digits, with any group separators, and the fraction. */
const NUMBER_FORMATS = [
  /^(\d*)(?:\.(\d*))?$/, // 1000 and 32.5
  /^(\d*),(\d{0,2})$/, // 32,5
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,000.50
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.000,50
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 000,50
];

/** Reads a non-negative number as people type it, with or without a currency sign. */
export function parseDecimal(typedText: string): { value: number } | { error: DecimalError } {
  const text = typedText
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(CURRENCY_PATTERN, ' ')
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace('٫', '.')
    .trim();

  if (!/\d/.test(text)) {
    return { error: 'notANumber' };
  }
  if (/^[-−]/.test(text)) {
    return { error: 'negativeNumber' };
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { error: 'ambiguousNumber' };
  }
  for (const format of NUMBER_FORMATS) {
    const match = format.exec(text);
    if (match) {
      const [, integerPart, fractionPart = ''] = match;
      return { value: Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) };
    }
  }
  return { error: 'notANumber' };
}
