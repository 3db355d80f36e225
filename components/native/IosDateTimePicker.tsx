import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { DateTimePickerProps } from '@/services/appServices';
import { PickerSheet } from '@/components/common/form/PickerSheet';
import { formatPickedDate, getPickerDates } from './pickerValues';

/** iOS takes the 24-hour clock and the day-first order from the locale. */
const PICKER_LOCALES = { he: 'he_IL', en: 'en_GB' };

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, onConfirm, onCancel } = props;
  const { scheme } = useAppTheme();
  const language = useLanguage();
  const { value, ...bounds } = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <PickerSheet
      title={title}
      onDone={() => onConfirm(formatPickedDate(selectedDate, mode))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...bounds}
        mode={mode}
        display="spinner"
        locale={PICKER_LOCALES[language]}
        themeVariant={scheme}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.wheels}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
