import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Screen } from '@/components/common/Screen';
import {
  LARGE_WAGE_CHANGE_PCT,
  listLargeWageChanges,
  type WageChange,
} from '@/domain/rateTables/wageChanges';
import type { RateTable } from '@/domain/records/rateTable';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { RateComparison } from './RateComparison';
import { RetroactiveWarning } from './RetroactiveWarning';

interface RateTableReviewProps {
  before: RateTable;
  after: RateTable;
  affectedFrom: string;
  /** True while an action outside this component is about to close the screen. */
  isClosing: boolean;
  onSave: () => Promise<void>;
  /** Called instead of leaving the screen when the user goes back. */
  onReturnToForm: () => void;
}

export function RateTableReview({
  before,
  after,
  affectedFrom,
  isClosing,
  onSave,
  onReturnToForm,
}: RateTableReviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isLargeChangeConfirmed, setIsLargeChangeConfirmed] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const save = useAsyncAction(async () => {
    setSaveError(null);
    await onSave();
  }, setSaveError);

  usePreventRemove(!save.isPending && !isClosing, onReturnToForm);

  function describeWageChange(change: WageChange): string {
    return t('rates.largeChange.line', {
      age: change.age,
      before: formatMoney(change.before),
      after: formatMoney(change.after),
    });
  }

  const largeChanges = listLargeWageChanges(before, after);
  const hasLargeChange = largeChanges.length > 0;
  const footer = (
    <>
      {saveError !== null && <Banner tone="danger" message={saveError} />}
      {hasLargeChange && (
        <ChoiceRow
          role="checkbox"
          label={t('rates.largeChange.confirm')}
          isChecked={isLargeChangeConfirmed}
          onPress={() => setIsLargeChangeConfirmed(!isLargeChangeConfirmed)}
        />
      )}
      <Button
        label={t('rates.review.save')}
        icon="checkmark"
        isDisabled={hasLargeChange && !isLargeChangeConfirmed}
        isPending={save.isPending || isClosing}
        onPress={save.run}
      />
    </>
  );

  return (
    <Screen title={t('rates.review.title')} footer={footer}>
      {hasLargeChange && (
        <Banner
          tone="danger"
          title={t('rates.largeChange.title', { pct: LARGE_WAGE_CHANGE_PCT })}
          message={largeChanges.map(describeWageChange).join('\n')}
        />
      )}
      <RetroactiveWarning affectedFrom={affectedFrom} />
      <RateComparison before={before} after={after} />
    </Screen>
  );
}
