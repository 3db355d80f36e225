import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import type { FieldProps } from '@/components/common/form/fieldProps';
import { Touchable } from '@/components/common/Touchable';
import { useAppTheme } from '@/context/AppThemeContext';
import { toMinuteOfDay, toTime } from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER_RADIUS, FIELD_HEIGHT, SPACING } from '@/theme/metrics';

const STEPS = [
  { minutes: -15, text: '−15' },
  { minutes: 15, text: '+15' },
];

/** A time field with quarter-hour step buttons. */
export function SteppedTimeField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output>,
): ReactNode {
  const { control, name, label } = fieldProps;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isolateLtr } = useFormatter();
  const { field } = useController({ control, name });

  const stepButtons = STEPS.map(({ minutes, text }) => (
    <Touchable
      key={text}
      aria-label={t('hours.shift.step', { label, step: text })}
      disabled={!field.value}
      onPress={() => field.onChange(toTime(toMinuteOfDay(field.value) + minutes))}
      style={[styles.step, { backgroundColor: colors.accentTint, borderColor: colors.border }]}
    >
      <AppText variant="strong" color="accentText">
        {isolateLtr(text)}
      </AppText>
    </Touchable>
  ));
  return <DateTimeField {...fieldProps} mode="time" trailing={stepButtons} />;
}

const styles = StyleSheet.create({
  step: {
    minWidth: FIELD_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
