import {
  DrawerActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/context/AppThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isDrawerScreen = useNavigationState((state) => state.type === 'drawer');
  const isFirstScreen = useNavigationState((state) => state.routes[0].key === route.key);

  return (
    <View
      style={[styles.header, { paddingTop: insets.top + SPACING.xs, borderColor: colors.border }]}
    >
      <View style={styles.actionSlot}>
        {isDrawerScreen && (
          <IconButton
            icon="menu"
            label={t('common.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        {!isDrawerScreen && !isFirstScreen && (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <View style={styles.titleSlot}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            hasOwnDirection
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.actionSlot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  titleSlot: { flex: 1, alignItems: 'center' },
  title: { maxWidth: '100%' },
  actionSlot: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
