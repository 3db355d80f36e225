import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TileIcon } from '@/theme/icons';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: TileIcon;
  /** Shown in place of an icon tile. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} size={40} /> : leading}
      <Column gap="none" isFlexible>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
});
