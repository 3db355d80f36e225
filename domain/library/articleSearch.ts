import MiniSearch, { type Query } from 'minisearch';
import type { Article } from '../records/article';
import { replacePlaceholders } from './placeholders';
import { extractPlainText } from './plainText';

const TITLE_BOOST = 3;
const FUZZY_OPTIONS = { fuzzy: 0.3, maxFuzzy: 2 };

/** Vowel points, apostrophes, and the quotation marks inside Hebrew abbreviations. */
const IGNORED_CHARACTERS = /[\u0591-\u05BD\u05BF-\u05C7'"’׳״]/g;
const WORD_PATTERN = /[a-z0-9א-ת]+/g;
const FINAL_LETTERS = 'ךםןףץ';
const MEDIAL_LETTERS = 'כמנפצ';
/** A one-letter particle, such as "the" or "and", before a stem of at least three letters. */
const HEBREW_PREFIX_PATTERN = /^[והשמבלכ].{3}/;

function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ךםןףץ]/g, (letter) => MEDIAL_LETTERS[FINAL_LETTERS.indexOf(letter)]);
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Every title is a question, so its question words would outweigh the word that matters. */
const STOP_WORDS = new Set(
  splitWords(`a am an are at can do does for get how i if in is it many me much my of on should the
    to what when who איך אם אני אפשר את האם זה יש כמה לי מגיע מגיעה מגיעים מה מותר מי מתי על של שלי`),
);

function listKeywords(query: string): string[] {
  const words = splitWords(query);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

/** `word`, then each form left by removing one more Hebrew prefix: והשכר, השכר, שכר. */
function listWordForms(word: string): string[] {
  return HEBREW_PREFIX_PATTERN.test(word) ? [word, ...listWordForms(word.slice(1))] : [word];
}

/** Edit distance counts two swapped letters as two edits, which is too many for a short word. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/** Treats `word` as a typo only when the index has no word that starts with it. */
function createWordQuery(index: MiniSearch, word: string): Query {
  const prefixQuery = { queries: [word], prefix: true };
  if (index.search(prefixQuery).length > 0) {
    return prefixQuery;
  }
  return { queries: [{ queries: [word], ...FUZZY_OPTIONS }, ...listTranspositions(word)] };
}

function buildIndex(articles: readonly Article[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['title', 'text'],
    tokenize: splitWords,
    processTerm: listWordForms,
    searchOptions: { boost: { title: TITLE_BOOST } },
  });
  index.addAll(
    articles.map(({ title, body }, id) => ({
      id,
      title,
      text: extractPlainText(replacePlaceholders(body, () => '')),
    })),
  );
  return index;
}

/** Returns a function that lists matches, best first. The first call builds the index. */
export function createArticleSearch(articles: readonly Article[]): (query: string) => Article[] {
  let cachedIndex: MiniSearch | undefined;
  return (query) => {
    const index = (cachedIndex ??= buildIndex(articles));
    const queries = listKeywords(query).map((word) => createWordQuery(index, word));
    return index.search({ queries }).map(({ id }) => articles[id]);
  };
}
