import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { RatesRetry } from '@/components/pay/RatesRetry';
import type { PayLedger } from '@/domain/pay/ledger';
import type { JobLog } from '@/domain/records/jobLog';
import { getEarliestEndDate } from '@/domain/settlement/endDate';
import { computeSettlement } from '@/domain/settlement/settlement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ConfirmStep } from './ConfirmStep';
import { type Ending, EndingStep } from './EndingStep';
import { NoticeStep } from './NoticeStep';
import { ReviewStep } from './ReviewStep';
import { WIZARD_STEPS, WizardStep, type WizardStepName } from './WizardStep';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function EndOfWorkWizard({ log, ledger }: { log: JobLog; ledger: PayLedger }): ReactNode {
  const navigation = useAppNavigation();
  const [requestedStep, setRequestedStep] = useState<WizardStepName>('ending');
  const [ending, setEnding] = useState<Ending>();
  const [noticeGiven, setNoticeGiven] = useState<boolean>();

  const { workplace } = log;
  const earliestEndDate = getEarliestEndDate(ledger);
  // A shift that syncs in from another phone can invalidate the end date at any step.
  const step = ending && ending.endDate >= earliestEndDate ? requestedStep : 'ending';

  usePreventRemove(step !== 'ending', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setRequestedStep(WIZARD_STEPS[WIZARD_STEPS.indexOf(step) - 1]);
    } else {
      navigation.dispatch(action);
    }
  });

  function acceptEnding(newEnding: Ending): void {
    if (newEnding.reason !== ending?.reason) {
      setNoticeGiven(undefined);
    }
    setEnding(newEnding);
    setRequestedStep('notice');
  }

  function acceptNotice(newNoticeGiven: boolean): void {
    setNoticeGiven(newNoticeGiven);
    setRequestedStep('review');
  }

  if (step === 'ending' || !ending) {
    return (
      <EndingStep
        workplace={workplace}
        earliestEndDate={earliestEndDate}
        initialEnding={ending}
        onContinue={acceptEnding}
      />
    );
  }
  if (step === 'notice' || noticeGiven === undefined) {
    return (
      <NoticeStep
        log={log}
        reason={ending.reason}
        initialNoticeGiven={noticeGiven}
        onContinue={acceptNotice}
      />
    );
  }

  const result = computeSettlement(ledger, { ...ending, noticeGiven });
  if (result.status === 'ratesUnavailable') {
    return (
      <WizardStep step={step}>
        <RatesRetry workplaceId={workplace.id} date={result.date} />
      </WizardStep>
    );
  }
  if (step === 'review') {
    return (
      <ReviewStep
        workplace={workplace}
        statement={result.value}
        onContinue={() => setRequestedStep('confirm')}
      />
    );
  }
  return <ConfirmStep workplace={workplace} statement={result.value} />;
}
