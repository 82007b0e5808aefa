/** Sends money back to the tenders that brought it in. This never changes sales. */
import {sumBy} from '../collections';
import {
  type Account,
  calculateRefundableAmount,
  calculateSurplus,
  listSourceTenders,
} from './balance';
import type {OrderContext} from './context';
import {approveTender} from './settlement';
import {appendPendingTender, type TenderPart} from './tenders';
import type {OrderRecord, Tender, TenderProcessor} from './types';

/** In the order in which a part refund settles them. */
export const ALL_ACCOUNTS: readonly Account[] = [
  'lateApproval',
  'rent',
  'deposit',
];

interface SourceShare {
  source: Tender;
  account: Account;
  amount: number;
}

interface SurplusRefund {
  accounts: readonly Account[];
  maxAmount?: number;
  /** Paid rent to send back on top of the surplus. The caller takes it off the order's value. */
  extraRentAmount?: number;
  /** Replaces the way that the money came in. */
  repayment?: {processor: TenderProcessor; providerRef: string | null};
}

/** Allocates `amount` to the tenders that still have money in `account`, newest first. */
export function allocateToSources(
  order: OrderRecord,
  account: Account,
  amount: number,
): SourceShare[] {
  let remainingAmount = amount;
  return listSourceTenders(order, account)
    .reverse()
    .map(source => {
      const share = Math.min(
        remainingAmount,
        calculateRefundableAmount(order, source, account),
      );
      remainingAmount -= share;
      return {source, account, amount: share};
    })
    .filter(share => share.amount > 0);
}

function appendRefundTender(
  order: OrderRecord,
  refund: {
    source: Tender;
    parts: TenderPart[];
    repayment: SurplusRefund['repayment'];
  },
  context: OrderContext,
): OrderRecord {
  const {source, parts, repayment} = refund;
  const id = context.createId();
  const route = repayment ?? {
    processor: source.processor,
    cardBrand: source.cardBrand,
    cardLastDigits: source.cardLastDigits,
    // The original reader may have been replaced since the payment.
    readerId: source.readerId && (context.location.readerId ?? source.readerId),
  };
  const pendingOrder = appendPendingTender(
    order,
    {id, type: 'refund', sourceTenderId: source.id, ...route},
    parts,
    context,
  );
  const isImmediate =
    route.processor === 'cash' || route.processor === 'external';
  return isImmediate
    ? approveTender(pendingOrder, id, {}, context)
    : pendingOrder;
}

/** Appends one refund tender for each source tender that holds part of the surplus. */
export function refundSurplus(
  order: OrderRecord,
  {
    accounts,
    maxAmount = Infinity,
    extraRentAmount = 0,
    repayment,
  }: SurplusRefund,
  context: OrderContext,
): OrderRecord {
  const shares: SourceShare[] = [];
  for (const account of accounts) {
    const remainingAmount = maxAmount - sumBy(shares, share => share.amount);
    const extraAmount = account === 'rent' ? extraRentAmount : 0;
    const amount = Math.min(
      remainingAmount,
      calculateSurplus(order, account) + extraAmount,
    );
    shares.push(...allocateToSources(order, account, amount));
  }

  let refundedOrder = order;
  for (const source of new Set(shares.map(share => share.source))) {
    const parts = shares
      .filter(share => share.source === source)
      .map(({account, amount}): TenderPart => ({
        kind: account === 'deposit' ? 'deposit_refund' : 'refund',
        amount,
      }));
    refundedOrder = appendRefundTender(
      refundedOrder,
      {source, parts, repayment},
      context,
    );
  }
  return refundedOrder;
}
