/** Crockford's Base32, which omits the letters that are mistaken for digits. */
export const ONE_TIME_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ONE_TIME_CODE_LENGTH = 12;
export const INVITATION_LIFETIME_DAYS = 7;
export const PASSWORD_RESET_LIFETIME_MINUTES = 30;

/** Ignores case, spaces and punctuation, and reads O as 0 and I or L as 1. */
export function normalizeOneTimeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns `code` in groups of four, such as "7KQ2-M9XD-4TFA". */
export function formatOneTimeCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
