import type {Order} from '@dueback/domain/api/orders';
import type {
  ShortageFixes,
  SubstitutionInput,
} from '@dueback/domain/api/planning';
import {
  calculateMissingUnits,
  type ItemShortage,
  listOrderShortages,
} from '@dueback/domain/availability/shortage';
import {MAX_PAGE_SIZE} from '@dueback/domain/limits';
import {substituteUnits} from '@dueback/domain/orders/substitution';

import type {StaffContext} from '../../context';
import {findRentableItems} from '../items/itemRepository';
import {listItems, requireItem} from '../items/itemService';
import {getOrder} from '../orders/orderQueryService';
import {changeOrder} from '../orders/orderService';
import {findBookedItemStock} from '../stock/shortageRepository';
import {listLocationStock} from '../stock/stockService';

const MAX_FIX_COUNT = 5;

/** Items that cover the most units come first, and among those the closest in price. */
async function listSubstitutes(
  context: StaffContext,
  order: Order,
  {itemId, shortQty}: ItemShortage,
): Promise<ShortageFixes['substitutes']> {
  const {categoryId} = await requireItem(context, itemId);
  const {data: items} = await listItems(context, {
    categoryId,
    locationId: order.locationId,
    from: order.startAt,
    to: order.endAt,
    limit: MAX_PAGE_SIZE,
    includeInactive: false,
  });
  const line = order.lines.find(candidate => candidate.itemId === itemId);
  const bookedUnitPrice = line ? line.price / line.qty : 0;
  return items
    .filter(
      item =>
        item.id !== itemId && item.availableUnits && item.unitPrice !== null,
    )
    .map(({id, name, availableUnits = 0, unitPrice}) => ({
      fix: {
        itemId: id,
        itemName: name,
        availableUnits,
        qty: Math.min(shortQty, availableUnits),
      },
      priceDifference: Math.abs((unitPrice ?? 0) - bookedUnitPrice),
    }))
    .sort(
      (left, right) =>
        right.fix.qty - left.fix.qty ||
        left.priceDifference - right.priceDifference,
    )
    .slice(0, MAX_FIX_COUNT)
    .map(({fix}) => fix);
}

/** Orders share the units, so only a transfer of all that are missing clears this order's shortage. */
async function listTransferFixes(
  context: StaffContext,
  order: Order,
  itemId: string,
): Promise<ShortageFixes['transfers']> {
  const [stocks, {data: sources}] = await Promise.all([
    findBookedItemStock(context, order.locationId, [order.id]),
    listLocationStock(context, itemId),
  ]);
  const now = context.getCurrentTime();
  const missingUnits = Math.max(
    0,
    ...stocks.flatMap(stock =>
      stock.reservations
        .filter(
          booking => booking.orderId === order.id && booking.itemId === itemId,
        )
        .map(booking => calculateMissingUnits(stock, booking, now)),
    ),
  );
  return sources
    .map(({presentUnits, ...source}) => ({
      ...source,
      qty: Math.min(missingUnits, source.transferableUnits),
    }))
    .filter(fix => fix.qty > 0 && fix.locationId !== order.locationId)
    .sort((left, right) => right.transferableUnits - left.transferableUnits)
    .slice(0, MAX_FIX_COUNT);
}

export async function getShortageFixes(
  context: StaffContext,
  orderId: string,
  itemId: string,
): Promise<ShortageFixes> {
  const order = await getOrder(context, orderId);
  const shortage = order.shortages.find(
    candidate => candidate.itemId === itemId,
  );
  if (!shortage) {
    return {shortQty: 0, substitutes: [], transfers: []};
  }
  const [substitutes, transfers] = await Promise.all([
    listSubstitutes(context, order, shortage),
    listTransferFixes(context, order, itemId),
  ]);
  return {shortQty: shortage.shortQty, substitutes, transfers};
}

export function substituteOrderUnits(
  context: StaffContext,
  orderId: string,
  input: SubstitutionInput,
): Promise<Order> {
  return changeOrder(
    context,
    orderId,
    async (order, orderContext, transaction) => {
      const items = await findRentableItems(transaction, order.locationId, [
        input.replacementItemId,
      ]);
      const stocks = await findBookedItemStock(transaction, order.locationId, [
        orderId,
      ]);
      const shortages = listOrderShortages(orderId, stocks, orderContext.now);
      return substituteUnits(order, input, {items, shortages}, orderContext);
    },
  );
}
