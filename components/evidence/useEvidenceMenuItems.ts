import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/common/MenuButton';
import { useServices } from '@/context/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { useBirthDate, useSignedInUser } from '@/hooks/useSignedInUser';
import { AppError } from '@/services/appError';
import { selectPayLedger } from '@/store/pay/payLedgerSelector';
import { selectJobLog } from '@/store/records/recordsSlice';
import type { EvidenceScope, EvidenceSource } from '@/utils/evidence/evidenceSource';
import { createReportHtml } from '@/utils/evidence/reportHtml';
import { createShiftsCsv } from '@/utils/evidence/shiftsCsv';

export function useEvidenceMenuItems(workplaceId: string, scope: EvidenceScope): MenuItem[] {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const formatter = useFormatter();
  const language = useLanguage();
  const today = useToday();
  const birthDate = useBirthDate();
  const workerName = useSignedInUser().name;
  const month = scope.kind === 'month' ? scope.month : undefined;

  function readSource(): EvidenceSource {
    const log = selectJobLog(store.getState(), workplaceId);
    const ledger = selectPayLedger(store.getState(), workplaceId);
    if (!log || !ledger) {
      throw new AppError('not_found');
    }
    return { log, ledger, birthDate, today, t, formatter };
  }

  const pdfShare = useAsyncAction(() =>
    shareSheet.sharePdf({
      fileName: `shiftworth-${scope.kind}-${month ?? today}.pdf`,
      html: createReportHtml(readSource(), { scope, workerName, language }),
    }),
  );
  const csvShare = useAsyncAction(() =>
    shareSheet.shareFile({
      fileName: `shiftworth-shifts-${today}.csv`,
      mimeType: 'text/csv',
      content: createShiftsCsv(readSource()),
    }),
  );

  return [
    {
      icon: { name: 'document-text-outline', color: 'red' },
      title: t('evidence.menu.pdf'),
      onPress: pdfShare.run,
    },
    {
      icon: { name: 'grid-outline', color: 'green' },
      title: t('evidence.menu.csv'),
      onPress: csvShare.run,
    },
    {
      icon: { name: 'chatbubble-outline', color: 'sky' },
      title: t('evidence.menu.message'),
      onPress: () => navigation.navigate('EmployerMessage', { workplaceId, month }),
    },
  ];
}
