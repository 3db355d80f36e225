export const SECONDS_PER_HOUR = 60 * 60;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

/** The `en-CA` locale formats dates as `YYYY-MM-DD`. */
const israelDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Jerusalem' });

export function getTodayInIsrael(): string {
  return israelDateFormat.format(Date.now());
}
