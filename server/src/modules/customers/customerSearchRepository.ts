import type {Customer} from '@dueback/domain/api/customers';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import {
  listCustomerSearchTerms,
  listSearchPrefixes,
} from '@dueback/domain/customers/searchTerms';
import {type RawBuilder, type SelectQueryBuilder, sql} from 'kysely';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {escapeLikePattern} from '../../database/values';

/** Counting stops here: patterns with more terms than this are treated as equally common. */
const MAX_COUNTED_TERM_COUNT = 2000;

type SearchPatterns = [string, ...string[]];

/** Returns the LIKE patterns that must each match one of a customer's terms. */
export function listSearchPatterns(search: string): SearchPatterns {
  // No term is empty, so a search without letters or digits matches nobody.
  const [firstPattern = '', ...otherPatterns] = listSearchPrefixes(search).map(
    prefix => `${escapeLikePattern(prefix)}%`,
  );
  return [firstPattern, ...otherPatterns];
}

function selectTerms(
  {database, businessId}: BusinessScope,
  pattern: string,
): SelectQueryBuilder<
  Tables,
  'customerSearchTerms',
  {id: string; term: string}
> {
  return database
    .selectFrom('customerSearchTerms')
    .select(['customerId as id', 'term'])
    .where('businessId', '=', businessId)
    .where('term', 'like', pattern);
}

/** A scalar subquery, because the optimizer turns EXISTS into a join that reads every match before it sorts. */
function selectFirstTermOfCustomer(pattern: string): RawBuilder<string> {
  return sql`(
    select min(sibling.term) from customer_search_terms sibling force index (by_customer)
    where sibling.customer_id = customer_search_terms.customer_id and sibling.term like ${pattern})`;
}

async function countTerms(
  scope: BusinessScope,
  pattern: string,
): Promise<number> {
  const {termCount} = await scope.database
    .selectFrom(
      selectTerms(scope, pattern).limit(MAX_COUNTED_TERM_COUNT).as('terms'),
    )
    .select(({fn}) => fn.countAll<number>().as('termCount'))
    .executeTakeFirstOrThrow();
  return termCount;
}

async function sortRarestFirst(
  scope: BusinessScope,
  patterns: SearchPatterns,
): Promise<SearchPatterns> {
  if (patterns.length === 1) {
    return patterns;
  }
  const counts = await Promise.all(
    patterns.map(async pattern => ({
      pattern,
      termCount: await countTerms(scope, pattern),
    })),
  );
  counts.sort((left, right) => left.termCount - right.termCount);
  return counts.map(({pattern}) => pattern) as SearchPatterns;
}

/** Returns customer ids. It reads the rarest pattern's terms in index order, and stops when the page is full. */
export async function selectSearchResultPage(
  scope: BusinessScope,
  search: string,
  pageQuery: PageQuery,
): Promise<Page<string>> {
  const [rarestPattern, ...otherPatterns] = await sortRarestFirst(
    scope,
    listSearchPatterns(search),
  );
  const matchQuery = otherPatterns
    .reduce(
      (query, pattern) =>
        query.where(selectFirstTermOfCustomer(pattern), 'is not', null),
      selectTerms(scope, rarestPattern),
    )
    // A customer with several matching terms is listed at the first.
    .where('term', '=', selectFirstTermOfCustomer(rarestPattern));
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
      term,
      customerId: customer.id,
    })),
  );
  if (rows.length > 0) {
    await database.insertInto('customerSearchTerms').values(rows).execute();
  }
}

export async function deleteSearchTerms(
  {database, businessId}: BusinessScope,
  customerId: string,
): Promise<void> {
  await database
    .deleteFrom('customerSearchTerms')
    .where('businessId', '=', businessId)
    .where('customerId', '=', customerId)
    .execute();
}
