import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { FieldLayout } from '@/components/common/form/FieldLayout';
import { TextField } from '@/components/common/form/TextField';
import { Column, Row } from '@/components/common/Layout';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TownField } from '@/components/towns/TownField';
import { getDistanceKm } from '@/domain/board/ranking';
import { findTown, type Town } from '@/utils/towns/towns';
import { type AdFieldsProps, adFormSchema } from './adFormSchema';

const COORDINATE_NAMES = ['lat', 'lng'] as const;

/** Coordinates further than this from their town's centroid are probably mistyped or swapped. */
const MAX_TOWN_RADIUS_KM = 15;

const typedCoordinatesSchema = adFormSchema.pick({ lat: true, lng: true });

export function AdLocationFields({ form }: AdFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [city, lat, lng] = useWatch({ control, name: ['city', 'lat', 'lng'] });
  const centroid = findTown(city);
  const coordinates = typedCoordinatesSchema.safeParse({ lat, lng }).data;
  const distanceKm = centroid && coordinates ? Math.round(getDistanceKm(centroid, coordinates)) : 0;

  function fillCoordinates(town: Town): void {
    for (const name of COORDINATE_NAMES) {
      form.setValue(name, String(town[name]), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <SectionTitle title={t('staffAds.sections.location')} />
      <TownField
        control={control}
        name="city"
        label={t('staffAds.fields.city')}
        onSelect={fillCoordinates}
      />
      <TextField
        control={control}
        name="address"
        label={t('staffAds.fields.address')}
        icon="navigate-outline"
      />
      <FieldLayout hint={t('staffAds.fields.coordinatesHint')}>
        <Row gap="sm" style={styles.coordinates}>
          {COORDINATE_NAMES.map((name) => (
            <Column key={name} isFlexible>
              <TextField
                control={control}
                name={name}
                label={t(`staffAds.fields.${name}`)}
                inputMode="decimal"
              />
            </Column>
          ))}
        </Row>
      </FieldLayout>
      {distanceKm > MAX_TOWN_RADIUS_KM && (
        <Banner tone="warning" message={t('staffAds.farFromTown', { distanceKm })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  coordinates: { alignItems: 'flex-start' },
});
