import { z } from 'zod';

const IGNORED_CHARACTERS = /[°\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const DECIMAL_DEGREES_PATTERN = /^-?\d+(\.\d*)?$/;

/**
 * A form schema that reads typed decimal degrees and validates them with `valueSchema`.
 * Unlike an amount, a coordinate has no thousands, so "32.794" and "32,794" are both unambiguous.
 */
export function createCoordinateInputSchema(valueSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .overwrite((text) => text.replace(IGNORED_CHARACTERS, '').replace(',', '.').trim())
    .refine((text) => DECIMAL_DEGREES_PATTERN.test(text), {
      params: { validationCode: 'notANumber' },
    })
    .transform(Number)
    .pipe(valueSchema);
}
