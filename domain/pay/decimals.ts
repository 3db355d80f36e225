// Shekels, days and months have two decimals. Arithmetic runs on whole hundredths, where a half is
// exactly representable and `Math.round` always rounds it up.

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Rounds `hundredths` half up to a whole number and returns it as a two-decimal value. */
export function fromHundredths(hundredths: number): number {
  return Math.round(hundredths) / 100;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function sumDecimals<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return fromHundredths(sumBy(items, (item) => toHundredths(getValue(item))));
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return fromHundredths(toHundredths(minuend) - toHundredths(subtrahend));
}

/** `left` × `right` ÷ `divisor`, rounded once. `divisor` is an integer. */
export function multiplyDecimals(left: number, right: number, divisor = 1): number {
  return fromHundredths((toHundredths(left) * toHundredths(right)) / (100 * divisor));
}

/** `divisor` is an integer. */
export function divideDecimal(dividend: number, divisor: number): number {
  return fromHundredths(toHundredths(dividend) / divisor);
}
