import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { type RateTable, rateTableSchema } from '@/domain/records/rateTable';
import { createNumberInputSchema } from '../numberInput';
import { BARE_ROW_KEY } from './rateTableLayout';

// The form's values have the table's shape, except that numbers are typed text and that each bare
// number in a list is wrapped in an object.

function mapValues<Value, Result>(
  object: Record<string, Value>,
  transform: (value: Value) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

function toFormValue(value: unknown): unknown {
  if (typeof value === 'number') {
    return String(value);
  }
  if (Array.isArray(value)) {
    return value.map((row) => toFormValue(typeof row === 'number' ? { [BARE_ROW_KEY]: row } : row));
  }
  if (typeof value === 'object' && value !== null) {
    return mapValues({ ...value }, toFormValue);
  }
  return value;
}

export function toRateFormValues(table: RateTable): FieldValues {
  const noticeSteps = table.noticeSteps.map((step) => ({
    ...step,
    plusOneEveryMonths: step.plusOneEveryMonths ?? '',
  }));
  return mapValues({ ...table, noticeSteps }, toFormValue);
}

/** Validates each field as `schema` does, but leaves out rules that span several fields. */
function createInputSchema(schema: z.core.$ZodType): z.core.$ZodType {
  if (schema instanceof z.ZodNumber) {
    return createNumberInputSchema(schema);
  }
  if (schema instanceof z.ZodOptional) {
    return createNumberInputSchema(schema as z.ZodType<number | null>, null);
  }
  if (schema instanceof z.ZodArray) {
    const row = createInputSchema(schema.element);
    const wrappedRow = z.object({ [BARE_ROW_KEY]: row }).transform((cells) => cells[BARE_ROW_KEY]);
    return z.array(schema.element instanceof z.ZodNumber ? wrappedRow : row);
  }
  if (schema instanceof z.ZodObject) {
    return z.object(mapValues(schema.shape, createInputSchema));
  }
  return schema;
}

export const rateFormSchema = z.pipe(
  createInputSchema(rateTableSchema),
  rateTableSchema,
) as z.ZodType<RateTable, FieldValues>;
