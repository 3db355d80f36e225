import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { ALERT_TOPICS, type RightsAlert } from '@/domain/alerts/rightsAlert';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { ALERT_ICONS } from './alertIcons';
import { describeAlertRule } from './alertWording';

interface AlertCardProps {
  alert: RightsAlert;
  subtitle?: string;
}

/** The rule behind `alert`, with links to its article and to Help. */
export function AlertCard({ alert, subtitle }: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const topics = ALERT_TOPICS[alert.kind];
  const workplaceId = alert.workplace.id;
  return (
    <Card style={styles.card}>
      <CardHeader
        icon={ALERT_ICONS[alert.kind]}
        title={t(`alerts.kinds.${alert.kind}.title`)}
        subtitle={subtitle}
      />
      <AppText>{describeAlertRule(alert, t, formatter)}</AppText>
      <View>
        <Divider />
        <Row gap="none" isWrapping style={styles.links}>
          <TextButton
            icon="book-outline"
            label={t('alerts.readMore')}
            onPress={() => navigation.navigate('Article', { topic: topics.article })}
          />
          <TextButton
            icon="help-buoy-outline"
            label={t('common.getHelp')}
            onPress={() => navigation.navigate('HelpForm', { topic: topics.help, workplaceId })}
          />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  links: { justifyContent: 'space-between' },
});
