import { enStrings } from '@/locales/en/strings';
import { heStrings } from '@/locales/he/strings';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Leaves out `count`, which a singular or dual form may spell as a word. */
function listPlaceholders(strings) {
  return flattenStrings(strings)
    .filter(([key]) => !key.endsWith('_two'))
    .flatMap(([key, text]) =>
      [...text.matchAll(/{{(?!count)(\w+)/g)].map(([, name]) => `${key}: ${name}`),
    )
    .sort();
}

test('each Hebrew string has the placeholders of its English string', () => {
  expect(listPlaceholders(heStrings)).toEqual(listPlaceholders(enStrings));
});
