import type { z } from 'zod';
import { AppError } from '@/services/appError';

/** Validates `input` before it is stored. Throws `invalid_request`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new AppError('invalid_request', { cause: result.error });
  }
  return result.data;
}
