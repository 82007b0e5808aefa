import type {Order} from '@dueback/domain/api/orders';
import {groupBy} from '@dueback/domain/collections';

import {compareValues, type FinalState} from './finalState';

/** Such an order is accepted even when its coupon is used up. */
function isConfirmedByOnlinePayment({history}: Order): boolean {
  const confirmationIndex = history.findIndex(({type}) => type === 'confirmed');
  return history[confirmationIndex - 1]?.type === 'paid_online';
}

export async function checkCouponUses({
  database,
  orders,
}: FinalState): Promise<string[]> {
  const coupons = await database.selectFrom('coupons').selectAll().execute();
  const usesByCoupon = groupBy(
    orders.filter(order => order.confirmedAt),
    order => order.couponId,
  );
  return coupons.flatMap(({id, code, maxUses, usedCount, pendingCount}) => {
    const uses = usesByCoupon.get(id) ?? [];
    const counterUses = uses.filter(
      order => !isConfirmedByOnlinePayment(order),
    );
    const violations = compareValues(
      `Coupon ${code}`,
      {usedCount, pendingCount},
      {usedCount: uses.length, pendingCount: 0},
    );
    if (counterUses.length > (maxUses ?? Infinity)) {
      violations.push(
        `Coupon ${code}: ${counterUses.length} counter uses exceed maxUses ${maxUses}`,
      );
    }
    return violations;
  });
}
