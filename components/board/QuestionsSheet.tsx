import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useServices } from '@/context/ServicesContext';
import { createApplication, getApplicationId } from '@/domain/board/application';
import type { JobAd } from '@/domain/records/jobAd';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { createWorkplaceIfAbsent } from '@/store/records/recordThunks';
import { QuestionChecklist } from './QuestionChecklist';
import { useApplication } from './useApplication';

const URL_SCHEMES = ['tel', 'sms'] as const;
type UrlScheme = (typeof URL_SCHEMES)[number];

/** Landlines cannot receive a text message. */
const MOBILE_PHONE_PREFIX = '+9725';

interface QuestionsSheetProps {
  ad: JobAd;
  isVisible: boolean;
  onClose: () => void;
}

/** Stays open after it starts the call, so that the user can read the questions while talking. */
export function QuestionsSheet({ ad, isVisible, onClose }: QuestionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatContact } = useFormatter();
  const dispatch = useAppDispatch();
  const today = useToday();
  const application = useApplication(ad.id);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [urlScheme, setUrlScheme] = useState<UrlScheme>('tel');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const contact = useAsyncAction(async () => {
    setErrorMessage(null);
    await dispatch(createWorkplaceIfAbsent(createApplication(ad, today), getApplicationId(ad.id)));
    await links.openUrl(`${urlScheme}:${ad.contactPhone}`);
  }, setErrorMessage);

  const footer = (
    <>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      {ad.contactPhone.startsWith(MOBILE_PHONE_PREFIX) && (
        <SegmentedControl
          label={t('board.questions.method')}
          options={URL_SCHEMES.map((value) => ({ value, label: t(`board.questions.${value}`) }))}
          value={urlScheme}
          onChange={setUrlScheme}
        />
      )}
      <Button
        label={t('board.questions.continue')}
        icon={urlScheme === 'tel' ? 'call-outline' : 'chatbubble-outline'}
        isPending={contact.isPending}
        onPress={contact.run}
      />
      {application && (
        <AppText selectable variant="detail" isCentered aria-live="polite">
          {t('board.ad.saved')} · {formatContact(ad.contactPhone)}
        </AppText>
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('board.questions.title')}
      onClose={onClose}
      footer={footer}
    >
      <Banner tone="info" icon="shield-checkmark-outline" message={t('board.questions.safety')} />
      <AppText color="mutedText">{t('board.questions.intro')}</AppText>
      <QuestionChecklist checkedIds={checkedIds} onChange={setCheckedIds} />
    </BottomSheet>
  );
}
