import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TextButton } from '@/components/common/TextButton';
import { useServices } from '@/context/ServicesContext';
import type { JobLog } from '@/domain/records/jobLog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { type RunningClock, setRunningClock } from '@/store/records/runningClocks';
import { toLocalDate, toLocalTime } from '@/utils/localTime';
import { CardLinks } from './CardLinks';
import { ClockOutSheet } from './ClockOutSheet';
import { ClockStatus } from './ClockStatus';
import { endBreak, isClockForgotten } from '@/store/records/clockTimes';
import { useClockOut } from './useClockOut';

export function ClockControls({ log, clock }: { log: JobLog; clock: RunningClock }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const deviceClock = useServices().clock;
  const dispatch = useAppDispatch();
  const currentMinute = useCurrentMinute();
  const clockOut = useClockOut(log, clock);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isOnBreak = clock.breakStartedAt !== null;
  const isForgotten = isClockForgotten(clock, currentMinute);

  const update = useAsyncAction((nextClock: RunningClock | null) =>
    dispatch(setRunningClock(log.workplace.id, nextClock)),
  );

  function toggleBreak(): void {
    const now = deviceClock.getTime();
    void update.run(isOnBreak ? endBreak(clock, now) : { ...clock, breakStartedAt: now });
  }

  return (
    <>
      {isForgotten ? (
        <Banner
          tone="warning"
          icon="stopwatch-outline"
          title={t('home.clock.forgotten.title')}
          message={t('home.clock.forgotten.message', {
            date: formatShortDate(toLocalDate(clock.startedAt)),
            time: toLocalTime(clock.startedAt),
          })}
        />
      ) : (
        <ClockStatus clock={clock} now={currentMinute} />
      )}
      <Button
        label={t('home.clock.clockOut')}
        icon="stop"
        isPending={clockOut.action.isPending}
        onPress={clockOut.action.run}
      />
      <CardLinks>
        {!isForgotten && (
          <TextButton
            icon={isOnBreak ? 'play' : 'pause'}
            label={t(isOnBreak ? 'home.clock.endBreak' : 'home.clock.startBreak')}
            onPress={toggleBreak}
          />
        )}
        <TextButton
          label={t('home.clock.discard.action')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </CardLinks>
      {clockOut.review && (
        <ClockOutSheet
          log={log}
          review={clockOut.review}
          onSave={clockOut.saveShift}
          onClose={clockOut.closeReview}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingDiscard}
        title={t('home.clock.discard.title')}
        message={t('home.clock.discard.message')}
        confirmLabel={t('home.clock.discard.confirm')}
        cancelLabel={t('home.clock.discard.cancel')}
        onConfirm={() => update.run(null)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
