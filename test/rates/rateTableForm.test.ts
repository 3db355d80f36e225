import { rateFormSchema, toRateFormValues } from '@/utils/rates/rateTableForm';
import { copyWith, TABLE_2026 } from './rateTestUtils';

function parseWithInput(path, text) {
  return rateFormSchema.safeParse(copyWith(toRateFormValues(TABLE_2026), path, text));
}

test('an unedited form parses back to its table', () => {
  expect(rateFormSchema.parse(toRateFormValues(TABLE_2026))).toMatchObject(TABLE_2026);
});

test('a wage typed with a comma and a shekel sign is read', () => {
  const { data } = parseWithInput('youthMinWageByAge.0.hourly', ' ₪27,5 ');
  expect(data.youthMinWageByAge[0].hourly).toBe(27.5);
});

test('a blank optional number becomes null', () => {
  const { data } = parseWithInput('noticeSteps.0.plusOneEveryMonths', '');
  expect(data.noticeSteps[0].plusOneEveryMonths).toBeNull();
});

test.each([
  ['a blank required number', 'nightPct', '', 'nightPct'],
  ['a fractional age', 'workLimits.adultAge', '17.5', 'workLimits.adultAge'],
  ['sick pay over 100%', 'sickPayPctByDay.1.value', '150', 'sickPayPctByDay.1.value'],
  ['a repeated age', 'youthMinWageByAge.1.age', '13', 'youthMinWageByAge'],
  ['a gap before the first tier', 'dailyHoursBase', '7', 'overtimeTiers.0.afterHours'],
])('%s is refused beside its field', (_fault, path, text, expectedPath) => {
  const { error } = parseWithInput(path, text);
  expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
});
