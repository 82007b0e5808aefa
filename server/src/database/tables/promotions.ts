import type {Affiliate, Coupon, Discount} from '@dueback/domain/api/promotions';
import type {Generated} from 'kysely';

import type {BooleanColumn, Table} from '../columns';

export interface PromotionTables {
  discounts: Table<
    Discount,
    {startsAt: Date | null; endsAt: Date | null; active: BooleanColumn}
  >;
  coupons: Table<
    Coupon,
    {
      usedCount: Generated<number>;
      pendingCount: Generated<number>;
      expiresAt: Date | null;
      active: BooleanColumn;
    }
  >;
  affiliates: Table<Affiliate, {active: BooleanColumn}>;
}
