import type {Order} from '@dueback/domain/api/orders';
import {isOutgoingTender} from '@dueback/domain/orders/tenders';
import type {Tender} from '@dueback/domain/orders/types';

import {useConfirm} from '../../context/ConfirmContext';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {useCancelPaymentMutation} from '../../services/paymentsApi';
import {getTenderPaymentId} from './paymentTenders';

interface TenderCancellation extends AsyncAction<[]> {
  /** A reader may still approve the payment after the request. */
  isRequested: boolean;
}

/** Cancels a pending card tender. Only staff can see a standalone machine's result, so they confirm first. */
export function useCancelTender(
  order: Order,
  tender: Tender,
): TenderCancellation {
  const confirm = useConfirm();
  const [cancelPayment, {isSuccess}] = useCancelPaymentMutation();
  const noun = isOutgoingTender(tender) ? 'refund' : 'payment';
  const cancellation = useAsyncAction(async () => {
    const isConfirmed =
      tender.processor !== 'standalone' ||
      (await confirm({
        title: `Cancel this ${noun}?`,
        message: 'Cancel only if the card machine did not approve it.',
        confirmLabel: 'Not approved',
        cancelLabel: 'Go back',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await cancelPayment({
        paymentId: getTenderPaymentId(order, tender),
      }).unwrap();
    }
  });
  return {...cancellation, isRequested: isSuccess};
}
