import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { z } from 'zod';
import { ApiError } from '@/server/http/apiError';

const emailSchema = z.email();

/** Text copied from a right-to-left page carries invisible direction marks. */
function stripFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '').trim();
}

function parsePhone(typedPhone: string): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(stripFormatCharacters(typedPhone), {
    defaultCountry: 'IL',
    extract: false,
  });
  return phone?.isValid() ? phone : undefined;
}

/** Returns any valid phone number, landlines included, in E.164 format. */
export function normalizePhone(typedPhone: string): string {
  const phone = parsePhone(typedPhone);
  if (!phone) {
    throw new ApiError('invalid_phone', 'The phone number is not valid');
  }
  return phone.number;
}

/**
 * Returns a lower-case e-mail address or an E.164 number. Only Israeli mobile numbers are
 * accepted, so the SMS budget cannot be spent on premium or foreign destinations.
 */
export function normalizeContact(typedContact: string): string {
  const email = emailSchema.safeParse(stripFormatCharacters(typedContact).toLowerCase());
  if (email.success) {
    return email.data;
  }
  const phone = parsePhone(typedContact);
  if (phone?.country === 'IL' && phone.getType() === 'MOBILE') {
    return phone.number;
  }
  throw new ApiError(
    'invalid_contact',
    'contact must be an e-mail address or an Israeli mobile number',
  );
}
