import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import { ShareEvidenceButton } from '@/components/evidence/ShareEvidenceButton';
import { PayHistoryList } from '@/components/pay/PayHistoryList';
import { RatesRetry } from '@/components/pay/RatesRetry';
import type { ScreenProps } from '@/constants/routes';
import { computePayHistory } from '@/domain/pay/payHistory';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePayLedger } from '@/hooks/usePayLedger';
import { selectJobLog } from '@/store/records/recordsSlice';

export function PayHistoryScreen({ route }: ScreenProps<'PayHistory'>): ReactNode {
  const { t } = useTranslation();
  const { workplaceId } = route.params;
  const log = useAppSelector((state) => selectJobLog(state, workplaceId));
  const ledger = usePayLedger(workplaceId);
  const title = t('payslip.history.title');

  if (!log || !ledger) {
    return <MissingRecordScreen title={title} />;
  }
  const result = computePayHistory(ledger);
  if (result.status === 'ratesUnavailable') {
    return (
      <Screen title={title}>
        <RatesRetry workplaceId={workplaceId} date={result.date} />
      </Screen>
    );
  }
  if (result.value.months.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={{ name: 'bar-chart-outline', color: 'indigo' }}
          title={t('payslip.history.emptyTitle')}
          message={t('payslip.history.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      headerAction={<ShareEvidenceButton workplaceId={workplaceId} scope={{ kind: 'job' }} />}
      isScrollable={false}
    >
      <PayHistoryList workplace={log.workplace} history={result.value} />
    </Screen>
  );
}
