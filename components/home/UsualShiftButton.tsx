import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/common/Button';
import type { JobLog } from '@/domain/records/jobLog';
import { findConflictingShift } from '@/domain/shifts/shiftRefusal';
import { findUsualShift, type UsualShift } from '@/domain/shifts/usualShift';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { saveRecord } from '@/store/records/recordThunks';
import { NARROW_SCREEN_WIDTH } from '@/theme/metrics';
import { getClockChangeMinutes } from '@/utils/clockChange';
import { useShiftSavedToast } from './useShiftSavedToast';

/** Saves the usual shift on `date` in one tap. Without one that fits, it opens the shift form. */
export function UsualShiftButton({ log, date }: { log: JobLog; date: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showSavedToast = useShiftSavedToast();
  const { width } = useWindowDimensions();
  const workplaceId = log.workplace.id;
  const usualShift = findUsualShift(log.shifts, date);

  const save = useAsyncAction(async (times: UsualShift) => {
    const content = { ...times, date, workplaceId };
    const clockChangeMin = getClockChangeMinutes(content);
    showSavedToast(await dispatch(saveRecord('shifts', { ...content, clockChangeMin })));
  });

  if (!usualShift || findConflictingShift({ ...usualShift, date }, log.shifts)) {
    return (
      <Button
        label={t(usualShift ? 'home.logging.anyShift' : 'home.logging.firstShift')}
        icon="add"
        onPress={() => navigation.navigate('ShiftForm', { workplaceId })}
      />
    );
  }
  return (
    <Button
      label={t('home.logging.usualShift', {
        times: formatTimeRange(usualShift.start, usualShift.end),
      })}
      icon={width < NARROW_SCREEN_WIDTH ? undefined : 'add'}
      isPending={save.isPending}
      onPress={() => save.run(usualShift)}
    />
  );
}
