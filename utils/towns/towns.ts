import townList from '@/assets/data/towns.json';
import type { Coordinates, Language } from '@/domain/records/fields';

/** `lat` and `lng` are the town's centroid. */
export interface Town extends Coordinates {
  /** The English name is unique. It is the key that records store in `city`. */
  names: Record<Language, string>;
  /** The normalized words of all other known names, separated by spaces. Used only for search. */
  aliases: string;
}

/** In descending order of population. */
export const TOWNS: readonly Town[] = townList;

const TOWNS_BY_KEY = new Map(TOWNS.map((town) => [town.names.en, town]));

export function findTown(city: string): Town | undefined {
  return TOWNS_BY_KEY.get(city);
}

/** Returns `city` unchanged when it is not in the bundled list. */
export function getTownName(city: string, language: Language): string {
  return findTown(city)?.names[language] ?? city;
}
