import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { getClockMinutes } from '@/domain/calendar';
import type { JobLog } from '@/domain/records/jobLog';
import { type ShiftContent, shiftContentSchema } from '@/domain/records/shift';
import { findShiftRefusal } from '@/domain/shifts/shiftRefusal';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { type RunningClock, saveClockedShift } from '@/store/records/runningClocks';
import { describeShiftRefusal } from '@/utils/describeShiftRefusal';
import { toLocalDate } from '@/utils/localTime';
import { getElapsedMinutes, isClockForgotten, toClockedTimes } from '@/store/records/clockTimes';
import { useShiftSavedToast } from './useShiftSavedToast';

/** A clock-out that needs the user's check. The clock keeps running until its shift is saved. */
export interface ClockOutReview {
  title: string;
  explanation: string;
  date: string;
  start: string;
  /** Empty when the real end is unknown. */
  end: string;
  breakMin: number;
}

interface ClockOut {
  /** Saves the clocked shift, or opens a `review` of it. */
  action: AsyncAction<[]>;
  review: ClockOutReview | null;
  closeReview: () => void;
  saveShift: (content: ShiftContent) => Promise<void>;
}

export function useClockOut(log: JobLog, clock: RunningClock): ClockOut {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const deviceClock = useServices().clock;
  const dispatch = useAppDispatch();
  const showSavedToast = useShiftSavedToast();
  const [review, setReview] = useState<ClockOutReview | null>(null);

  async function saveShift(content: ShiftContent): Promise<void> {
    showSavedToast(await dispatch(saveClockedShift(content)), clock);
  }

  function askForEnd(now: number): void {
    // A break that was left running has no known length either.
    const times = toClockedTimes({ ...clock, breakStartedAt: null }, now);
    setReview({
      ...times,
      end: '',
      title: t('home.clock.review.forgottenTitle'),
      explanation: t('home.clock.review.forgotten', {
        date: formatter.formatShortDate(times.date),
      }),
    });
  }

  const action = useAsyncAction(async () => {
    const now = deviceClock.getTime();
    if (isClockForgotten(clock, now)) {
      return askForEnd(now);
    }
    const times = toClockedTimes(clock, now);
    const refusal = findShiftRefusal(times, log, toLocalDate(now));
    const { data: content } = shiftContentSchema.safeParse({
      ...times,
      workplaceId: log.workplace.id,
      clockChangeMin: getElapsedMinutes(clock, now) - getClockMinutes(times.start, times.end),
    });

    const title = t('home.clock.review.title');
    if (refusal) {
      setReview({ ...times, title, explanation: describeShiftRefusal(refusal, t, formatter) });
    } else if (clock.breakStartedAt !== null) {
      setReview({ ...times, title, explanation: t('home.clock.review.onBreak') });
    } else if (!content) {
      setReview({ ...times, title, explanation: t('home.clock.review.invalid') });
    } else {
      await saveShift(content);
    }
  });

  return { action, review, closeReview: () => setReview(null), saveShift };
}
