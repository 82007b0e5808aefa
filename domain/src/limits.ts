/** Minor units. Sums of many such amounts stay below `Number.MAX_SAFE_INTEGER`. */
export const MAX_AMOUNT = 999_999_999_999;
export const MAX_QUANTITY = 100_000;
export const MAX_ORDER_LINE_COUNT = 200;
export const MAX_RENTAL_DAYS = 1096;
export const MAX_BUFFER_MINUTES = 43_200;
export const MAX_LATE_GRACE_MINUTES = 1440;
export const MAX_NAME_LENGTH = 200;
export const MAX_CODE_LENGTH = 64;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 40;
export const MAX_REASON_LENGTH = 500;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_TERMS_LENGTH = 30_000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
export const MAX_JSON_BODY_BYTES = 512 * 1024;
/** For routes that need no token. */
export const MAX_PUBLIC_BODY_BYTES = 128 * 1024;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 6000;
/** Per IP address. Each attempt can cost a password hash. */
export const MAX_SIGN_IN_ATTEMPTS_PER_MINUTE = 600;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_DURATION_MS = 90_000;
