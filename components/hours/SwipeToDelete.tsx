import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAppTheme } from '@/context/AppThemeContext';
import { CORNER_RADIUS } from '@/theme/metrics';

const ACTION_WIDTH = 92;

interface SwipeToDeleteProps {
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A pressable row that reveals Delete when swiped. Screen readers get Delete as an action. */
export function SwipeToDelete({ onPress, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useAppTheme();
  const [isSwiped, setIsSwiped] = useState(false);

  function renderDeleteAction(): ReactNode {
    return (
      <View style={styles.actionArea}>
        {isSwiped && (
          <Touchable
            onPress={onDelete}
            style={[styles.action, { backgroundColor: colors.dangerFill }]}
          >
            <Icon name="trash-outline" size={20} color={colors.onFill} />
            <AppText variant="label" color="onFill">
              {t('common.delete')}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  function handlePress(): void {
    if (!isSwiped) {
      onPress();
    }
  }

  return (
    <Swipeable
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      // Swipeable positions its actions by `I18nManager`, so its container must use that direction.
      containerStyle={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}
      childrenContainerStyle={{ direction, backgroundColor: colors.page }}
    >
      <Touchable
        onPress={handlePress}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actionArea: { width: ACTION_WIDTH },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
});
