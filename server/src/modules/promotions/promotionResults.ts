import type {Page} from '@dueback/domain/api/pagination';
import type {WithResults} from '@dueback/domain/api/promotions';

import type {BusinessScope} from '../../context';
import {sumPromotionTotals} from '../reports/totalsRepository';

export async function attachPromotionResults<Promotion extends {id: string}>(
  scope: BusinessScope,
  kind: 'discount' | 'coupon' | 'affiliate',
  page: Page<Promotion>,
): Promise<Page<WithResults<Promotion>>> {
  const totalsById = await sumPromotionTotals(
    scope,
    kind,
    page.data.map(promotion => promotion.id),
  );
  const costMeasure = kind === 'affiliate' ? 'commission' : 'discountAmount';
  const data = page.data.map(promotion => {
    const totals = totalsById.get(promotion.id);
    const results = {
      orderCount: totals?.orderCount ?? 0,
      netSales: totals?.netSales ?? 0,
      cost: totals?.[costMeasure] ?? 0,
    };
    return {...promotion, results};
  });
  return {...page, data};
}
