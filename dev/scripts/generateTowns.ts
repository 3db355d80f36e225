// Writes assets/data/towns.json from GeoNames. Run with `npx tsx dev/scripts/generateTowns.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  DUPLICATE_TOWNS,
  ENGLISH_NAMES,
  HEBREW_NAMES,
  MISSING_TOWNS,
} from '@/dev/towns/nameCorrections';
import { type GeoNamesRow, readGeoNames } from '@/dev/towns/readGeoNames';
import { normalizeTownName } from '@/utils/towns/normalizeTownName';
import type { Town } from '@/utils/towns/towns';

const OUTPUT_PATH = path.join(__dirname, '../../assets/data/towns.json');
const UNVOWELLED_HEBREW_PATTERN = /^[א-ת][א-ת '"()-]*$/;
const SEARCHABLE_WORD_PATTERN = /^([a-z]+|[א-ת]+|[ء-ي]+|[а-я]+)$/;

/** Replaces scholarly transliteration with common spelling: Qiryat Ata becomes Kiryat Ata. */
function simplifyEnglishName(name: string): string {
  return name
    .replace(/ẕ+/g, 'tz')
    .replace(/Ẕ/g, 'Tz')
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/\B'|'\B/g, '')
    .replace(/^Qiryat /, 'Kiryat ')
    .replace(/^Kefar /, 'Kfar ')
    .replace(/^Bet /, 'Beit ')
    .replace(/^En /, 'Ein ')
    .replace(/^Nevve /, 'Neve ');
}

/** Alternate names have no language tags. The longest is usually the full modern spelling. */
function findLongestHebrewName(alternateNames: string[]): string | undefined {
  return alternateNames
    .map((name) =>
      name
        .replace(/\p{Format}/gu, '')
        .replace(/’’|”/g, '"')
        .replace(/’/g, "'"),
    )
    .filter((name) => UNVOWELLED_HEBREW_PATTERN.test(name))
    .sort((left, right) => right.length - left.length)[0];
}

function listWords(names: string[]): string[] {
  return names.flatMap((name) => normalizeTownName(name).split(' '));
}

/** Undefined for the few rows with no Hebrew name. */
function toTown({ name, alternateNames, latitude, longitude }: GeoNamesRow): Town | undefined {
  const simplifiedName = simplifyEnglishName(name);
  const en = ENGLISH_NAMES[simplifiedName] ?? simplifiedName;
  const he = HEBREW_NAMES[en] ?? findLongestHebrewName(alternateNames);
  if (!he) {
    return undefined;
  }
  const displayWords = listWords([en, he]);
  const aliasWords = listWords([name, ...alternateNames]).filter(
    (word) => SEARCHABLE_WORD_PATTERN.test(word) && !displayWords.includes(word),
  );
  return {
    names: { en, he },
    lat: latitude,
    lng: longitude,
    aliases: [...new Set(aliasWords)].join(' '),
  };
}

const rows = readGeoNames('IL').sort((left, right) => right.population - left.population);
const towns = [...rows.flatMap((row) => toTown(row) ?? []), ...MISSING_TOWNS].filter(
  ({ names }, index, allTowns) =>
    !DUPLICATE_TOWNS.includes(names.en) &&
    allTowns.findIndex((town) => town.names.en === names.en) === index,
);

writeFileSync(OUTPUT_PATH, `[\n${towns.map((town) => JSON.stringify(town)).join(',\n')}\n]\n`);
console.log(`Wrote ${towns.length} towns from ${rows.length} GeoNames rows to ${OUTPUT_PATH}`);
