import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RankedAdList } from '@/components/board/RankedAdList';
import { useBoardOrigin } from '@/components/board/useBoardOrigin';
import { usePositionRequest } from '@/components/board/usePositionRequest';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { selectPosition } from '@/store/settings/userSettings';

export function JobBoardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { maxDistanceKm } = useSignedInUser();
  const origin = useBoardOrigin();
  const position = useAppSelector(selectPosition);
  const positionRequest = usePositionRequest();

  return (
    <Screen
      title={t('common.destinations.JobBoard')}
      isScrollable={!origin}
      headerAction={
        position && (
          <IconButton
            icon="locate-outline"
            label={t('board.location.update')}
            isDisabled={positionRequest.isPending}
            onPress={positionRequest.run}
          />
        )
      }
    >
      {origin ? (
        // The key resets the filters when the profile's distance changes.
        <RankedAdList key={maxDistanceKm} origin={origin} />
      ) : (
        <EmptyState
          icon={{ name: 'location-outline', color: 'sky' }}
          title={t('board.location.unknownTown')}
          action={{
            label: t('board.location.chooseTown'),
            onPress: () => navigation.navigate('EditProfile'),
          }}
        />
      )}
    </Screen>
  );
}
