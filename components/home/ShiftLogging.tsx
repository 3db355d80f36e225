import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { TextButton } from '@/components/common/TextButton';
import { useServices } from '@/context/ServicesContext';
import type { JobLog } from '@/domain/records/jobLog';
import { getPaidMinutes } from '@/domain/records/shift';
import { listShiftsInRange } from '@/domain/shifts/shiftsInRange';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { setRunningClock } from '@/store/records/runningClocks';
import { describeHours } from '@/utils/pay/payWording';
import { CardLinks } from './CardLinks';
import { UsualShiftButton } from './UsualShiftButton';

/** The ways to log today's work while no clock is running. */
export function ShiftLogging({ log }: { log: JobLog }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock, haptics } = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const workplaceId = log.workplace.id;
  const todayShifts = listShiftsInRange(log.shifts, today, today);
  const isTodayLogged = todayShifts.length > 0;

  const clockIn = useAsyncAction(async () => {
    const startedAt = clock.getTime();
    await dispatch(setRunningClock(workplaceId, { startedAt, breakStartedAt: null, breakMs: 0 }));
    haptics.notifySuccess();
  });

  return (
    <>
      {!isTodayLogged && <UsualShiftButton log={log} date={today} />}
      {todayShifts.map((shift) => (
        <Banner
          key={shift.id}
          tone="success"
          title={t('home.logging.logged')}
          message={t('home.logging.loggedTimes', {
            times: formatter.formatTimeRange(shift.start, shift.end),
            duration: describeHours(getPaidMinutes(shift), t, formatter),
          })}
          onPress={() => navigation.navigate('ShiftForm', { workplaceId, shiftId: shift.id })}
        />
      ))}
      <CardLinks>
        {log.shifts.length > 0 && (
          <TextButton
            label={t(isTodayLogged ? 'home.logging.anotherShift' : 'home.logging.otherHours')}
            onPress={() => navigation.navigate('ShiftForm', { workplaceId })}
          />
        )}
        {log.shifts.length === 0 && log.workplace.startDate < today && (
          <TextButton
            label={t('home.logging.catchUp')}
            onPress={() => navigation.navigate('CatchUp', { workplaceId })}
          />
        )}
        <TextButton icon="play" label={t('home.clock.clockIn')} onPress={clockIn.run} />
      </CardLinks>
    </>
  );
}
