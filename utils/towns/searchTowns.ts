import MiniSearch from 'minisearch';
import { normalizeTownName } from './normalizeTownName';
import { type Town, TOWNS } from './towns';

let searchIndex: MiniSearch | undefined;

function listNormalizedNames(town: Town): string[] {
  return Object.values(town.names).map(normalizeTownName);
}

/** A document's `id` is the town's index in `TOWNS`, so ascending ids list larger towns first. */
function createSearchIndex(): MiniSearch {
  const index = new MiniSearch({
    fields: ['names', 'aliases'],
    searchOptions: { prefix: true, combineWith: 'AND' },
  });
  index.addAll(
    TOWNS.map((town, id) => {
      const names = listNormalizedNames(town);
      const unspacedNames = names.map((name) => name.replaceAll(' ', ''));
      return { id, names: [...names, ...unspacedNames].join(' '), aliases: town.aliases };
    }),
  );
  return index;
}

/** Lists an exact match first, then matches of a display name, of an alias, and with a typo. */
export function searchTowns(typedText: string): readonly Town[] {
  const query = normalizeTownName(typedText);
  if (query === '') {
    return TOWNS;
  }
  const index = (searchIndex ??= createSearchIndex());
  const matches = [{ fields: ['names'] }, {}, { fuzzy: 0.2 }].flatMap((options) =>
    index
      .search(query, options)
      .sort((left, right) => left.id - right.id)
      .map(({ id }) => TOWNS[id]),
  );
  const exactMatches = matches.filter((town) => listNormalizedNames(town).includes(query));
  return [...new Set([...exactMatches, ...matches])];
}

/** The town whose English or Hebrew display name is `typedText`, ignoring case and punctuation. */
export function findTownByName(typedText: string): Town | undefined {
  const bestMatch = searchTowns(typedText).at(0);
  return bestMatch && listNormalizedNames(bestMatch).includes(normalizeTownName(typedText))
    ? bestMatch
    : undefined;
}
