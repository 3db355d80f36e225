import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TileGrid } from '@/components/common/TileGrid';
import { RateTableReminders } from '@/components/rates/RateTableReminders';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { DESTINATION_ICONS } from '@/theme/icons';

const STAFF_TOOLS = [
  { route: 'StaffInbox', icon: { name: 'chatbubbles-outline', color: 'amber' } },
  { route: 'StaffAds', icon: { name: 'megaphone-outline', color: 'sky' } },
  { route: 'StaffQuestions', icon: { name: 'checkbox-outline', color: 'pink' } },
  { route: 'StaffArticles', icon: DESTINATION_ICONS.Library },
  { route: 'StaffRateTables', icon: { name: 'calculator-outline', color: 'green' } },
] as const;

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = useSignedInUser();

  return (
    <Screen title={t('common.destinations.Staff')}>
      {name ? (
        <Card>
          <CardHeader
            icon={DESTINATION_ICONS.Staff}
            title={t('staff.greeting', { name })}
            subtitle={t('staff.nameIsPublic')}
            isProminent
          />
        </Card>
      ) : (
        <Banner
          tone="info"
          icon="person-outline"
          title={t('staff.missingName.title')}
          message={t('staff.missingName.message')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
      <RateTableReminders />
      <SectionTitle title={t('staff.toolsTitle')} />
      <TileGrid
        columnCount={3}
        tiles={STAFF_TOOLS.map(({ route, icon }) => ({
          icon,
          title: t(`staff.tools.${route}`),
          onPress: () => navigation.navigate(route),
        }))}
      />
    </Screen>
  );
}
