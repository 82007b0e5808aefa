import {isPhoneSearch} from './searchTerms';

/** Returns the field of a new customer that the text of an unsuccessful search belongs in. */
export function getSearchedField(search: string): 'name' | 'email' | 'phone' {
  if (search.includes('@')) {
    return 'email';
  }
  return isPhoneSearch(search) ? 'phone' : 'name';
}
