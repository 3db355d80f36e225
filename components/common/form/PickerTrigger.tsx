import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { IconName } from '@/theme/icons';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { INPUT_TEXT_STYLE, InputFrame } from './InputFrame';

interface PickerTriggerProps extends FieldLayoutProps {
  label: string;
  icon?: IconName;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  onPress: () => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
  /** Controls shown after the field, such as step buttons. */
  trailing?: ReactNode;
}

/** A field that shows a value and opens a picker when pressed. */
export function PickerTrigger({
  label,
  hint,
  error,
  icon,
  valueText,
  onPress,
  onClear,
  trailing,
}: PickerTriggerProps): ReactNode {
  const { t } = useTranslation();
  const displayedText = valueText ?? t('common.choose');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Touchable
          aria-label={`${label}: ${displayedText}`}
          accessibilityHint={error ?? hint}
          onPress={handlePress}
          style={styles.trigger}
        >
          <InputFrame icon={icon} hasError={Boolean(error)}>
            <AppText color={valueText ? 'text' : 'mutedText'} style={INPUT_TEXT_STYLE}>
              {displayedText}
            </AppText>
          </InputFrame>
        </Touchable>
        {onClear && valueText !== undefined && (
          <IconButton icon="close" label={t('common.clearField', { label })} onPress={onClear} />
        )}
        {trailing}
      </Row>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1 },
});
