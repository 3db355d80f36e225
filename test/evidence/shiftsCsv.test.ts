import Papa from 'papaparse';
import { createShiftsCsv } from '@/utils/evidence/shiftsCsv';
import { createEvidenceSource } from './createEvidenceSource';

function exportFirstRow(shift, employer = 'Corner Café') {
  const source = createEvidenceSource({ employer, shifts: [{ date: '2026-06-01', ...shift }] });
  return Papa.parse(createShiftsCsv(source), { header: true }).data[0];
}

test('the file starts with a byte order mark', () => {
  expect(createShiftsCsv(createEvidenceSource({ language: 'he' }))).toMatch(/^\uFEFFמעסיק,/);
});

test.each(['=1+1', '+972', '-5', '@SUM(A1)', '=1+1\nsecond line'])(
  'the note %j cannot run as a formula',
  (note) => {
    expect(exportFirstRow({ note }).Note).toBe(`'${note}`);
  },
);

test('an employer name cannot run as a formula', () => {
  expect(exportFirstRow({}, '=A1').Employer).toBe("'=A1");
});

test.each(['<b>', 'stayed late, "again"', 'סגרתי קופה'])('the note %j round-trips', (note) => {
  expect(exportFirstRow({ note }).Note).toBe(note);
});

test('paid minutes cross midnight and exclude the break', () => {
  expect(exportFirstRow({ start: '22:00', end: '02:00', breakMin: 30 })['Paid minutes']).toBe(
    '210',
  );
});
