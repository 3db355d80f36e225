import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Layout';
import { useFormatter } from '@/hooks/useFormatter';
import type { PendingChange } from '@/store/sync/syncSelectors';
import { describeChange } from './describeChange';

export function PendingChangeCard({ change }: { change: PendingChange }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="label">{describeChange(change, t, formatter)}</AppText>
        </Column>
        {change.refusal ? (
          <Badge tone="danger" label={t('backup.refused')} />
        ) : (
          <Badge tone="warning" label={t('backup.waiting')} />
        )}
      </Row>
      {change.refusal && (
        <AppText variant="detail">{t(`backup.refusals.${change.refusal}`)}</AppText>
      )}
    </Card>
  );
}
