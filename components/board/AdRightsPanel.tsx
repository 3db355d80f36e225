import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EstimateNote } from '@/components/common/EstimateNote';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { RatesUnavailable } from '@/components/pay/RatesUnavailable';
import { listAdRights } from '@/domain/board/adRights';
import { getAge } from '@/domain/calendar';
import { findRateTable } from '@/domain/rateTables/lookup';
import type { JobAd } from '@/domain/records/jobAd';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useBirthDate } from '@/hooks/useSignedInUser';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { refreshRateTables } from '@/store/caches/cacheThunks';
import { TILE_COLORS } from '@/theme/colors';
import type { TileIcon } from '@/theme/icons';
import {
  describeRightDetail,
  describeRightTitle,
  RIGHT_PRESENTATION,
  type RightTone,
} from './adRightWording';

const STATUS_ICONS: Record<RightTone, TileIcon> = {
  success: { name: 'checkmark-circle', color: 'green' },
  info: { name: 'information-circle', color: 'sky' },
  warning: { name: 'alert-circle', color: 'amber' },
  danger: { name: 'close-circle', color: 'red' },
};

function StatusIcon({ tone }: { tone: RightTone }): ReactNode {
  const { t } = useTranslation();
  const { name, color } = STATUS_ICONS[tone];
  return (
    <View role="img" aria-label={t(`board.rights.statuses.${tone}`)} style={styles.statusIcon}>
      <Icon name={name} size={24} color={TILE_COLORS[color]} />
    </View>
  );
}

export function AdRightsPanel({ ad }: { ad: JobAd }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const age = getAge(useBirthDate(), today);
  const table = findRateTable(useAppSelector(selectRateTables), today);

  return (
    <>
      <SectionTitle title={t('board.rights.title', { age })} />
      {table ? (
        <ListCard>
          {listAdRights(ad, table, age).map((right) => {
            const { tone, topic } = RIGHT_PRESENTATION[right.kind];
            return (
              <ListRow
                key={right.kind}
                leading={<StatusIcon tone={tone} />}
                title={describeRightTitle(right, t)}
                subtitle={describeRightDetail(right, t, formatter)}
                onPress={() => navigation.navigate('Article', { topic })}
              />
            );
          })}
        </ListCard>
      ) : (
        <RatesUnavailable date={today} onRetry={() => dispatch(refreshRateTables())} />
      )}
      <EstimateNote />
    </>
  );
}

const styles = StyleSheet.create({
  statusIcon: { alignSelf: 'flex-start' },
});
