import dayjs from 'dayjs';
import { DATE_FORMAT } from '@/domain/calendar';

/** `time`, in milliseconds since the Unix epoch, as a date in the phone's time zone. */
export function toLocalDate(time: number): string {
  return dayjs(time).format(DATE_FORMAT);
}

/** `time`, in milliseconds since the Unix epoch, as `HH:mm` in the phone's time zone. */
export function toLocalTime(time: number): string {
  return dayjs(time).format('HH:mm');
}
