import type {
  Customer,
  CustomerContact,
  CustomerListQuery,
  CustomerMatchQuery,
} from '@dueback/domain/api/customers';
import type {Page} from '@dueback/domain/api/pagination';
import {isSamePhoneNumber} from '@dueback/domain/customers/phoneNumbers';
import {
  getPhoneSearchTerm,
  listCustomerSearchTerms,
  listSearchPrefixes,
} from '@dueback/domain/customers/searchTerms';
import type {SelectQueryBuilder} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {escapeLikePattern} from '../../database/values';

const MAX_CONTACT_MATCH_COUNT = 20;

function selectCustomers({
  database,
  businessId,
}: BusinessScope): SelectQueryBuilder<Tables, 'customers', Customer> {
  return database
    .selectFrom('customers')
    .select(['id', 'businessId', 'name', 'email', 'phone', 'notes'])
    .where('businessId', '=', businessId)
    .where('erasedAt', 'is', null);
}

/** Returns a subquery for the ids of the customers that match `search`. */
export function selectMatchingCustomerIds(
  {database, businessId}: BusinessScope,
  search: string,
): SelectQueryBuilder<Tables, 'customerSearchTerms', {customerId: string}> {
  // No term is empty, so a search without letters or digits matches nobody.
  const [firstPattern = '', ...otherPatterns] = listSearchPrefixes(search).map(
    prefix => `${escapeLikePattern(prefix)}%`,
  );
  const termQuery = database
    .selectFrom('customerSearchTerms')
    .select('customerId')
    .where('businessId', '=', businessId);
  return otherPatterns.reduce(
    (query, pattern) =>
      query.where('customerId', 'in', termQuery.where('term', 'like', pattern)),
    termQuery.where('term', 'like', firstPattern),
  );
}

export function selectCustomerPage(
  scope: BusinessScope,
  filter: CustomerListQuery,
): Promise<Page<Customer>> {
  let query = selectCustomers(scope);
  if (filter.search) {
    query = query.where(
      'id',
      'in',
      selectMatchingCustomerIds(scope, filter.search),
    );
  }
  return selectPage(query, filter, NAME_ORDER);
}

export function findCustomer(
  scope: BusinessScope,
  id: string,
): Promise<Customer | undefined> {
  return selectCustomers(scope).where('id', '=', id).executeTakeFirst();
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
  const candidateIds = scope.database
    .selectFrom('customerSearchTerms')
    .select('customerId')
    .where('businessId', '=', scope.businessId)
    .where('term', '=', getPhoneSearchTerm(phone));
  const candidates = await query.where('id', 'in', candidateIds).execute();
  const phoneMatches = candidates.filter(
    candidate =>
      isSamePhoneNumber(candidate.phone ?? '', phone) &&
      !emailMatches.some(({id}) => id === candidate.id),
  );
  return [...emailMatches, ...phoneMatches];
}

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

async function insertSearchTerms(
  {database, businessId}: BusinessScope,
  customers: readonly Customer[],
): Promise<void> {
  const rows = customers.flatMap(customer =>
    listCustomerSearchTerms(customer).map(term => ({
      businessId,
      term,
      customerId: customer.id,
    })),
  );
  if (rows.length > 0) {
    await database.insertInto('customerSearchTerms').values(rows).execute();
  }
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
  await database
    .deleteFrom('customerSearchTerms')
    .where('businessId', '=', businessId)
    .where('customerId', '=', customer.id)
    .execute();
  await insertSearchTerms(transaction, [customer]);
}
