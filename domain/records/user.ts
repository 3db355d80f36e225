import { z } from 'zod';
import { getAge } from '../calendar';
import { LIMITS } from '../limits';
import {
  createDecimalSchema,
  dateSchema,
  hourlyWageSchema,
  idSchema,
  JOB_TYPES,
  jobTypeSchema,
  languageSchema,
  nameSchema,
  timestampSchema,
} from './fields';

/** The user's coordinates are not part of the profile: they stay on the phone. */
export const profileSchema = z.object({
  /** Optional for a teen. For staff, the display name that teens see on replies. */
  name: nameSchema,
  birthDate: dateSchema,
  /** The town's English name, which is its key in the bundled town list. */
  city: nameSchema.min(1),
  prefTypes: z.array(jobTypeSchema).max(JOB_TYPES.length),
  /** The desired hourly wage. Null or 0 means the legal minimum. */
  minWage: hourlyWageSchema.nullable(),
  maxDistanceKm: createDecimalSchema(LIMITS.distanceKm).min(1),
  /** The language of e-mail and SMS messages. */
  language: languageSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_MAX_DISTANCE_KM = 10;

/** `birthDate` and `city` are null until profile setup, which staff skip. */
export const userSchema = profileSchema.extend({
  id: idSchema,
  role: z.enum(['teen', 'staff']),
  /** A lower-case e-mail address or an E.164 phone number. */
  contact: z.string(),
  birthDate: profileSchema.shape.birthDate.nullable(),
  city: profileSchema.shape.city.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** Checked only when a birth date is set or changed, so a user who turns 19 keeps the account. */
export function isEligibleBirthDate(birthDate: string, today: string): boolean {
  const age = getAge(birthDate, today);
  return age >= LIMITS.minUserAge && age <= LIMITS.maxUserAge;
}

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}
