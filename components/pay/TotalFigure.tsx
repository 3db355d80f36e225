import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useFormatter } from '@/hooks/useFormatter';

export function TotalFigure({ label, amount }: { label: string; amount: number }): ReactNode {
  const amountText = useFormatter().formatMoney(amount);
  return (
    <View accessible role="group" aria-label={`${label}: ${amountText}`}>
      <AppText variant="caption">{label}</AppText>
      <AppText
        variant="display"
        color={amount > 0 ? 'accent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amountText}
      </AppText>
    </View>
  );
}
