/** Splits every change in an order's net sales among its items, so item revenue adds up to net sales on each day. */
import {sumBy} from '../collections';
import {allocateAmount, negateAmount, prorateAmount} from '../money/arithmetic';
import type {Adjustment, OrderLine, OrderRecord} from '../orders/types';
import type {UndatedTotalsChange} from './measures';

/** Splits a signed `netSales` by the price of the affected units, else by line price, else by quantity. */
function allocateToItems(
  lines: readonly OrderLine[],
  {netSales, unitSign}: {netSales: number; unitSign: number},
  getAffectedQty: (line: OrderLine) => number = line => line.qty,
): UndatedTotalsChange[] {
  const weights =
    [
      lines.map(line =>
        prorateAmount(line.price, getAffectedQty(line), line.qty),
      ),
      lines.map(line => line.price),
    ].find(candidates => candidates.some(weight => weight > 0)) ??
    lines.map(line => line.qty);
  const shares = allocateAmount(Math.abs(netSales), weights).map(share =>
    netSales < 0 ? negateAmount(share) : share,
  );
  return lines.map((line, index) => ({
    dimension: 'item',
    groupKey: line.itemId,
    measures: {netSales: shares[index], rentedUnitCount: unitSign * line.qty},
  }));
}

function allocateSale(order: OrderRecord, sign: number): UndatedTotalsChange[] {
  return allocateToItems(order.lines, {
    netSales: sign * (order.total - order.tax),
    unitSign: sign,
  });
}

/** Returns how many units of `line` caused `adjustment`; 0 when it concerns the whole order. */
function countAffectedUnits(
  previous: OrderRecord | null,
  current: OrderRecord,
  adjustment: Adjustment,
  line: OrderLine,
): number {
  const newReturns = current.returns
    .slice(previous?.returns.length ?? 0)
    .filter(({orderLineId}) => orderLineId === line.id);
  switch (adjustment.kind) {
    case 'late_fee':
      return sumBy(newReturns, ({condition, qty}) =>
        condition === 'missing' ? 0 : qty,
      );
    case 'damage_fee':
      return sumBy(newReturns, ({condition, qty}) =>
        condition === 'ok' ? 0 : qty,
      );
    case 'refund': {
      const previousLine = previous?.lines.find(({id}) => id === line.id);
      return line.refundedQty - (previousLine?.refundedQty ?? 0);
    }
    default:
      return 0;
  }
}

/** The previous sale is reversed and the current one added, so an edit or swap moves only the difference. */
export function deriveItemRevenueChanges(
  previous: OrderRecord | null,
  current: OrderRecord,
): UndatedTotalsChange[] {
  if (!current.confirmedAt) {
    return [];
  }
  const recordedOrder = previous?.confirmedAt ? previous : null;
  const adjustmentChanges = current.adjustments
    .slice(recordedOrder?.adjustments.length ?? 0)
    .flatMap(adjustment =>
      allocateToItems(
        current.lines,
        {
          netSales: adjustment.amount - adjustment.tax,
          unitSign: adjustment.kind === 'cancellation' ? -1 : 0,
        },
        line => countAffectedUnits(previous, current, adjustment, line),
      ),
    );
  return [
    ...(recordedOrder ? allocateSale(recordedOrder, -1) : []),
    ...allocateSale(current, 1),
    ...adjustmentChanges,
  ];
}
