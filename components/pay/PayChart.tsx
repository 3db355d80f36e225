import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Layout';
import { useAppTheme } from '@/context/AppThemeContext';
import type { MonthPay } from '@/domain/pay/monthPay';
import { CORNER_RADIUS } from '@/theme/metrics';

const CHARTED_MONTH_COUNT = 6;
const PLOT_HEIGHT = 112;

/** Estimate against paid amount for the last months. Outline and fill tell the two bars apart. */
export function PayChart({ months }: { months: readonly MonthPay[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const chartedMonths = months.slice(-CHARTED_MONTH_COUNT);
  const maxAmount = Math.max(
    1,
    ...chartedMonths.flatMap(({ gross, actualPaid }) => [gross, actualPaid ?? 0]),
  );
  const estimateStyle = { backgroundColor: colors.field, borderColor: colors.mutedText };
  const paidStyle = { backgroundColor: colors.accent, borderColor: colors.accent };
  const getHeightStyle = (amount: number): ViewStyle => ({
    height: (PLOT_HEIGHT * amount) / maxAmount,
  });

  return (
    <Column accessible role="img" aria-label={t('payslip.history.chart')}>
      <Row gap="none">
        {chartedMonths.map(({ month, gross, actualPaid }) => (
          <Column key={month} gap="xs" isFlexible>
            <View style={[styles.barPair, { borderColor: colors.border }]}>
              <View style={[styles.bar, estimateStyle, getHeightStyle(gross)]} />
              {actualPaid !== null && (
                <View style={[styles.bar, paidStyle, getHeightStyle(actualPaid)]} />
              )}
            </View>
            <AppText variant="caption" isCentered numberOfLines={1} adjustsFontSizeToFit>
              {`${Number(month.slice(5))}/${month.slice(2, 4)}`}
            </AppText>
          </Column>
        ))}
      </Row>
      <Row gap="lg" isWrapping style={styles.legend}>
        <Row gap="xs">
          <View style={[styles.swatch, estimateStyle]} />
          <AppText variant="detail">{t('payslip.history.estimate')}</AppText>
        </Row>
        <Row gap="xs">
          <View style={[styles.swatch, paidStyle]} />
          <AppText variant="detail">{t('payslip.history.paid')}</AppText>
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  barPair: {
    height: PLOT_HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 1,
  },
  bar: {
    width: 15,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopStartRadius: CORNER_RADIUS,
    borderTopEndRadius: CORNER_RADIUS,
  },
  legend: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: CORNER_RADIUS },
});
