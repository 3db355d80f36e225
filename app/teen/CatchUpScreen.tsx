import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { CatchUpForm } from '@/components/hours/CatchUpForm';
import type { ScreenProps } from '@/constants/routes';
import { useRetainedJobLog } from '@/hooks/useRetainedJobLog';

export function CatchUpScreen({ route }: ScreenProps<'CatchUp'>): ReactNode {
  const { t } = useTranslation();
  const { log } = useRetainedJobLog(route.params.workplaceId);
  return log ? <CatchUpForm log={log} /> : <NotFoundScreen title={t('hours.catchUp.title')} />;
}
