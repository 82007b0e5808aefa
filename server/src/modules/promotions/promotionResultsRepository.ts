import type {Page} from '@dueback/domain/api/pagination';
import type {
  PromotionResults,
  WithResults,
} from '@dueback/domain/api/promotions';

import type {BusinessScope} from '../../context';

const COLUMNS_BY_PROMOTION_KIND = {
  discount: {idColumn: 'discountId', costColumn: 'automaticDiscountAmount'},
  coupon: {idColumn: 'couponId', costColumn: 'couponDiscountAmount'},
  affiliate: {idColumn: 'affiliateId', costColumn: 'commission'},
} as const;

type PromotionKind = keyof typeof COLUMNS_BY_PROMOTION_KIND;

const EMPTY_RESULTS: PromotionResults = {orderCount: 0, netSales: 0, cost: 0};

async function findPromotionResults(
  {database, businessId}: BusinessScope,
  kind: PromotionKind,
  ids: readonly string[],
): Promise<Map<string | null, PromotionResults>> {
  if (ids.length === 0) {
    return new Map();
  }
  const {idColumn, costColumn} = COLUMNS_BY_PROMOTION_KIND[kind];
  const rows = await database
    .selectFrom('ledgerEntries')
    .select(({fn, ref}) => [
      ref(idColumn).as('promotionId'),
      fn.sum<number>('orderCount').as('orderCount'),
      fn.sum<number>('netSales').as('netSales'),
      fn.sum<number>(costColumn).as('cost'),
    ])
    .where('businessId', '=', businessId)
    .where(idColumn, 'in', ids)
    .groupBy(idColumn)
    .execute();
  return new Map(
    rows.map(({promotionId, ...results}) => [promotionId, results]),
  );
}

export async function attachPromotionResults<Promotion extends {id: string}>(
  scope: BusinessScope,
  kind: PromotionKind,
  page: Page<Promotion>,
): Promise<Page<WithResults<Promotion>>> {
  const resultsById = await findPromotionResults(
    scope,
    kind,
    page.data.map(promotion => promotion.id),
  );
  const data = page.data.map(promotion => ({
    ...promotion,
    results: resultsById.get(promotion.id) ?? EMPTY_RESULTS,
  }));
  return {...page, data};
}
