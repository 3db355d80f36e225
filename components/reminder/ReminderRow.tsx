import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { useShowToast } from '@/context/ToastContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SwitchMark } from './SwitchMark';
import { useReminderSetting } from './useReminderSetting';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { isOn = false, turnOn, turnOff } = useReminderSetting();

  const toggle = useAsyncAction(async () => {
    if (isOn) {
      return turnOff();
    }
    const isGranted = await turnOn();
    if (!isGranted) {
      showToast({ tone: 'info', message: t('home.reminder.permissionRefused') });
    }
  });

  return (
    <Touchable role="switch" aria-checked={isOn} onPress={toggle.run}>
      <ListRow
        icon={{ name: 'notifications-outline', color: 'amber' }}
        title={t('home.reminder.setting')}
        subtitle={t('home.reminder.settingSummary')}
        trailing={<SwitchMark isOn={isOn} />}
      />
    </Touchable>
  );
}
