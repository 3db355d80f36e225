import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { useAppTheme } from '@/context/AppThemeContext';
import { CORNER_RADIUS } from '@/theme/metrics';

export const WIZARD_STEPS = ['ending', 'notice', 'review', 'confirm'] as const;
export type WizardStepName = (typeof WIZARD_STEPS)[number];

interface WizardStepProps {
  step: WizardStepName;
  /** Leave out when the wizard cannot go on. */
  onContinue?: () => void;
  isPending?: boolean;
  children: ReactNode;
}

export function WizardStep({ step, onContinue, isPending, children }: WizardStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const isLastStep = step === 'confirm';
  const progress = t('settlement.wizard.progress', {
    step: stepIndex + 1,
    stepCount: WIZARD_STEPS.length,
    name: t(`settlement.wizard.steps.${step}`),
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(progress);
  }, [progress]);

  const footer = onContinue && (
    <Button
      label={t(isLastStep ? 'settlement.wizard.confirm' : 'common.continue')}
      icon={isLastStep ? 'checkmark' : 'arrow-forward'}
      isPending={isPending}
      onPress={onContinue}
    />
  );

  return (
    <Screen title={t('settlement.wizard.title')} footer={footer}>
      <Column gap="sm">
        <Row gap="xs" aria-hidden>
          {WIZARD_STEPS.map((name, index) => (
            <View
              key={name}
              style={[
                styles.segment,
                { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
              ]}
            />
          ))}
        </Row>
        <AppText role="heading" aria-level={2} variant="caption">
          {progress}
        </AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: CORNER_RADIUS },
});
