/** A customer matches a search when each search prefix starts one of the customer's terms. */
import type {CustomerContact} from '../api/customers';
import {foldText, truncateText} from '../text';

const MAX_TERM_LENGTH = 32;
const SORT_KEY_LENGTH = 16;
const MAX_PREFIX_COUNT = 6;
const MIN_PHONE_SUFFIX_LENGTH = 4;
/** The trailing digits that are the same with a country code, a trunk prefix or neither. */
const SIGNIFICANT_PHONE_DIGIT_COUNT = 8;

interface SearchTerm {
  term: string;
  /** All of the customer's tokens, each after a space, so that one row decides a search of several words. Empty for a phone term. */
  searchText: string;
}

function splitWords(text: string): string[] {
  const words = foldText(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@[-`{-~]+/);
  return words.filter(Boolean).map(word => truncateText(word, MAX_TERM_LENGTH));
}

/** An e-mail domain stays one token with its "@", so that "co" does not match every ".com" address. */
function splitTokens(text: string): string[] {
  const domain = /@[\w.-]+/.exec(text)?.[0];
  return domain
    ? [
        ...splitWords(text.replace(domain, ' ')),
        truncateText(domain.toLowerCase(), MAX_TERM_LENGTH),
      ]
    : splitWords(text);
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function getPhoneSearchTerm(phone: string): string {
  return extractDigits(phone).slice(-SIGNIFICANT_PHONE_DIGIT_COUNT);
}

/**
 * Every suffix of the phone number is a term, so that any run of its digits matches.
 * A word is followed by "!", which sorts first, and the start of the name, so that equal words sort by name.
 */
export function listCustomerSearchTerms({
  name,
  email,
  phone,
}: Omit<CustomerContact, 'id'>): SearchTerm[] {
  const digits = extractDigits(phone ?? '').slice(0, MAX_TERM_LENGTH);
  const phoneSuffixes = [...digits]
    .map((_digit, index) => digits.slice(index))
    .filter(
      suffix => suffix === digits || suffix.length >= MIN_PHONE_SUFFIX_LENGTH,
    );
  const sortKey = truncateText(splitWords(name).join('!'), SORT_KEY_LENGTH);
  const words = [
    ...new Set([...splitTokens(name), ...splitTokens(email ?? '')]),
  ];
  const searchText = ` ${[...words, ...phoneSuffixes].join(' ')}`;
  return [
    ...words.map(word => ({term: `${word}!${sortKey}`, searchText})),
    ...phoneSuffixes.map(term => ({term, searchText: ''})),
  ];
}

/** A number pasted from a contacts app can contain Unicode dashes and direction marks. */
export function isPhoneSearch(search: string): boolean {
  return (
    /^[\d\s+()./\-\u200e-\u2015\u202a-\u202e]+$/.test(search) &&
    /\d/.test(search)
  );
}

/** A longer word is likely to be rarer. A domain is common, and a phone term has no `searchText`. */
function estimateSelectivity(prefix: string): number {
  if (/^\d+$/.test(prefix)) {
    return -1;
  }
  return prefix.startsWith('@') ? 0 : prefix.length;
}

/** The first prefix is the one to look up in the index. */
export function listSearchPrefixes(search: string): string[] {
  if (isPhoneSearch(search)) {
    return [getPhoneSearchTerm(search)];
  }
  return splitTokens(search)
    .slice(0, MAX_PREFIX_COUNT)
    .sort(
      (left, right) => estimateSelectivity(right) - estimateSelectivity(left),
    );
}
