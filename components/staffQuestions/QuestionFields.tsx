import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/form/TextField';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Layout';
import { useAppTheme } from '@/context/AppThemeContext';
import type { Language } from '@/domain/records/fields';
import { MAX_QUESTIONS_PER_LANGUAGE } from '@/domain/records/question';
import { SPACING } from '@/theme/metrics';
import type { QuestionsFormValues } from './questionsFormSchema';

interface QuestionFieldsProps {
  control: Control<QuestionsFormValues>;
  /** The questions' language, which may differ from the app's. */
  language: Language;
}

export function QuestionFields({ control, language }: QuestionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'questions' });

  return (
    <>
      <Column gap="xs">
        {fields.map((field, index) => {
          const position = index + 1;
          const label = t('staffAds.questions.label', { position });
          return (
            <Card key={field.id} style={styles.card}>
              <Row gap="none">
                <AppText variant="caption" style={styles.caption}>
                  {label}
                </AppText>
                <IconButton
                  icon="arrow-up"
                  label={t('staffAds.questions.moveUp', { position })}
                  isDisabled={index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('staffAds.questions.moveDown', { position })}
                  isDisabled={position === fields.length}
                  onPress={() => swap(index, index + 1)}
                />
                <IconButton
                  icon="trash-outline"
                  color={colors.errorText}
                  label={t('staffAds.questions.remove', { position })}
                  isDisabled={fields.length === 1}
                  onPress={() => remove(index)}
                />
              </Row>
              <TextField
                control={control}
                name={`questions.${index}.text`}
                label={label}
                isLabelHidden
                multiline
                submitBehavior="blurAndSubmit"
                style={[styles.input, { textAlign: language === 'he' ? 'right' : 'left' }]}
              />
            </Card>
          );
        })}
      </Column>
      {fields.length < MAX_QUESTIONS_PER_LANGUAGE ? (
        <Button
          label={t('staffAds.questions.add')}
          icon="add"
          variant="secondary"
          onPress={() => append({ text: '' })}
        />
      ) : (
        <AppText variant="detail" isCentered>
          {t('validation.tooManyItems', { limit: MAX_QUESTIONS_PER_LANGUAGE })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.md, paddingTop: SPACING.xs },
  caption: { flex: 1 },
  input: { minHeight: 84 },
});
