import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import { EndOfWorkWizard } from '@/components/endOfWork/EndOfWorkWizard';
import type { ScreenProps } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePayLedger } from '@/hooks/usePayLedger';
import { selectJobLog } from '@/store/records/recordsSlice';
import { selectRunningClock } from '@/store/records/runningClocks';

export function EndOfWorkScreen({ navigation, route }: ScreenProps<'EndOfWork'>): ReactNode {
  const { t } = useTranslation();
  const { workplaceId } = route.params;
  const log = useAppSelector((state) => selectJobLog(state, workplaceId));
  const ledger = usePayLedger(workplaceId);
  const runningClock = useAppSelector((state) => selectRunningClock(state, workplaceId));
  const isFocused = useIsFocused();
  const isEnded = Boolean(log?.settlement);

  // The settlement comes either from the wizard's last step or from another phone.
  useEffect(() => {
    if (isEnded && isFocused) {
      navigation.replace('Settlement', { workplaceId });
    }
  }, [isEnded, isFocused, navigation, workplaceId]);

  if (!log || !ledger) {
    return <MissingRecordScreen title={t('settlement.wizard.title')} />;
  }
  if (isEnded) {
    return (
      <Screen title={t('settlement.wizard.title')}>
        <LoadingState />
      </Screen>
    );
  }
  // An ended job refuses new shifts, so the running one would be left out of the settlement.
  if (runningClock) {
    return (
      <Screen title={t('settlement.wizard.title')}>
        <EmptyState
          icon={{ name: 'stopwatch-outline', color: 'orange' }}
          title={t('settlement.wizard.clockRunning.title')}
          message={t('settlement.wizard.clockRunning.message')}
          action={{
            label: t('settlement.wizard.clockRunning.action'),
            onPress: () => navigation.popTo('Drawer', { screen: 'Home' }),
          }}
        />
      </Screen>
    );
  }
  return <EndOfWorkWizard log={log} ledger={ledger} />;
}
