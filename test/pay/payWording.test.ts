import { createI18n } from '@/locales/createI18n';
import { FORMATTERS } from '@/utils/formatter';
import { describePayLines, describeRestWindow } from '@/utils/pay/payslipWording';
import { describeDays } from '@/utils/pay/payWording';
import { describeSettlementLine } from '@/utils/pay/settlementWording';
import { getPayslip, listMondayShifts } from './payTestUtils';

const { t } = createI18n('en');

function getWorkingByLabel(month, overrides) {
  const rows = describePayLines(getPayslip(month, overrides).lines, t, FORMATTERS.en);
  return Object.fromEntries(rows.map(({ label, working }) => [label, working]));
}

test('a line that does not apply gives its reason', () => {
  expect(getWorkingByLabel('2026-06', { shifts: listMondayShifts(1) })).toEqual({
    'Base pay': ['5:00 h × ₪40.00'],
    Overtime: ['No overtime hours'],
    'Rest day': ['No rest-day hours'],
    Night: ['No night hours'],
    Travel: ['No travel pay'],
  });
});

test('an overtime rate that is not whole agorot is not rounded in the working', () => {
  const working = getWorkingByLabel('2026-06', {
    workplace: { hourlyWage: 32.25 },
    shifts: [['2026-06-01', '08:00', '18:00', 0]],
  });
  expect(working['Overtime 125%']).toEqual(['2:00 h × ₪32.25 × 125%']);
});

test('sick pay shows each percentage, the uncovered days and the day value', () => {
  const working = getWorkingByLabel('2026-10', {
    shifts: listMondayShifts(18),
    leaves: [{ kind: 'sick', from: '2026-10-01', to: '2026-10-10' }],
  });
  expect(working['Sick pay']).toEqual([
    '1 day × ₪30.43 × 0%',
    '2 days × ₪30.43 × 50%',
    '3 days × ₪30.43',
    'Unpaid, past your balance: 4 days',
    'A day is worth ₪2,800.00 ÷ 92 days',
    '(29 June 2026 to 28 September 2026)',
  ]);
});

test('a Sunday rest window starts on Saturday', () => {
  const restWindow = { weekday: 0, eveFrom: '18:00', until: '20:00' };
  expect(describeRestWindow(restWindow, t, FORMATTERS.en)).toBe(
    'Rest day: Saturday 18:00 to Sunday 20:00.',
  );
});

test('half a day is not "one day" in Hebrew', () => {
  expect(describeDays(0.5, createI18n('he').t, FORMATTERS.he)).toContain('0.5');
});

test('a settlement line with no working keeps its own label', () => {
  const line = { label: 'Bonus', amount: 50 };
  expect(describeSettlementLine(line, t, FORMATTERS.en)).toMatchObject({ ...line, working: [] });
});
