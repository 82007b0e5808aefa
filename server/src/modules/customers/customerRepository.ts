import type {
  Customer,
  CustomerContact,
  CustomerListQuery,
  CustomerMatchQuery,
} from '@dueback/domain/api/customers';
import type {Page} from '@dueback/domain/api/pagination';
import {ERASED_CUSTOMER_FIELDS} from '@dueback/domain/customers/erasure';
import {isSamePhoneNumber} from '@dueback/domain/customers/phoneNumbers';
import {getPhoneSearchTerm} from '@dueback/domain/customers/searchTerms';
import type {SelectQueryBuilder} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {
  deleteSearchTerms,
  insertSearchTerms,
  selectSearchResultPage,
} from './customerSearchRepository';

const MAX_CONTACT_MATCH_COUNT = 20;

export function selectCustomers({
  database,
  businessId,
}: BusinessScope): SelectQueryBuilder<Tables, 'customers', Customer> {
  return database
    .selectFrom('customers')
    .select(['id', 'businessId', 'name', 'email', 'phone', 'notes'])
    .where('businessId', '=', businessId)
    .where('erasedAt', 'is', null);
}

/** Sorted by name, or for a search by the matched word and then by name. */
export async function selectCustomerPage(
  scope: BusinessScope,
  filter: CustomerListQuery,
): Promise<Page<Customer>> {
  if (!filter.search) {
    return selectPage(selectCustomers(scope), filter, NAME_ORDER);
  }
  const {data: ids, nextCursor} = await selectSearchResultPage(
    scope,
    filter.search,
    filter,
  );
  const customers =
    ids.length > 0
      ? await selectCustomers(scope).where('id', 'in', ids).execute()
      : [];
  customers.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
  return {data: customers, nextCursor};
}

export function findCustomer(
  scope: BusinessScope,
  id: string,
): Promise<Customer | undefined> {
  return selectCustomers(scope).where('id', '=', id).executeTakeFirst();
}

/** Selects a superset of the customers who have one of `phones`, which must not be empty. */
export function selectPhoneCandidateIds(
  {database, businessId}: BusinessScope,
  phones: readonly string[],
): SelectQueryBuilder<Tables, 'customerSearchTerms', {customerId: string}> {
  return database
    .selectFrom('customerSearchTerms')
    .select('customerId')
    .where('businessId', '=', businessId)
    .where('term', 'in', phones.map(getPhoneSearchTerm));
}

/** Returns the customers with this e-mail address, then those with this phone number however it is written. */
export async function findCustomersByContact(
  scope: BusinessScope,
  {email, phone}: CustomerMatchQuery,
): Promise<Customer[]> {
  const query = selectCustomers(scope).limit(MAX_CONTACT_MATCH_COUNT);
  const emailMatches = email
    ? await query.where('email', '=', email).execute()
    : [];
  if (!phone) {
    return emailMatches;
  }
  const candidateIds = selectPhoneCandidateIds(scope, [phone]);
  const candidates = await query.where('id', 'in', candidateIds).execute();
  const phoneMatches = candidates.filter(
    candidate =>
      isSamePhoneNumber(candidate.phone ?? '', phone) &&
      !emailMatches.some(({id}) => id === candidate.id),
  );
  return [...emailMatches, ...phoneMatches];
}

/** Call it before attaching a customer to an order, so that a concurrent erasure cannot miss that order. */
export function lockCustomer(
  scope: BusinessScope,
  id: string,
): Promise<Customer | undefined> {
  return selectCustomers(scope)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** Also finds an erased customer, whose orders remain. */
export function findCustomerContact(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<CustomerContact | undefined> {
  return database
    .selectFrom('customers')
    .select(['id', 'name', 'email', 'phone'])
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** `customers` must not be empty. */
export async function insertCustomers(
  transaction: BusinessScope,
  customers: readonly Customer[],
): Promise<void> {
  await transaction.database
    .insertInto('customers')
    .values(customers)
    .execute();
  await insertSearchTerms(transaction, customers);
}

export async function updateCustomerRow(
  transaction: BusinessScope,
  customer: Customer,
): Promise<void> {
  const {database, businessId} = transaction;
  await database
    .updateTable('customers')
    .set(customer)
    .where('businessId', '=', businessId)
    .where('id', '=', customer.id)
    .execute();
  await deleteSearchTerms(transaction, [customer.id]);
  await insertSearchTerms(transaction, [customer]);
}

export async function eraseCustomerRow(
  transaction: BusinessScope,
  id: string,
  erasedAt: Date,
): Promise<void> {
  await transaction.database
    .updateTable('customers')
    .set({...ERASED_CUSTOMER_FIELDS, erasedAt})
    .where('businessId', '=', transaction.businessId)
    .where('id', '=', id)
    .execute();
  await deleteSearchTerms(transaction, [id]);
}
