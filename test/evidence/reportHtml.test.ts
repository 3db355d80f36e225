import { createReportHtml } from '@/utils/evidence/reportHtml';
import { createEvidenceSource } from './createEvidenceSource';

function createMonthReport(records, month = '2026-06') {
  return createReportHtml(createEvidenceSource(records), {
    scope: { kind: 'month', month },
    workerName: '<u>Dana',
    language: 'en',
  });
}

test('notes and names are escaped', () => {
  const html = createMonthReport({
    employer: '<script>x</script>',
    shifts: [{ date: '2026-06-01', note: '<img src=x> {{title}}' }],
  });
  expect(html).not.toMatch(/<(script|img|u)\b/);
  expect(html).toContain('&gt; {{title}}');
});

test.each([
  ['the working', '5:00 h × ₪40.00'],
  ['the paid amount', '₪150.00'],
  ['the difference', '−₪50.00'],
  ['when the shift was entered', 'Aug 2026'],
  ['that the shift was reconstructed', 'Reconstructed later'],
  ['the source of the rates', 'Minimum Wage Law'],
  ['the estimate label', 'This is an estimate'],
])('a month report shows %s', (_description, expectedText) => {
  const html = createMonthReport({
    shifts: [{ date: '2026-06-01', reconstructed: true }],
    monthChecks: [{ month: '2026-06', actualPaid: 150 }],
  });
  expect(html).toContain(expectedText);
});

test("a month report leaves out other months' shifts", () => {
  expect(createMonthReport({ shifts: [{ date: '2026-07-06', note: 'July note' }] })).not.toContain(
    'July note',
  );
});

test('a month without rates lists its shifts and has no total', () => {
  const html = createMonthReport({ shifts: [{ date: '2023-03-20' }] }, '2023-03');
  expect(html).toContain('16:00–21:00');
  expect(html).not.toContain('Gross total');
});
