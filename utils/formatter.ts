import dayjs from 'dayjs';
import 'dayjs/locale/he';
import type { Language } from '@/domain/records/fields';

export interface Formatter {
  /** Keeps digits and signs in left-to-right order inside right-to-left text. */
  isolateLtr(text: string): string;
  /** ₪1,936.00 */
  formatMoney(shekels: number): string;
  /** Up to two decimals: 10.5 */
  formatNumber(value: number): string;
  /** 54:00 */
  formatDuration(minutes: number): string;
  /** 17:00–22:00 */
  formatTimeRange(start: string, end: string): string;
  /** 30 December 2026 */
  formatDate(date: string): string;
  /** Wed, 30 Dec */
  formatShortDate(date: string): string;
  /** December 2026 */
  formatMonth(month: string): string;
  /** December */
  formatMonthName(month: string): string;
  /** Sunday for 0 */
  formatWeekday(weekday: number): string;
  /** Sun for 0 */
  formatShortWeekday(weekday: number): string;
  /** An ISO timestamp in the phone's time zone: 30 Dec 2026, 17:05 */
  formatTimestamp(timestamp: string): string;
  /** An e-mail address unchanged, or an E.164 number as it is dialled in Israel: 052-2345678 */
  formatContact(contact: string): string;
}

const MONEY_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

const DATE_TEMPLATES = {
  en: { full: 'D MMMM YYYY', short: 'ddd, D MMM', timestamp: 'D MMM YYYY, HH:mm' },
  he: { full: 'D [ב]MMMM YYYY', short: '[יום] ddd, D.M', timestamp: 'D [ב]MMMM YYYY, HH:mm' },
};

function createFormatter(language: Language): Formatter {
  const templates = DATE_TEMPLATES[language];
  const isolateLtr = (text: string): string => (language === 'he' ? `\u2066${text}\u2069` : text);
  // A range that wraps at its dash reads backwards in Hebrew, so a word joiner prevents the break.
  const rangeDash = language === 'he' ? '–\u2060' : '–';
  const localize = (value: string | number): dayjs.Dayjs => dayjs(value).locale(language);

  return {
    isolateLtr,
    formatMoney: (shekels) =>
      isolateLtr(`${shekels < 0 ? '−' : ''}₪${MONEY_FORMAT.format(Math.abs(shekels))}`),
    formatNumber: (value) => isolateLtr(NUMBER_FORMAT.format(value)),
    formatDuration: (minutes) =>
      `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
    formatTimeRange: (start, end) => isolateLtr(`${start}${rangeDash}${end}`),
    formatDate: (date) => localize(date).format(templates.full),
    formatShortDate: (date) => localize(date).format(templates.short),
    formatMonth: (month) => localize(month).format('MMMM YYYY'),
    formatMonthName: (month) => localize(month).format('MMMM'),
    formatWeekday: (weekday) => localize(0).day(weekday).format('dddd'),
    formatShortWeekday: (weekday) => localize(0).day(weekday).format('ddd'),
    formatTimestamp: (timestamp) => localize(timestamp).format(templates.timestamp),
    formatContact: (contact) => isolateLtr(contact.replace(/^\+972(\d{1,2})(\d{7})$/, '0$1-$2')),
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  he: createFormatter('he'),
};
