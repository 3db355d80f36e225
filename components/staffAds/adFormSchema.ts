import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { type JobAdContent, jobAdContentSchema } from '@/domain/records/jobAd';
import { createCoordinateInputSchema } from '@/utils/coordinateInput';
import { createNumberInputSchema } from '@/utils/numberInput';

const { shape } = jobAdContentSchema;

/** `status` is not a field: the pressed button decides it. */
export const adFormSchema = jobAdContentSchema.omit({ status: true }).extend({
  hourlyWage: createNumberInputSchema(shape.hourlyWage),
  travelPerDay: createNumberInputSchema(shape.travelPerDay, 0),
  lat: createCoordinateInputSchema(shape.lat),
  lng: createCoordinateInputSchema(shape.lng),
  hours: z
    .object({ start: z.string().nullable(), end: z.string().nullable() })
    .transform((hours): unknown => (hours.start === null && hours.end === null ? null : hours))
    .pipe(shape.hours),
});

type AdFormValues = z.input<typeof adFormSchema>;
export type AdFormOutput = z.output<typeof adFormSchema>;

export interface AdFieldsProps {
  form: UseFormReturn<AdFormValues, unknown, AdFormOutput>;
}

/** Without `ad`, the values of an empty form. */
export function toAdFormValues(ad: JobAdContent | undefined): Partial<AdFormValues> {
  return {
    title: ad?.title ?? '',
    employer: ad?.employer ?? '',
    type: ad?.type,
    description: ad?.description ?? '',
    tags: ad?.tags ?? [],
    hourlyWage: String(ad?.hourlyWage ?? ''),
    travelPerDay: String(ad?.travelPerDay || ''),
    minAge: ad?.minAge ?? null,
    hours: ad?.hours ?? { start: null, end: null },
    city: ad?.city ?? '',
    address: ad?.address ?? '',
    lat: String(ad?.lat ?? ''),
    lng: String(ad?.lng ?? ''),
    contactPhone: ad?.contactPhone.replace(/^\+972(?=[2-9])/, '0') ?? '',
    expiresOn: ad?.expiresOn ?? null,
  };
}
