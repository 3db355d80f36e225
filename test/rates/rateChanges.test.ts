import { get } from 'react-hook-form';
import { createI18n } from '@/locales/createI18n';
import { FORMATTERS } from '@/utils/formatter';
import { listRateChanges } from '@/utils/rates/rateChanges';
import { copyWith, listLeafPaths, TABLE_2026 } from './rateTestUtils';

const WORDINGS = {
  en: { t: createI18n('en').t, formatter: FORMATTERS.en },
  he: { t: createI18n('he').t, formatter: FORMATTERS.he },
};

function listChanges(path, value, language = 'en') {
  const editedTable = copyWith(TABLE_2026, path, value);
  return listRateChanges(TABLE_2026, editedTable, WORDINGS[language]).flatMap(
    ({ changes }) => changes,
  );
}

test('equal tables have no changes', () => {
  expect(listRateChanges(TABLE_2026, TABLE_2026, WORDINGS.en)).toEqual([]);
});

test.each(['en', 'he'])('a change to any field of the table is listed in %s', (language) => {
  const unlistedPaths = listLeafPaths(TABLE_2026).filter((path) => {
    const value = get(TABLE_2026, path);
    return (
      listChanges(path, typeof value === 'number' ? value + 1 : '2030-01-01', language).length === 0
    );
  });
  expect(unlistedPaths).toEqual([]);
});

test('a changed wage is labelled by its age', () => {
  expect(listChanges('youthMinWageByAge.2.hourly', 32)).toEqual([
    { label: 'From age 17 · ₪ an hour', before: '₪30.92', after: '₪32.00' },
  ]);
});

test('a change from zero shows the zero', () => {
  expect(listChanges('nightPct', 25)).toMatchObject([{ before: '0%', after: '25%' }]);
});

test('a changed choice is shown in words', () => {
  expect(listChanges('restWindow.weekday', 0)).toMatchObject([
    { before: 'Saturday', after: 'Sunday' },
  ]);
});

test('removing a middle row lists only that row', () => {
  const rows = TABLE_2026.youthMinWageByAge.filter(({ age }) => age !== 16);
  expect(listChanges('youthMinWageByAge', rows)).toEqual([
    { label: 'From age 16 · ₪ an hour', before: '₪27.94', after: undefined },
  ]);
});

test('a missing optional value equals null', () => {
  expect(listChanges('noticeSteps.3.plusOneEveryMonths', null)).toEqual([]);
});
