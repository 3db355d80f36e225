import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '@/components/common/TileGrid';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DESTINATION_ICONS } from '@/theme/icons';

const DESTINATIONS = ['JobBoard', 'MyJobs', 'Library', 'Help'] as const;

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TileGrid
      columnCount={2}
      tiles={DESTINATIONS.map((screen) => ({
        icon: DESTINATION_ICONS[screen],
        title: t(`common.destinations.${screen}`),
        subtitle: t(`home.quickActions.${screen}`),
        onPress: () => navigation.navigate('Drawer', { screen }),
      }))}
    />
  );
}
