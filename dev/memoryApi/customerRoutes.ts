import {randomUUID} from 'node:crypto';

import {
  createCustomerSchema,
  type Customer,
  type CustomerContact,
  customerListQuerySchema,
  customerMatchQuerySchema,
} from '@dueback/domain/api/customers';
import type {Page} from '@dueback/domain/api/pagination';
import {parseInput} from '@dueback/domain/api/parseInput';
import {isSamePhoneNumber} from '@dueback/domain/customers/phoneNumbers';
import {
  listCustomerSearchTerms,
  listSearchPrefixes,
} from '@dueback/domain/customers/searchTerms';

import {
  compareNames,
  type RequestContext,
  type RouteHandlers,
  slicePage,
} from './route';

export function isCustomerMatch(
  customer: CustomerContact,
  search: string,
): boolean {
  const terms = listCustomerSearchTerms(customer);
  const prefixes = listSearchPrefixes(search);
  return (
    prefixes.length > 0 &&
    prefixes.every(prefix => terms.some(({term}) => term.startsWith(prefix)))
  );
}

function listCustomers({store, request}: RequestContext): Page<Customer> {
  const {search, ...pageQuery} = parseInput(
    customerListQuerySchema,
    request.query,
  );
  const customers = store.customers.filter(
    customer => !search || isCustomerMatch(customer, search),
  );
  return slicePage(customers.sort(compareNames), pageQuery);
}

function listContactMatches({store, request}: RequestContext): {
  data: Customer[];
} {
  const {email, phone} = parseInput(customerMatchQuerySchema, request.query);
  const data = store.customers.filter(
    customer =>
      (email && customer.email === email) ||
      (phone && isSamePhoneNumber(customer.phone ?? '', phone)),
  );
  return {data};
}

function createCustomer({store, request, response}: RequestContext): Customer {
  const customer = {
    ...parseInput(createCustomerSchema, request.body),
    id: randomUUID(),
    businessId: store.business.id,
  };
  store.customers.push(customer);
  response.status(201);
  return customer;
}

export const customerQueries: RouteHandlers = {
  '/customers': listCustomers,
  '/customers/matches': listContactMatches,
};

export const customerMutations: RouteHandlers = {'/customers': createCustomer};
