import type { rates } from '@/locales/en/rates';
import type { TileIcon } from '@/theme/icons';

export type ChoiceKind = 'weekday' | 'eligibility' | 'dayValueBasis';
type FieldKind =
  'money' | 'number' | 'percent' | 'date' | 'optionalPastDate' | 'time' | 'text' | ChoiceKind;

export interface RateField {
  /** The label's key under `rates.fields`. */
  name: keyof typeof rates.fields;
  kind: FieldKind;
  /** A dotted path in the table or, for a list's column, in the row. */
  path: string;
}

export interface RateList {
  /** The key under `rates.lists`. */
  name: keyof typeof rates.lists;
  kind: 'list';
  path: string;
  /** With several columns, the first identifies the row. With one, the row's position does. */
  columns: RateField[];
}

export interface RateSection {
  name: keyof typeof rates.sections;
  icon: TileIcon;
  isInitiallyExpanded?: boolean;
  items: (RateField | RateList)[];
}

/** Form lists need object rows, so a row that is a bare number is stored under this key. */
export const BARE_ROW_KEY = 'value';

function defineField(name: RateField['name'], kind: FieldKind, path: string = name): RateField {
  return { name, kind, path };
}

function defineList(name: RateList['name'], path: string, columns: RateField[]): RateList {
  return { name, kind: 'list', path, columns };
}

/** Every field of a rate table. The form and the list of changes are both generated from this. */
export const RATE_SECTIONS: RateSection[] = [
  {
    name: 'source',
    isInitiallyExpanded: true,
    icon: { name: 'calendar-outline', color: 'blue' },
    items: [
      defineField('validFrom', 'date'),
      defineField('source', 'text'),
      defineField('confirmedOn', 'optionalPastDate'),
    ],
  },
  {
    name: 'minimumWage',
    isInitiallyExpanded: true,
    icon: { name: 'cash-outline', color: 'green' },
    items: [
      defineList('wages', 'youthMinWageByAge', [
        defineField('age', 'number'),
        defineField('hourly', 'money'),
      ]),
    ],
  },
  {
    name: 'overtime',
    icon: { name: 'hourglass-outline', color: 'orange' },
    items: [
      defineField('dailyHoursBase', 'number'),
      defineList('overtimeTiers', 'overtimeTiers', [
        defineField('afterHours', 'number'),
        defineField('overtimePct', 'percent', 'pct'),
      ]),
    ],
  },
  {
    name: 'restDay',
    icon: { name: 'bed-outline', color: 'sky' },
    items: [
      defineField('restDayPct', 'percent'),
      defineField('restWeekday', 'weekday', 'restWindow.weekday'),
      defineField('restFrom', 'time', 'restWindow.eveFrom'),
      defineField('restUntil', 'time', 'restWindow.until'),
    ],
  },
  {
    name: 'night',
    icon: { name: 'moon-outline', color: 'indigo' },
    items: [
      defineField('nightPct', 'percent'),
      defineField('nightFrom', 'time', 'nightWindow.from'),
      defineField('nightUntil', 'time', 'nightWindow.until'),
    ],
  },
  {
    name: 'travel',
    icon: { name: 'bus-outline', color: 'green' },
    items: [defineField('travelCapPerDay', 'money')],
  },
  {
    name: 'vacation',
    icon: { name: 'sunny-outline', color: 'amber' },
    items: [
      defineList('vacationDays', 'vacationDaysBySeniorityYear', [
        defineField('daysInYear', 'number', BARE_ROW_KEY),
      ]),
      defineField('dayValueBasis', 'dayValueBasis'),
      defineField('shortJobDays', 'number', 'shortJob.underDays'),
      defineField('shortJobPct', 'percent', 'shortJob.vacationPct'),
    ],
  },
  {
    name: 'sickDays',
    icon: { name: 'thermometer-outline', color: 'red' },
    items: [
      defineField('sickDaysPerMonth', 'number'),
      defineList('sickPay', 'sickPayPctByDay', [
        defineField('sickPayPct', 'percent', BARE_ROW_KEY),
      ]),
    ],
  },
  {
    name: 'notice',
    icon: { name: 'mail-outline', color: 'blue' },
    items: [
      defineList('noticeSteps', 'noticeSteps', [
        defineField('fromMonths', 'number'),
        defineField('noticeDays', 'number', 'days'),
        defineField('plusOneEveryMonths', 'number'),
      ]),
      defineField('noticeDaysRule', 'text'),
    ],
  },
  {
    name: 'severance',
    icon: { name: 'exit-outline', color: 'pink' },
    items: [
      defineField('severanceMinMonths', 'number'),
      defineField('nearSeveranceMonths', 'number'),
    ],
  },
  {
    name: 'convalescence',
    icon: { name: 'umbrella-outline', color: 'sky' },
    items: [
      defineField('convalescenceDayRate', 'money', 'convalescence.dayRate'),
      defineField('convalescenceMinMonths', 'number', 'convalescence.minMonths'),
      defineField('fullTimeWeeklyHours', 'number', 'convalescence.fullTimeWeeklyHours'),
      defineList('convalescenceDays', 'convalescence.daysBySeniorityYear', [
        defineField('daysInYear', 'number', BARE_ROW_KEY),
      ]),
    ],
  },
  {
    name: 'hourLimits',
    icon: { name: 'time-outline', color: 'indigo' },
    items: [
      defineField('maxWeeklyHours', 'number', 'workLimits.maxWeeklyHours'),
      defineField('restEveMaxDailyHours', 'number', 'workLimits.restEveMaxDailyHours'),
      defineField('breakAfterHours', 'number', 'workLimits.breakAfterHours'),
      defineField('breakMinutes', 'number', 'workLimits.breakMinutes'),
      defineField('restEveBreakMinutes', 'number', 'workLimits.restEveBreakMinutes'),
    ],
  },
  {
    name: 'ageLimits',
    icon: { name: 'id-card-outline', color: 'orange' },
    items: [
      defineField('adultAge', 'number', 'workLimits.adultAge'),
      defineList('ageLimits', 'workLimits.byAge', [
        defineField('age', 'number'),
        defineField('eligibility', 'eligibility'),
        defineField('maxDailyHours', 'number'),
        defineField('fiveDayWeekMaxDailyHours', 'number'),
        defineField('nightBanFrom', 'time', 'nightBan.from'),
        defineField('holidayNightBanFrom', 'time'),
        defineField('nightBanUntil', 'time', 'nightBan.until'),
      ]),
    ],
  },
];
