import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_COLORS } from '@/theme/colors';
import type { TileIcon } from '@/theme/icons';
import { CORNER_RADIUS } from '@/theme/metrics';
import { Icon } from './Icon';

const TINT_ALPHA_HEX = '1F';

interface IconTileProps {
  icon: TileIcon;
  size?: 40 | 44 | 52;
}

export function IconTile({ icon, size = 44 }: IconTileProps): ReactNode {
  const color = TILE_COLORS[icon.color];
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: color + TINT_ALPHA_HEX }]}
    >
      <Icon name={icon.name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
});
