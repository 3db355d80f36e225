import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import type { HelpRequest } from '@/domain/records/helpRequest';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSetHelpConsentMutation } from '@/store/api/helpApi';

export function ConsentRow({ request: { id, shareData } }: { request: HelpRequest }): ReactNode {
  const { t } = useTranslation();
  const [setConsent] = useSetHelpConsentMutation();
  const toggle = useAsyncAction(() =>
    setConsent({ params: { id }, body: { shareData: !shareData } }).unwrap(),
  );
  return (
    <ChoiceRow
      role="checkbox"
      label={t('help.consent')}
      description={t(shareData ? 'help.consentGiven' : 'help.consentNotGiven')}
      isChecked={shareData}
      isDisabled={toggle.isPending}
      onPress={toggle.run}
    />
  );
}
