import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { ListRow } from '@/components/common/ListRow';
import { useAppTheme } from '@/context/AppThemeContext';
import { useShowToast } from '@/context/ToastContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SPACING } from '@/theme/metrics';
import { useReminderSetting } from './useReminderSetting';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const showToast = useShowToast();
  const { isOn, turnOn, turnOff } = useReminderSetting();

  const change = useAsyncAction(async (shouldTurnOn: boolean) => {
    if (!shouldTurnOn) {
      return turnOff();
    }
    const isGranted = await turnOn();
    if (!isGranted) {
      showToast({ tone: 'info', message: t('home.reminder.permissionRefused') });
    }
  });

  return (
    <ListRow
      icon={{ name: 'notifications-outline', color: 'amber' }}
      title={t('home.reminder.setting')}
      subtitle={t('home.reminder.settingSummary')}
      trailing={
        <Switch
          aria-label={t('home.reminder.setting')}
          value={isOn ?? false}
          onValueChange={change.run}
          hitSlop={SPACING.md}
          trackColor={{ false: colors.mutedText, true: colors.accent }}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}
