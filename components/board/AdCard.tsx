import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Layout';
import { useAppTheme } from '@/context/AppThemeContext';
import type { JobAd } from '@/domain/records/jobAd';
import { useFormatter } from '@/hooks/useFormatter';
import { JOB_TYPE_ICONS } from '@/theme/icons';

interface AdCardProps {
  ad: JobAd;
  /** A distance or a town. */
  locationText: string;
  badges: ReactNode;
  onPress: () => void;
}

export function AdCard({ ad, locationText, badges, onPress }: AdCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney } = useFormatter();
  return (
    <Card onPress={onPress}>
      <CardHeader
        icon={JOB_TYPE_ICONS[ad.type]}
        title={ad.title}
        subtitle={ad.employer}
        trailing={
          <View style={styles.wage}>
            <AppText variant="value">{formatMoney(ad.hourlyWage)}</AppText>
            <AppText variant="detail">{t('board.perHour')}</AppText>
          </View>
        }
      />
      <Divider />
      <Row>
        <Row gap="xs" style={styles.location}>
          <Icon name="location-outline" size={14} color={colors.mutedText} />
          <AppText variant="detail" style={styles.locationText}>
            {locationText}
          </AppText>
        </Row>
        <Row gap="xs" isWrapping isFlexible style={styles.badges}>
          {badges}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  wage: { alignItems: 'flex-end' },
  location: { maxWidth: '55%' },
  locationText: { flexShrink: 1 },
  badges: { justifyContent: 'flex-end' },
});
