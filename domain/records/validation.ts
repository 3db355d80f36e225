/** Identifies a schema refinement. Forms translate it with the key `validation.<code>`. */
export type ValidationCode =
  | 'twoDecimals'
  | 'dateOutOfRange'
  | 'endEqualsStart'
  | 'shiftTooLong'
  | 'breakTooLong'
  | 'endBeforeStart'
  | 'leaveTooLong'
  | 'notAscending'
  | 'firstTierMismatch';

interface RefinementOptions {
  params: { validationCode: ValidationCode };
  path: (string | number)[];
}

/** Options for `schema.refine` that attach `validationCode` to the issue at `path`. */
export function describeRule(
  validationCode: ValidationCode,
  ...path: (string | number)[]
): RefinementOptions {
  return { params: { validationCode }, path };
}

export function isAscending(values: readonly (number | string)[]): boolean {
  return values.every((value, index) => index === 0 || values[index - 1] < value);
}
