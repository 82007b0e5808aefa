export const HTTP_STATUS_BY_ERROR_CODE = {
  unauthenticated: 401,
  invalid_credentials: 401,
  user_deactivated: 401,

  forbidden: 403,
  location_forbidden: 403,
  setup_code_invalid: 403,

  not_found: 404,

  conflict: 409,
  duplicate_value: 409,
  stale_version: 409,
  invalid_order_status: 409,
  insufficient_availability: 409,
  shortage_unconfirmed: 409,
  coupon_invalid: 409,
  merchant_account_required: 409,
  reader_required: 409,
  reader_busy: 409,
  cash_not_allowed: 409,
  payment_pending: 409,
  payment_required: 409,
  amount_exceeds_due: 409,
  amount_exceeds_refundable: 409,
  agreement_required: 409,
  last_admin: 409,

  payload_too_large: 413,

  invalid_input: 422,
  idempotency_key_reused: 422,

  rate_limited: 429,

  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export interface ErrorDetails {
  /** Dotted path of the input that caused the error, such as `lines.0.qty`. */
  field?: string;
  [name: string]: unknown;
}

export interface ErrorBody {
  error: {code: ErrorCode; message: string; details?: ErrorDetails};
}

/** A refusal whose `message` is written for the person using the app. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function createInputError(field: string, message: string): ApiError {
  return new ApiError('invalid_input', message, {field});
}

/** Returns `resource`, or throws `not_found` with `resourceName` ("Order") in the message. */
export function requireFound<Resource>(
  resource: Resource | null | undefined,
  resourceName: string,
): Resource {
  if (resource === null || resource === undefined) {
    throw new ApiError('not_found', `${resourceName} not found.`);
  }
  return resource;
}
