import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { CatchUpForm } from '@/components/hours/CatchUpForm';
import type { ScreenProps } from '@/constants/routes';
import { useRetainedJobLog } from '@/hooks/useRetainedJobLog';

export function CatchUpScreen({ route }: ScreenProps<'CatchUp'>): ReactNode {
  const { t } = useTranslation();
  const { log } = useRetainedJobLog(route.params.workplaceId);
  return log ? <CatchUpForm log={log} /> : <MissingRecordScreen title={t('hours.catchUp.title')} />;
}
