import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { ListRow } from '@/components/common/ListRow';
import { TextButton } from '@/components/common/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { DESTINATION_ICONS } from '@/theme/icons';
import { CardLinks } from './CardLinks';

const FIRST_RUN_STEPS = [
  { key: 'job', icon: DESTINATION_ICONS.MyJobs },
  { key: 'shifts', icon: { name: 'time-outline', color: 'orange' } },
  { key: 'pay', icon: { name: 'receipt-outline', color: 'indigo' } },
] as const;

export function NoActiveJobCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasEndedJob = useAppSelector(selectJobLogs).some((log) => log.settlement);
  return (
    <Card>
      {hasEndedJob ? (
        <CardHeader
          isProminent
          icon={DESTINATION_ICONS.MyJobs}
          title={t('home.noActiveJob.title')}
          subtitle={t('home.noActiveJob.subtitle')}
        />
      ) : (
        <FirstRunSteps />
      )}
      <Button
        label={t('home.noActiveJob.addJob')}
        icon="add"
        onPress={() => navigation.navigate('JobForm')}
      />
      <CardLinks>
        <TextButton
          label={t('home.noActiveJob.findJob')}
          onPress={() => navigation.navigate('Drawer', { screen: 'JobBoard' })}
        />
      </CardLinks>
    </Card>
  );
}

function FirstRunSteps(): ReactNode {
  const { t } = useTranslation();
  const { name } = useSignedInUser();
  return (
    <>
      <View>
        <AppText variant="headline">
          {name ? t('home.firstRun.titleWithName', { name }) : t('home.firstRun.title')}
        </AppText>
        <AppText color="mutedText">{t('home.firstRun.subtitle')}</AppText>
      </View>
      <View>
        {FIRST_RUN_STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`home.firstRun.steps.${key}.title`)}
            subtitle={t(`home.firstRun.steps.${key}.subtitle`)}
          />
        ))}
      </View>
    </>
  );
}
