import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FieldProps } from '@/components/common/form/fieldProps';
import { PickerTrigger } from '@/components/common/form/PickerTrigger';
import { useLanguage } from '@/hooks/useLanguage';
import { findTown, getTownName, type Town } from '@/utils/towns/towns';
import { TownSheet } from './TownSheet';

/** A searchable town picker. The field's value is the town's English name. */
export function TownField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onSelect,
}: FieldProps<Values, Output> & { onSelect?: (town: Town) => void }): ReactNode {
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const city: string = field.value;

  function selectCity(selectedCity: string): void {
    field.onChange(selectedCity);
    const town = findTown(selectedCity);
    if (town) {
      onSelect?.(town);
    }
  }

  return (
    <>
      <PickerTrigger
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        icon="location-outline"
        valueText={city ? getTownName(city, language) : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <TownSheet
        title={label}
        isVisible={isSheetOpen}
        selectedCity={city}
        onSelect={selectCity}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
