import type {Customer} from '@dueback/domain/api/customers';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import {
  listCustomerSearchTerms,
  listSearchPrefixes,
} from '@dueback/domain/customers/searchTerms';
import {
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {escapeLikePattern} from '../../database/values';

/** Matches the rows of `table`, an alias of customer_search_terms, whose customer matches `search`. */
function buildTermCondition(
  table: string,
  search: string,
): RawBuilder<SqlBool> {
  const [indexedPrefix, ...otherPrefixes] =
    listSearchPrefixes(search).map(escapeLikePattern);
  if (indexedPrefix === undefined) {
    return sql`false`;
  }
  const conditions = [
    sql`${sql.table(table)}.term like ${`${indexedPrefix}%`}`,
    ...otherPrefixes.map(
      prefix => sql`${sql.table(table)}.search_text like ${`% ${prefix}%`}`,
    ),
  ];
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** Returns a subquery for the ids of the customers that match `search`. An id can repeat. */
export function selectMatchingCustomerIds(
  {database, businessId}: BusinessScope,
  search: string,
): SelectQueryBuilder<Tables, 'customerSearchTerms', {id: string}> {
  return database
    .selectFrom('customerSearchTerms')
    .select('customerId as id')
    .where('businessId', '=', businessId)
    .where(buildTermCondition('customerSearchTerms', search));
}

/** Stops counting at `maxCount`. */
export async function countMatchingTerms(
  scope: BusinessScope,
  search: string,
  maxCount: number,
): Promise<number> {
  const matches = selectMatchingCustomerIds(scope, search)
    .clearSelect()
    .select(sql`1`.as('placeholder'))
    .limit(maxCount);
  const {termCount} = await scope.database
    .selectFrom(matches.as('matches'))
    .select(sql<number>`count(*)`.as('termCount'))
    .executeTakeFirstOrThrow();
  return termCount;
}

/**
 * Returns the first matching term of the customer in `customerIdColumn`, or NULL. It is a scalar
 * subquery because the optimizer turns EXISTS into a join that reads every match before it sorts.
 */
export function selectFirstMatchingTerm(
  customerIdColumn: string,
  search: string,
): RawBuilder<string> {
  return sql`(
    select min(candidate.term) from customer_search_terms candidate force index (by_customer)
    where candidate.customer_id = ${sql.ref(customerIdColumn)} and ${buildTermCondition('candidate', search)})`;
}

/** Returns customer ids. It reads terms in index order, and stops when the page is full. */
export async function selectSearchResultPage(
  scope: BusinessScope,
  search: string,
  pageQuery: PageQuery,
): Promise<Page<string>> {
  // A customer with several matching terms is listed at the first.
  const firstTerm = selectFirstMatchingTerm(
    'customerSearchTerms.customerId',
    search,
  );
  const matchQuery = selectMatchingCustomerIds(scope, search)
    .select('term')
    .where('term', '=', firstTerm);
  const page = await selectPage(matchQuery, pageQuery, {
    column: 'term',
    columnType: 'text',
    idColumn: 'customerId',
    direction: 'asc',
    getValue: row => row.term,
  });
  return {...page, data: page.data.map(row => row.id)};
}

export async function insertSearchTerms(
  {database, businessId}: BusinessScope,
  customers: readonly Customer[],
): Promise<void> {
  const rows = customers.flatMap(customer =>
    listCustomerSearchTerms(customer).map(term => ({
      businessId,
      ...term,
      customerId: customer.id,
    })),
  );
  if (rows.length > 0) {
    await database.insertInto('customerSearchTerms').values(rows).execute();
  }
}

export async function deleteSearchTerms(
  {database, businessId}: BusinessScope,
  customerIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('customerSearchTerms')
    .where('businessId', '=', businessId)
    .where('customerId', 'in', customerIds)
    .execute();
}
