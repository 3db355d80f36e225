import { z } from 'zod';

/** Stable error codes and their HTTP statuses. The app translates the code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_contact: 400,
  invalid_phone: 400,
  wrong_code: 400,
  /** The challenge is unknown, expired, already used or out of attempts. */
  code_expired: 400,
  age_out_of_range: 400,
  /** No SMS gateway is configured, or the daily SMS budget is spent. */
  sms_unavailable: 400,
  unauthorized: 401,
  account_deleted: 401,
  forbidden: 403,
  consent_required: 403,
  not_found: 404,
  contact_taken: 409,
  version_conflict: 409,
  /** A rate table's `validFrom`, or an article's `topic` and `language`, is already in use. */
  duplicate: 409,
  request_closed: 409,
  quota: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,
  delivery_failed: 502,
  service_unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ServerErrorCode[]),
  /** Technical English for developers. It never contains request values. */
  message: z.string(),
});
