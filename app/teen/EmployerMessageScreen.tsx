import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import { EmployerMessageForm } from '@/components/evidence/EmployerMessageForm';
import { RatesUnavailable } from '@/components/pay/RatesUnavailable';
import type { ScreenProps } from '@/constants/routes';
import { computePayClaim } from '@/domain/evidence/payClaim';
import { findRevisedSettlement } from '@/domain/settlement/settlement';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { usePayLedger } from '@/hooks/usePayLedger';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { selectJobLog } from '@/store/records/recordsSlice';
import { createEmployerMessage } from '@/utils/evidence/employerMessage';

export function EmployerMessageScreen({
  navigation,
  route,
}: ScreenProps<'EmployerMessage'>): ReactNode {
  const { workplaceId, month } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name } = useSignedInUser();
  const ledger = usePayLedger(workplaceId);
  const settlement = useAppSelector((state) => selectJobLog(state, workplaceId)?.settlement);
  const title = t('evidence.menu.message');

  if (!ledger) {
    return <MissingRecordScreen title={title} />;
  }
  const statement = settlement && (findRevisedSettlement(ledger, settlement) ?? settlement);
  const claim = computePayClaim(ledger, statement?.lines ?? [], month);
  if (claim.status === 'ratesUnavailable') {
    return (
      <Screen title={title}>
        <RatesUnavailable date={claim.date} />
      </Screen>
    );
  }
  if (claim.value.total === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={{ name: 'chatbubble-outline', color: 'sky' }}
          title={t('evidence.message.emptyTitle')}
          message={t('evidence.message.emptyMessage')}
          action={{
            label: t('evidence.message.openPayslip'),
            onPress: () => navigation.popTo('Payslip', { workplaceId, month }),
          }}
        />
      </Screen>
    );
  }
  return (
    <EmployerMessageForm
      workplaceId={workplaceId}
      initialText={createEmployerMessage(claim.value, name, t, formatter)}
    />
  );
}
