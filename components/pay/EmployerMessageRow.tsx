import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import type { RootStackParamList } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function EmployerMessageRow({
  workplaceId,
  month,
}: RootStackParamList['EmployerMessage']): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={{ name: 'chatbubble-ellipses-outline', color: 'green' }}
      title={t('payslip.paid.messageEmployer')}
      subtitle={t('payslip.paid.messageEmployerHint')}
      onPress={() => navigation.navigate('EmployerMessage', { workplaceId, month })}
    />
  );
}
