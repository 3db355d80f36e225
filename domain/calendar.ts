import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Dates are `YYYY-MM-DD`, months `YYYY-MM` and times `HH:mm`. All arithmetic runs in UTC, so no
// result depends on the device's time zone.

export const MINUTES_PER_DAY = 24 * 60;
export const DATE_FORMAT = 'YYYY-MM-DD';
/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MS_PER_DAY = MINUTES_PER_DAY * 60_000;
const UNIX_EPOCH_WEEKDAY = 4;

/** Days since 1970-01-01. Cheap enough to call for every shift, unlike `dayjs.diff`. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** Several times faster than `format`, which the pay engine would call for every month. */
function formatIsoDate(dateTime: dayjs.Dayjs): string {
  return dateTime.toISOString().slice(0, DATE_FORMAT.length);
}

export function fromDayNumber(dayNumber: number): string {
  return formatIsoDate(dayjs.utc(dayNumber * MS_PER_DAY));
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return (toDayNumber(date) + UNIX_EPOCH_WEEKDAY) % 7;
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of the resulting month. */
export function addMonths(date: string, monthCount: number): string {
  return formatIsoDate(dayjs.utc(Date.parse(date)).add(monthCount, 'month'));
}

/** Counts both `from` and `to`. */
export function countDays(from: string, to: string): number {
  return toDayNumber(to) - toDayNumber(from) + 1;
}

/** Includes both `from` and `to`. Empty when `to` is before `from`. */
export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDays(from, to) }, (_, index) => addDays(from, index));
}

/** The Sunday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -getWeekday(date));
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getMonthStart(month: string): string {
  return `${month}-01`;
}

export function getMonthEnd(month: string): string {
  return `${month}-${dayjs.utc(Date.parse(getMonthStart(month))).daysInMonth()}`;
}

export function offsetMonth(month: string, monthCount: number): string {
  return getMonth(addMonths(getMonthStart(month), monthCount));
}

/** The date on which a person turns `age`. 29 February maps to the 28th in common years. */
export function getBirthday(birthDate: string, age: number): string {
  return addMonths(birthDate, age * 12);
}

export function getAge(birthDate: string, date: string): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return getBirthday(birthDate, yearDifference) <= date ? yearDifference : yearDifference - 1;
}

export function toMinuteOfDay(time: string): number {
  return (Number(time[0]) * 10 + Number(time[1])) * 60 + Number(time[3]) * 10 + Number(time[4]);
}

/** Formats `minutes` as `HH:mm`, wrapping around midnight in both directions. */
export function toTime(minutes: number): string {
  return dayjs.utc(minutes * 60_000).format('HH:mm');
}

/** Clock minutes from `start` to `end`. An `end` before `start` is on the next day. */
export function getClockMinutes(start: string, end: string): number {
  return (toMinuteOfDay(end) - toMinuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
