import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/common/LoadingState';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { EndOfWorkWizard } from '@/components/endOfWork/EndOfWorkWizard';
import type { ScreenProps } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePayLedger } from '@/hooks/usePayLedger';
import { selectJobLog } from '@/store/records/recordsSlice';

export function EndOfWorkScreen({ navigation, route }: ScreenProps<'EndOfWork'>): ReactNode {
  const { t } = useTranslation();
  const { workplaceId } = route.params;
  const log = useAppSelector((state) => selectJobLog(state, workplaceId));
  const ledger = usePayLedger(workplaceId);
  const isFocused = useIsFocused();
  const isEnded = Boolean(log?.settlement);

  // The settlement comes either from the wizard's last step or from another phone.
  useEffect(() => {
    if (isEnded && isFocused) {
      navigation.replace('Settlement', { workplaceId });
    }
  }, [isEnded, isFocused, navigation, workplaceId]);

  if (!log || !ledger) {
    return <NotFoundScreen title={t('settlement.wizard.title')} />;
  }
  if (isEnded) {
    return (
      <Screen title={t('settlement.wizard.title')}>
        <LoadingState />
      </Screen>
    );
  }
  return <EndOfWorkWizard log={log} ledger={ledger} />;
}
