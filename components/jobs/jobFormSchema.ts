import type { TFunction } from 'i18next';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { editTermHistory, listEditedFields } from '@/domain/jobs/termHistory';
import { LIMITS } from '@/domain/limits';
import { getTerms, type Terms } from '@/domain/pay/terms';
import { dateSchema, type RestWindow, restWindowSchema } from '@/domain/records/fields';
import {
  type Workplace,
  type WorkplaceContent,
  workplaceContentSchema,
} from '@/domain/records/workplace';
import { createNumberInputSchema } from '@/utils/numberInput';

const { shape } = workplaceContentSchema;

const termsInputSchema = z.object({
  hourlyWage: createNumberInputSchema(shape.hourlyWage),
  travelPerDay: createNumberInputSchema(shape.travelPerDay, 0),
  /** The terms before this edit. Null for a job that has not started yet. */
  termHistory: workplaceContentSchema
    .pick({ hourlyWage: true, travelPerDay: true })
    .extend({ termChanges: shape.termChanges.unwrap() })
    .nullable(),
});

const jobFieldsSchema = termsInputSchema.extend({
  employer: shape.employer,
  type: shape.type,
  startDate: shape.startDate,
  termsEditKind: z.enum(['change', 'correction']).nullable(),
  changeDate: dateSchema,
  /** A null `weekday` stands for the rate table's rest window. */
  restWindow: z
    .object({ weekday: z.number().nullable(), eveFrom: z.string(), until: z.string() })
    .transform((window): unknown => (window.weekday === null ? null : window))
    .pipe(restWindowSchema.nullable()),
  vacationTakenBefore: createNumberInputSchema(shape.vacationTakenBefore, 0),
});

type JobFormValues = z.input<typeof jobFieldsSchema>;
export type JobDetails = Omit<WorkplaceContent, 'adId' | 'status' | 'endDate'>;
export type JobFormApi = UseFormReturn<JobFormValues, unknown, JobDetails>;

function hasEditedTerms(
  { termHistory, ...terms }: z.output<typeof termsInputSchema>,
  today: string,
): boolean {
  return termHistory !== null && listEditedFields(getTerms(termHistory, today), terms).length > 0;
}

/** True when the typed wage or travel pay is valid and differs from today's terms. */
export function hasEditedTermsInput(values: unknown, today: string): boolean {
  const result = termsInputSchema.safeParse(values);
  return result.success && hasEditedTerms(result.data, today);
}

export function createJobFormSchema(
  today: string,
  t: TFunction,
): z.ZodType<JobDetails, JobFormValues> {
  return jobFieldsSchema
    .refine((fields) => fields.termsEditKind !== null || !hasEditedTerms(fields, today), {
      path: ['termsEditKind'],
      message: t('jobs.terms.answerRequired'),
    })
    .transform(({ termHistory, termsEditKind, changeDate, ...details }): JobDetails => {
      if (!termHistory) {
        return { ...details, termChanges: [] };
      }
      const timing = { today, changeDate: termsEditKind === 'change' ? changeDate : null };
      return { ...details, ...editTermHistory(termHistory, details, timing) };
    })
    .refine(({ termChanges }) => termChanges.length <= LIMITS.termChanges, {
      path: ['changeDate'],
      message: t('validation.tooManyItems', { limit: LIMITS.termChanges }),
    });
}

export function toTermsInput({ hourlyWage, travelPerDay }: Terms): Record<keyof Terms, string> {
  return { hourlyWage: String(hourlyWage), travelPerDay: String(travelPerDay || '') };
}

export function getJobFormDefaults(
  workplace: Workplace | undefined,
  today: string,
  standardRestWindow: RestWindow | undefined,
): DefaultValues<JobFormValues> {
  const newJobValues = {
    employer: '',
    startDate: today,
    hourlyWage: '',
    travelPerDay: '',
    termHistory: null,
    termsEditKind: null,
    changeDate: today,
    restWindow: { eveFrom: '', until: '', ...standardRestWindow, weekday: null },
    vacationTakenBefore: '',
  };
  if (!workplace) {
    return newJobValues;
  }
  const { employer, type, hourlyWage, travelPerDay, termChanges } = workplace;
  const appliedJobValues = {
    ...newJobValues,
    employer,
    type,
    ...toTermsInput(getTerms(workplace, today)),
  };
  if (workplace.status === 'applied') {
    return appliedJobValues;
  }
  return {
    ...appliedJobValues,
    startDate: workplace.startDate,
    termHistory: { hourlyWage, travelPerDay, termChanges },
    restWindow: workplace.restWindow ?? newJobValues.restWindow,
    vacationTakenBefore: String(workplace.vacationTakenBefore || ''),
  };
}
