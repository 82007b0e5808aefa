import type {CashCount, CashFlow} from '../api/cashDrawer';

export function calculateExpectedCash(flow: CashFlow): number {
  return (
    flow.openingFloat +
    flow.receivedAmount -
    flow.refundedAmount +
    flow.paidInAmount -
    flow.paidOutAmount
  );
}

/** Negative when cash is missing. */
export function calculateCashDifference(
  count: Pick<CashCount, 'countedAmount' | 'expectedAmount'>,
): number {
  return count.countedAmount - count.expectedAmount;
}

/** Returns the cash that leaves the drawer for the safe or the bank. */
export function calculateRemovedCash(
  count: Pick<CashCount, 'countedAmount' | 'floatAmount'>,
): number {
  return count.countedAmount - count.floatAmount;
}
