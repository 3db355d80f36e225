import { Fragment, type ReactNode } from 'react';
import { type FieldError, get, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { FieldLayout } from '@/components/common/form/FieldLayout';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { useAppTheme } from '@/context/AppThemeContext';
import { SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import type { RateList } from '@/utils/rates/rateTableLayout';
import { type RateFormControl, RateInput } from './RateInput';

interface RateListInputProps {
  control: RateFormControl;
  list: RateList;
}

export function RateListInput({ control, list }: RateListInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fields: rows, append, remove } = useFieldArray({ control, name: list.path });
  const rowValues: unknown[] = useWatch({ control, name: list.path });
  const { errors } = useFormState({ control, name: list.path });
  const listError: FieldError | undefined = get(errors, list.path);
  const isSideBySide = list.columns.length === 2;

  return (
    <>
      <AppText variant="detail">{t(`rates.lists.${list.name}.hint`)}</AppText>
      {rows.map(({ id }, index) => (
        <Fragment key={id}>
          {list.columns.length > 2 && <Divider />}
          <Row
            role="group"
            aria-label={t('rates.rowName', { rowNumber: index + 1 })}
            gap="none"
            style={styles.row}
          >
            <Column gap="sm" isFlexible style={isSideBySide && styles.sideBySide}>
              {list.columns.map((column) => (
                <Column key={column.path} isFlexible={isSideBySide}>
                  <RateInput
                    control={control}
                    field={column}
                    row={{ listPath: list.path, index }}
                  />
                </Column>
              ))}
            </Column>
            <View style={styles.removeButton}>
              <IconButton
                icon="remove-circle-outline"
                color={colors.mutedText}
                label={t('rates.removeRow', { rowNumber: index + 1 })}
                isDisabled={rows.length === 1}
                onPress={() => remove(index)}
              />
            </View>
          </Row>
        </Fragment>
      ))}
      <FieldLayout error={listError?.root?.message ?? listError?.message}>
        <TextButton icon="add" label={t('rates.addRow')} onPress={() => append(rowValues.at(-1))} />
      </FieldLayout>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  sideBySide: { flexDirection: 'row' },
  // Level with the first input rather than with its label.
  removeButton: { marginTop: TEXT_VARIANTS.label.lineHeight + SPACING.sm, marginEnd: -SPACING.sm },
});
