import { z } from 'zod';
import { parseDecimal } from './parseDecimal';

/**
 * A form schema that reads typed text as a number and validates it with `valueSchema`.
 * Blank text becomes `blankValue`; without one, the field is required.
 */
export function createNumberInputSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
  blankValue?: NoInfer<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      const isBlank = text.trim() === '';
      if (isBlank && blankValue !== undefined) {
        return blankValue;
      }
      const result = isBlank ? { error: 'required' } : parseDecimal(text);
      if ('error' in result) {
        context.issues.push({
          code: 'custom',
          input: text,
          params: { validationCode: result.error },
        });
        return z.NEVER;
      }
      return result.value;
    })
    .pipe(valueSchema);
}
