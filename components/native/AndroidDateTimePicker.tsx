import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import type { DateTimePickerProps } from '@/services/appServices';
import { formatPickedDate, getPickerDates } from './pickerValues';

const SUNDAY = 0;

/** Uses the imperative API, because the library's component reopens when a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      mode,
      is24Hour: true,
      firstDayOfWeek: SUNDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onConfirm(formatPickedDate(date, mode)),
      onDismiss: onCancel,
      onError(error) {
        crashReporter.reportError(error);
        onCancel();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
