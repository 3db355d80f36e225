import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { useAppTheme } from '@/context/AppThemeContext';
import { type Accent, ACCENT_COLORS, ACCENTS } from '@/theme/colors';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '@/theme/metrics';

export function AccentSwatches({
  value,
  onChange,
}: {
  value: Accent;
  onChange: (accent: Accent) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Row role="radiogroup" aria-label={t('profile.accent')} gap="none">
      {ACCENTS.map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          aria-label={t(`profile.accents.${accent}`)}
          aria-checked={accent === value}
          onPress={() => onChange(accent)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: ACCENT_COLORS[accent].base }]}>
            {accent === value && <Icon name="checkmark" color={colors.onFill} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, padding: 6 },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
});
