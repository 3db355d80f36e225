import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/common/MenuButton';
import type { EvidenceScope } from '@/utils/evidence/evidenceSource';
import { useEvidenceMenuItems } from './useEvidenceMenuItems';

export function ShareEvidenceButton({
  workplaceId,
  scope,
}: {
  workplaceId: string;
  scope: EvidenceScope;
}): ReactNode {
  const { t } = useTranslation();
  const items = useEvidenceMenuItems(workplaceId, scope);
  return <MenuButton icon="share-outline" label={t('evidence.menu.title')} items={items} />;
}
