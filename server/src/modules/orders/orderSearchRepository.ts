import type {OrderListQuery} from '@dueback/domain/api/orders';
import {getListDirection} from '@dueback/domain/orders/listing';
import {type Expression, expressionBuilder, sql, type SqlBool} from 'kysely';

import type {BusinessScope} from '../../context';
import {limitToPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {
  countMatchingTerms,
  selectFirstMatchingTerm,
  selectMatchingCustomerIds,
} from '../customers/customerSearchRepository';
import {getListSortOrder} from './orderSummaryRepository';

const buildCondition = expressionBuilder<Tables, 'orders'>();

/** With more matching terms, testing each order in list order fills a page sooner than joining them all. */
const MAX_JOINED_TERM_COUNT = 1200;
/** With more, looking up the terms of each order's customer costs less than collecting the matches first. */
const MAX_COLLECTED_TERM_COUNT = 8000;

function buildReferenceConditions(search: string): Expression<SqlBool>[] {
  // The column is case-sensitive, and listing the usual spellings keeps its index usable.
  const externalRefCondition = buildCondition('orders.externalRef', 'in', [
    search,
    search.toUpperCase(),
    search.toLowerCase(),
  ]);
  const numberText = /^#?\s*(\d{1,15})$/.exec(search)?.[1];
  return numberText
    ? [
        externalRefCondition,
        buildCondition('orders.number', '=', Number(numberText)),
      ]
    : [externalRefCondition];
}

/** The three forms match the same orders, and differ in their query plans. */
async function buildCustomerCondition(
  scope: BusinessScope,
  search: string,
): Promise<Expression<SqlBool>> {
  const termCount = await countMatchingTerms(
    scope,
    search,
    MAX_COLLECTED_TERM_COUNT + 1,
  );
  if (termCount > MAX_COLLECTED_TERM_COUNT) {
    const matchingTerm = selectFirstMatchingTerm('orders.customerId', search);
    return buildCondition(matchingTerm, 'is not', null);
  }
  const condition = buildCondition(
    'orders.customerId',
    'in',
    selectMatchingCustomerIds(scope, search),
  );
  // The comparison keeps the optimizer from turning the subquery into a join.
  return termCount > MAX_JOINED_TERM_COUNT
    ? sql`(${condition}) = true`
    : condition;
}

/**
 * Matches the orders whose number or `externalRef` is `search`, and one page of
 * those that meet `conditions` and have a matching customer. Selecting only the
 * ids of that page lets the database skip the rows of all other orders.
 */
export async function buildSearchCondition(
  scope: BusinessScope,
  search: string,
  conditions: readonly Expression<SqlBool>[],
  listQuery: OrderListQuery,
): Promise<Expression<SqlBool>> {
  const {database, businessId} = scope;
  const orderIds = database.selectFrom('orders').select('id');
  const customerMatches = limitToPage(
    orderIds
      .where(buildCondition.and(conditions))
      .where(await buildCustomerCondition(scope, search)),
    listQuery,
    getListSortOrder(getListDirection(listQuery.statusFilter)),
  );
  // A union, because each branch can then use its own index.
  const matches = buildReferenceConditions(search).reduce(
    (query, condition) =>
      query.union(
        orderIds.where('businessId', '=', businessId).where(condition),
      ),
    database.selectFrom(customerMatches.as('customerMatches')).select('id'),
  );
  return buildCondition(
    'orders.id',
    'in',
    database.selectFrom(matches.as('matches')).select('id'),
  );
}
