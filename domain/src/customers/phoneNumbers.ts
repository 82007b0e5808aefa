import {extractDigits} from './searchTerms';

/** A shorter number has no area code, so it identifies nobody as the suffix of a longer one. */
const MIN_NATIONAL_DIGIT_COUNT = 8;

function normalizePhoneNumber(phone: string): string {
  return extractDigits(phone.replace('(0)', '')).replace(/^0+/, '');
}

/** Ignores punctuation, a trunk prefix, and a country code that only one of the numbers has. */
export function isSamePhoneNumber(left: string, right: string): boolean {
  const leftDigits = normalizePhoneNumber(left);
  const rightDigits = normalizePhoneNumber(right);
  const digitCount = Math.max(
    MIN_NATIONAL_DIGIT_COUNT,
    Math.min(leftDigits.length, rightDigits.length),
  );
  return leftDigits.slice(-digitCount) === rightDigits.slice(-digitCount);
}

/** Returns a `tel:` URL for the first number in `phone`, without any extension or remark after it. */
export function buildPhoneUrl(phone: string): string {
  const number =
    /\+?[\s(]*\d[^a-z,;#]*/i.exec(phone.replace(/(\+.*)\(0\)/, '$1'))?.[0] ??
    '';
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}
