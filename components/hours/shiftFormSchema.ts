import { z } from 'zod';
import { timeSchema } from '@/domain/records/fields';
import { type Shift, type ShiftContent, shiftContentSchema } from '@/domain/records/shift';
import type { UsualShift } from '@/domain/shifts/usualShift';
import { getClockChangeMinutes } from '@/utils/clockChange';
import { createNumberInputSchema } from '@/utils/numberInput';

/** An after-school shift, for a job with no shifts to start from. */
const FIRST_SHIFT_TIMES: UsualShift = { start: '16:00', end: '20:00', breakMin: 0 };

export const shiftTimeFieldsSchema = z.object({
  start: timeSchema,
  end: timeSchema,
  breakMin: createNumberInputSchema(shiftContentSchema.shape.breakMin, 0),
});
export type ShiftTimeValues = z.input<typeof shiftTimeFieldsSchema>;

const shiftFieldsSchema = shiftTimeFieldsSchema.extend({
  date: shiftContentSchema.shape.date,
  note: z.string(),
});

export function toShiftTimeValues({
  start,
  end,
  breakMin,
}: UsualShift = FIRST_SHIFT_TIMES): ShiftTimeValues {
  return { start, end, breakMin: String(breakMin || '') };
}

/** Reads the form's values as a shift. Checks against the job's other shifts are separate. */
export function createShiftFormSchema(
  workplaceId: string,
  editedShift: Shift | undefined,
): z.ZodType<ShiftContent, z.input<typeof shiftFieldsSchema>> {
  return shiftFieldsSchema
    .transform((fields): z.input<typeof shiftContentSchema> => {
      const hasSameTimes =
        editedShift?.date === fields.date &&
        editedShift.start === fields.start &&
        editedShift.end === fields.end;
      return {
        ...fields,
        workplaceId,
        reconstructed: editedShift?.reconstructed,
        // The phone may now be in another time zone than when the shift was logged.
        clockChangeMin: hasSameTimes ? editedShift.clockChangeMin : getClockChangeMinutes(fields),
      };
    })
    .pipe(shiftContentSchema);
}
