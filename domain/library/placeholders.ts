import { getMinimumWage } from '../rateTables/lookup';
import type { RateTable } from '../records/rateTable';
import { extractPlainText } from './plainText';

/** Articles hold these names instead of shekel amounts, so a new rate table updates them all. */
const AMOUNT_GETTERS = {
  minWageUnder16: (table) => getMinimumWage(table, 15),
  minWage16: (table) => getMinimumWage(table, 16),
  minWage17: (table) => getMinimumWage(table, 17),
  minWageAdult: (table) => getMinimumWage(table, 18),
  travelCapPerDay: (table) => table.travelCapPerDay,
  convalescenceDayRate: (table) => table.convalescence.dayRate,
} satisfies Record<string, (table: RateTable) => number>;

export type PlaceholderName = keyof typeof AMOUNT_GETTERS;
export const PLACEHOLDER_NAMES = Object.keys(AMOUNT_GETTERS) as PlaceholderName[];

const PLACEHOLDER_PATTERN = new RegExp(`\\{\\{\\s*(${PLACEHOLDER_NAMES.join('|')})\\s*\\}\\}`, 'g');

/** Text between braces, or else an unpaired brace with the word that it touches. */
const BRACED_TEXT_PATTERN = /\{{1,3}[^{}]{0,40}\}+|\w{0,40}[{}]+\w*/;

export function formatPlaceholder(name: PlaceholderName): string {
  return `{{${name}}}`;
}

export function getPlaceholderAmount(name: PlaceholderName, table: RateTable): number {
  return AMOUNT_GETTERS[name](table);
}

export function replacePlaceholders(
  html: string,
  getReplacement: (name: PlaceholderName) => string,
): string {
  return html.replace(PLACEHOLDER_PATTERN, (_match, name: PlaceholderName) => getReplacement(name));
}

/** The first placeholder that would reach readers raw: misspelt, unclosed or split by a tag. */
export function findInvalidPlaceholder(html: string): string | undefined {
  const remainingText = extractPlainText(replacePlaceholders(html, () => ''));
  return BRACED_TEXT_PATTERN.exec(remainingText)?.[0];
}
