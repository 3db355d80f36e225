import { useSyncExternalStore } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { Unsubscribe } from '@/services/device/types';
import { toLocalDate } from '@/utils/localTime';

const POLL_INTERVAL_MS = 10_000;

/** Re-renders only when the value that `selectValue` derives from the time changes. */
function useClockValue<Value extends string | number>(selectValue: (time: number) => Value): Value {
  const { clock, foreground } = useServices();

  function subscribe(onChange: () => void): Unsubscribe {
    const interval = setInterval(onChange, POLL_INTERVAL_MS);
    const unsubscribe = foreground.subscribe(onChange);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  return useSyncExternalStore(subscribe, () => selectValue(clock.getTime()));
}

/** The date on the phone's calendar. It changes at midnight without a restart. */
export function useToday(): string {
  return useClockValue(toLocalDate);
}

/** The start of the current minute, in milliseconds since the Unix epoch. */
export function useCurrentMinute(): number {
  return useClockValue((time) => time - (time % 60_000));
}
