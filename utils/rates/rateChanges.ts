import type { TFunction } from 'i18next';
import { type FieldValues, get } from 'react-hook-form';
import type { RateTable } from '@/domain/records/rateTable';
import type { Formatter } from '../formatter';
import { listRateChoices } from './rateChoices';
import { toRateFormValues } from './rateTableForm';
import { RATE_SECTIONS, type RateField, type RateList, type RateSection } from './rateTableLayout';

/** `before` is undefined for an added value, and `after` for a removed one. */
export interface RateChange {
  label: string;
  before: string | undefined;
  after: string | undefined;
}

interface Wording {
  t: TFunction;
  formatter: Formatter;
}

type LabelledValue = [label: string, text: string | undefined];

function formatField(
  field: RateField,
  values: FieldValues,
  { t, formatter }: Wording,
): string | undefined {
  const value: string | null = get(values, field.path);
  if (!value) {
    return undefined;
  }
  switch (field.kind) {
    case 'money':
      return formatter.formatMoney(Number(value));
    case 'percent':
      return `${value}%`;
    case 'date':
    case 'optionalPastDate':
      return formatter.formatDate(value);
    case 'number':
    case 'time':
    case 'text':
      return value;
    default:
      return listRateChoices(field.kind, t, formatter).find((choice) => choice.value === value)
        ?.label;
  }
}

/** Labels each cell by its row's identity, so that inserting a row does not change the others. */
function describeList(list: RateList, values: FieldValues, wording: Wording): LabelledValue[] {
  const { t } = wording;
  const rows: FieldValues[] = get(values, list.path);
  const [firstColumn, ...otherColumns] = list.columns;
  return rows.flatMap((row, index): LabelledValue[] => {
    const firstCell = formatField(firstColumn, row, wording);
    if (otherColumns.length === 0) {
      return [[t(`rates.lists.${list.name}.row`, { key: index + 1 }), firstCell]];
    }
    const rowLabel = t(`rates.lists.${list.name}.row`, { key: firstCell });
    return otherColumns.map((column) => [
      `${rowLabel} · ${t(`rates.fields.${column.name}`)}`,
      formatField(column, row, wording),
    ]);
  });
}

function describeSection(
  section: RateSection,
  table: RateTable,
  wording: Wording,
): Map<string, string | undefined> {
  const values = toRateFormValues(table);
  return new Map(
    section.items.flatMap((item): LabelledValue[] =>
      item.kind === 'list'
        ? describeList(item, values, wording)
        : [[wording.t(`rates.fields.${item.name}`), formatField(item, values, wording)]],
    ),
  );
}

/** The values that differ between two tables, by section. Unchanged sections are left out. */
export function listRateChanges(
  tableBefore: RateTable,
  tableAfter: RateTable,
  wording: Wording,
): { section: RateSection; changes: RateChange[] }[] {
  return RATE_SECTIONS.map((section) => {
    const before = describeSection(section, tableBefore, wording);
    const after = describeSection(section, tableAfter, wording);
    const changes = [...new Set([...after.keys(), ...before.keys()])]
      .map((label) => ({ label, before: before.get(label), after: after.get(label) }))
      .filter((change) => change.before !== change.after);
    return { section, changes };
  }).filter(({ changes }) => changes.length > 0);
}
