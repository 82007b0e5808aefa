/** Field schemas shared by the app's forms and the server's routes. Messages are shown to users. */
import {z} from 'zod';

import {
  MAX_AMOUNT,
  MAX_CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_REASON_LENGTH,
} from '../limits';
import {truncateToMinute} from '../time/zones';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** Accepts `schema`, null or blank text, and converts blank text to null. */
export function createNullableTextSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .nullable()
    .transform(text => text || null)
    .pipe(schema.nullable());
}

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,36}$/, 'Choose one from the list');

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  'Enter a name',
);
export const reasonSchema = createTextSchema(MAX_REASON_LENGTH).min(
  1,
  'Enter a reason',
);
export const notesSchema = createNullableTextSchema(
  createTextSchema(MAX_NOTES_LENGTH),
);
export const searchSchema = createTextSchema(MAX_NAME_LENGTH);

/** A coupon or affiliate code. */
export const promotionCodeSchema = z
  .string()
  .toUpperCase()
  .pipe(createTextSchema(MAX_CODE_LENGTH).min(1, 'Enter a code'));

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email('Enter a valid e-mail address'));

export const amountSchema = z
  .int('Enter an amount')
  .min(0, 'An amount cannot be negative')
  .max(MAX_AMOUNT, 'This amount is too large');

export const positiveAmountSchema = amountSchema.min(
  1,
  'Enter an amount above zero',
);

export function createCountSchema(max: number): z.ZodInt {
  return z
    .int('Enter a whole number')
    .min(0, 'Enter 0 or more')
    .max(max, `Enter ${max} or less`);
}

export const unitCountSchema = createCountSchema(MAX_QUANTITY);
export const quantitySchema = unitCountSchema.min(1, 'Enter 1 or more');

export const percentSchema = z
  .number('Enter a percentage')
  .min(0, 'Enter 0 or more')
  .max(100, 'Enter 100 or less')
  .refine(
    percent => Number(percent.toFixed(4)) === percent,
    'Use at most 4 decimals',
  );

const SUPPORTED_YEAR = /^2[01]\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'Choose a year from 2000 to 2199';

const INSTANT_MESSAGE = 'Enter a date and time such as 2027-06-12T10:00:00Z';

/** Adds what ISO 8601 may omit and zod requires: the seconds, and the offset's colon and minutes. */
function normalizeInstant(text: string): string {
  return text
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** Accepts any offset and outputs UTC, so that equal instants are equal strings. */
export const instantSchema = z
  .string(INSTANT_MESSAGE)
  .overwrite(normalizeInstant)
  .check(z.iso.datetime({offset: true, error: INSTANT_MESSAGE}))
  .regex(SUPPORTED_YEAR, SUPPORTED_YEAR_MESSAGE)
  .transform(instant => new Date(instant).toISOString());

export const minuteInstantSchema = instantSchema.transform(instant =>
  truncateToMinute(instant).toISOString(),
);

export const businessDateSchema = z.iso
  .date('Enter a date such as 2027-06-12')
  .regex(SUPPORTED_YEAR, SUPPORTED_YEAR_MESSAGE);
