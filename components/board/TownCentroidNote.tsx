import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useLanguage';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { selectPosition } from '@/store/settings/userSettings';
import { getTownName } from '@/utils/towns/towns';
import { usePositionRequest } from './usePositionRequest';

/** Shown while the phone has no position, with a button that asks for it. */
export function TownCentroidNote(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city } = useSignedInUser();
  const position = useAppSelector(selectPosition);
  const positionRequest = usePositionRequest();
  if (position || !city) {
    return null;
  }
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="detail">
          {t('board.location.fromTown', { town: getTownName(city, language) })}
        </AppText>
      </Column>
      <TextButton
        label={t('board.location.use')}
        icon="locate-outline"
        disabled={positionRequest.isPending}
        onPress={positionRequest.run}
      />
    </Row>
  );
}
