/** Latin diacritics, Hebrew vowel points other than the maqaf, and Arabic vowel marks. */
const COMBINING_MARKS = /[\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7\u064B-\u065F]/g;
const QUOTES_AND_DIRECTION_MARKS = /['"`\\‘’“”ʻʼʾʿ׳״\u200E\u200F]/g;
const WORD_SEPARATORS = /[\s\-–־.,()]+/g;

/** The form in which town names are compared: lower case, with no diacritics or punctuation. */
export function normalizeTownName(name: string): string {
  return name
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(QUOTES_AND_DIRECTION_MARKS, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim()
    .toLowerCase();
}
