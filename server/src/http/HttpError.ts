import { z } from 'zod';

/** The app chooses its text by these codes. */
const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_reset_code: 400,
  vendor_authorization_invalid: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  forbidden: 403,
  owner_required: 403,
  adult_required: 403,
  under_minimum_age: 403,
  incorrect_password: 403,
  not_found: 404,
  invite_not_found: 404,
  email_taken: 409,
  already_member: 409,
  member_limit_reached: 409,
  invite_limit_reached: 409,
  profile_limit_reached: 409,
  patient_already_member: 409,
  owner_not_removable: 409,
  shared_profiles_owned: 409,
  consent_version_outdated: 409,
  vendor_not_configured: 409,
  vendor_account_in_use: 409,
  report_limit_reached: 409,
  invite_expired: 410,
  body_too_large: 413,
  adult_owner_required: 422,
  patient_too_young: 422,
  vendor_account_missing: 422,
  vendor_permission_missing: 422,
  report_too_large: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  vendor_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional().describe('A message per field path.'),
  })
  .meta({ id: 'Error' });

type ErrorDetails = { fields?: Record<string, string>; retryAfterSeconds?: number };

export class HttpError extends Error {
  override name = 'HttpError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}

/** `fields` maps a field path, such as `nutrients.phe_mg`, to what is wrong with it. */
export function createValidationError(fields: Record<string, string>): HttpError {
  const problems = Object.entries(fields).map(([path, message]) => `${path}: ${message}`);
  return new HttpError('invalid_request', problems.join('; '), { fields });
}
