import dayjs from 'dayjs';
import { DATE_FORMAT } from '@/domain/calendar';
import type { DateTimePickerProps } from '@/services/appServices';

/** Times are picked on a date without a clock change, so that every time of day exists. */
const TIME_PICKER_DATE = '2024-01-15';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Returns `value` moved inside the bounds, so that confirming an untouched picker is valid. */
export function clampPickerValue({ value, minimumDate, maximumDate }: DateTimePickerProps): string {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}

/** Converts the app's date and time strings to the local `Date`s that the native pickers take. */
export function getPickerDates(props: DateTimePickerProps): PickerDates {
  const { mode, minimumDate, maximumDate } = props;
  if (mode === 'time') return { value: dayjs(`${TIME_PICKER_DATE}T${props.value}`).toDate() };

  const value = dayjs(`${clampPickerValue(props)}T12:00`).toDate();
  // The native picker throws on reversed bounds. The form's validation explains the conflict.
  if (minimumDate && maximumDate && minimumDate > maximumDate) return { value };
  return {
    value,
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

export function formatPickedDate(date: Date, mode: DateTimePickerProps['mode']): string {
  return dayjs(date).format(mode === 'date' ? DATE_FORMAT : 'HH:mm');
}
