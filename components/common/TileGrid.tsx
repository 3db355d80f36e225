import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TileIcon } from '@/theme/icons';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface TileGridProps {
  /** Two columns suit tiles with a subtitle. Three columns centre a short title. */
  columnCount: 2 | 3;
  tiles: { icon: TileIcon; title: string; subtitle?: string; onPress: () => void }[];
}

export function TileGrid({ columnCount, tiles }: TileGridProps): ReactNode {
  const isCompact = columnCount === 3;
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, title, subtitle, onPress }) => (
        <View key={title} style={[styles.cell, { width: isCompact ? '33.3%' : '50%' }]}>
          <Card onPress={onPress} style={[styles.tile, isCompact && styles.compactTile]}>
            <IconTile icon={icon} size={isCompact ? 52 : 40} />
            <View>
              <AppText variant={isCompact ? 'label' : 'strong'} isCentered={isCompact}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="detail" isCentered={isCompact}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs / 2 },
  cell: { padding: SPACING.xs / 2 },
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  compactTile: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg },
});
