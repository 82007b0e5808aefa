/** A customer matches a search when each search prefix starts one of the customer's terms. */
import type {CustomerContact} from '../api/customers';
import {foldText} from '../text';

const MAX_TERM_LENGTH = 32;
const MAX_PREFIX_COUNT = 6;
const MIN_PHONE_SUFFIX_LENGTH = 4;
/** The trailing digits that are the same with a country code, a trunk prefix or neither. */
const SIGNIFICANT_PHONE_DIGIT_COUNT = 8;

function splitWords(text: string): string[] {
  const words = foldText(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@[-`{-~]+/);
  return words
    .filter(Boolean)
    .map(word => [...word].slice(0, MAX_TERM_LENGTH).join(''));
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function getPhoneSearchTerm(phone: string): string {
  return extractDigits(phone).slice(-SIGNIFICANT_PHONE_DIGIT_COUNT);
}

/** Every suffix of the phone number is a term, so that any run of its digits matches. */
export function listCustomerSearchTerms({
  name,
  email,
  phone,
}: Omit<CustomerContact, 'id'>): string[] {
  const digits = extractDigits(phone ?? '').slice(0, MAX_TERM_LENGTH);
  const phoneSuffixes = [...digits]
    .map((_digit, index) => digits.slice(index))
    .filter(
      suffix => suffix === digits || suffix.length >= MIN_PHONE_SUFFIX_LENGTH,
    );
  return [
    ...new Set([
      ...splitWords(name),
      ...splitWords(email ?? ''),
      ...phoneSuffixes,
    ]),
  ];
}

/** A number pasted from a contacts app can contain Unicode dashes and direction marks. */
export function isPhoneSearch(search: string): boolean {
  return (
    /^[\d\s+()./\-\u200e-\u2015\u202a-\u202e]+$/.test(search) &&
    /\d/.test(search)
  );
}

export function listSearchPrefixes(search: string): string[] {
  return isPhoneSearch(search)
    ? [getPhoneSearchTerm(search)]
    : splitWords(search).slice(0, MAX_PREFIX_COUNT);
}
