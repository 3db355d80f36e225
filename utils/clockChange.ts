import dayjs from 'dayjs';
import { addDays, getClockMinutes } from '@/domain/calendar';
import type { ShiftClockTimes } from '@/domain/pay/overlaps';
import type { ShiftTimes } from '@/domain/records/shift';

/** Minutes gained or lost when daylight saving time changes in the phone's zone during a shift. */
export function getClockChangeMinutes({
  date,
  start,
  end,
}: ShiftClockTimes): ShiftTimes['clockChangeMin'] {
  const endDate = end < start ? addDays(date, 1) : date;
  const elapsedMinutes = dayjs(`${endDate}T${end}`).diff(`${date}T${start}`, 'minute');
  const difference = elapsedMinutes - getClockMinutes(start, end);
  return difference === 60 || difference === -60 ? difference : 0;
}
