import type {Order} from '@dueback/domain/api/orders';
import {isEarlyHandover} from '@dueback/domain/orders/handover';
import {type ReactNode, useState} from 'react';

import {useToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useNow} from '../../hooks/useNow';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {
  useEditOrderMutation,
  useHandOverOrderMutation,
} from '../../services/orderActionsApi';
import {hasErrorCode} from '../../services/requestError';
import {EarlyHandoverSheet} from './components/EarlyHandoverSheet';

interface Handover {
  run(): void;
  isRunning: boolean;
  /** The early-handover question. The caller must render it. */
  sheet: ReactNode;
}

/** Hands `order` over, or opens the screen for what is missing: a payment or a signature. */
export function useHandover(order: Order): Handover {
  const navigation = useAppNavigation();
  const toast = useToast();
  const now = useNow();
  const [editOrder] = useEditOrderMutation();
  const [handOverOrder] = useHandOverOrderMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {id: orderId, version} = order;

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'agreement_required')) {
      navigation.navigate('Agreement', {orderId});
    } else {
      toast.showError(error);
    }
  }

  const handover = useAsyncAction(async (startAt: string) => {
    const {amountDue} =
      startAt === order.startAt
        ? order
        : await editOrder({orderId, version, startAt}).unwrap();
    if (amountDue > 0) {
      navigation.navigate('Checkout', {orderId});
      return;
    }
    await handOverOrder({orderId, orderVersion: version}).unwrap();
    toast.showSuccess(`Order #${order.number} checked out`);
  }, handleError);

  return {
    run: () =>
      isEarlyHandover(order, now)
        ? setIsSheetOpen(true)
        : handover.run(order.startAt),
    isRunning: handover.isRunning,
    sheet: isSheetOpen && (
      <EarlyHandoverSheet
        order={order}
        onSelect={handover.run}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
