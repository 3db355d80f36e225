import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import { ShareEvidenceButton } from '@/components/evidence/ShareEvidenceButton';
import { SavedSettlement } from '@/components/pay/SavedSettlement';
import type { ScreenProps } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePayLedger } from '@/hooks/usePayLedger';
import { selectJobLog } from '@/store/records/recordsSlice';

export function SettlementScreen({ route }: ScreenProps<'Settlement'>): ReactNode {
  const { t } = useTranslation();
  const { workplaceId } = route.params;
  const log = useAppSelector((state) => selectJobLog(state, workplaceId));
  const ledger = usePayLedger(workplaceId);

  if (!log?.settlement || !ledger) {
    return <MissingRecordScreen title={t('settlement.title')} />;
  }
  return (
    <Screen
      title={t('settlement.title')}
      headerAction={
        <ShareEvidenceButton workplaceId={workplaceId} scope={{ kind: 'settlement' }} />
      }
    >
      <SavedSettlement workplace={log.workplace} settlement={log.settlement} ledger={ledger} />
    </Screen>
  );
}
