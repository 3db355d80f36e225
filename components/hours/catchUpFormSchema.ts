import type { TFunction } from 'i18next';
import { z } from 'zod';
import { dateSchema } from '@/domain/records/fields';
import type { JobLog } from '@/domain/records/jobLog';
import { type ShiftContent, shiftContentSchema } from '@/domain/records/shift';
import { describeRule } from '@/domain/records/validation';
import {
  getEarliestCatchUpDate,
  listCatchUpDays,
  listIncludedDates,
} from '@/domain/shifts/catchUp';
import { getClockChangeMinutes } from '@/utils/clockChange';
import { describeIssue } from '@/utils/describeIssue';
import { shiftTimeFieldsSchema } from './shiftFormSchema';

const catchUpFieldsSchema = shiftTimeFieldsSchema.extend({
  weekdays: z.array(z.number()),
  from: dateSchema,
  to: dateSchema,
});

type CatchUpValues = z.input<typeof catchUpFieldsSchema>;

/** Reads the form's values as the reconstructed shifts to add to `log`, at least one. */
export function createCatchUpFormSchema(
  log: JobLog,
  excludedDates: readonly string[],
  today: string,
  t: TFunction,
): z.ZodType<ShiftContent[], CatchUpValues> {
  const sharedContent = { workplaceId: log.workplace.id, note: '', reconstructed: true };
  return catchUpFieldsSchema
    .refine(() => !log.settlement, { path: ['to'], message: t('hours.refusals.jobEnded') })
    .refine(({ weekdays }) => weekdays.length > 0, {
      path: ['weekdays'],
      message: t('hours.catchUp.weekdaysRequired'),
    })
    .refine(({ to }) => to <= today, { path: ['to'], message: t('validation.futureDate') })
    .refine(({ from, to }) => from <= to, describeRule('endBeforeStart', 'to'))
    .refine(({ from, to }) => from >= getEarliestCatchUpDate(to), {
      path: ['from'],
      message: t('hours.catchUp.tooLong'),
    })
    .superRefine((fields, context) => {
      const { error } = shiftContentSchema.safeParse(
        { ...fields, ...sharedContent, date: fields.from },
        { error: (issue) => describeIssue(issue, t) },
      );
      error?.issues.forEach(({ path, message }) =>
        context.addIssue({ code: 'custom', path, message }),
      );
    })
    .transform((fields): ShiftContent[] => {
      const { start, end, breakMin } = fields;
      return listIncludedDates(listCatchUpDays(fields, log), excludedDates).map((date) => ({
        ...sharedContent,
        date,
        start,
        end,
        breakMin,
        clockChangeMin: getClockChangeMinutes({ date, start, end }),
      }));
    })
    .refine((shifts) => shifts.length > 0, {
      path: ['to'],
      message: t('hours.catchUp.nothingToAdd'),
    });
}
