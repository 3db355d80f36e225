import {
  type DrawerContentComponentProps,
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { IconTile } from '@/components/common/IconTile';
import { Column } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { Wordmark } from '@/components/common/Wordmark';
import { UnreadHelpBadge } from '@/components/help/UnreadHelpBadge';
import type { DrawerParamList } from '@/constants/routes';
import { useAppTheme } from '@/context/AppThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { DESTINATION_ICONS } from '@/theme/icons';
import { CORNER_RADIUS, SPACING } from '@/theme/metrics';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatContact } = useFormatter();
  const user = useSignedInUser();
  const isClosed = useDrawerStatus() === 'closed';
  const destinations = state.routeNames as (keyof DrawerParamList)[];

  return (
    <DrawerContentScrollView>
      <Column role="navigation" aria-hidden={isClosed}>
        <View style={styles.header}>
          <Wordmark fontSize={28} />
          <AppText variant="detail" numberOfLines={1}>
            {user.name || formatContact(user.contact)}
          </AppText>
        </View>
        <Divider />
        <View>
          {destinations.map((name) => {
            const isCurrent = name === state.routes[state.index].name;
            return (
              <Touchable
                key={name}
                accessibilityState={{ selected: isCurrent }}
                tabIndex={isClosed ? -1 : 0}
                onPress={() => (isCurrent ? navigation.closeDrawer() : navigation.navigate(name))}
                style={[styles.item, isCurrent && { backgroundColor: colors.accentTint }]}
              >
                <IconTile icon={DESTINATION_ICONS[name]} size={40} />
                <AppText
                  variant={isCurrent ? 'strong' : 'body'}
                  color={isCurrent ? 'accentText' : 'text'}
                  style={styles.label}
                >
                  {t(`common.destinations.${name}`)}
                </AppText>
                {name === 'Help' && <UnreadHelpBadge />}
              </Touchable>
            );
          })}
        </View>
      </Column>
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  label: { flex: 1 },
});
