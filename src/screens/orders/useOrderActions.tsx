import type {Order} from '@dueback/domain/api/orders';
import {type ComponentType, type ReactNode, useState} from 'react';

import {useConfirm} from '../../context/ConfirmContext';
import {useToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {
  useEditOrderMutation,
  useUndoHandoverMutation,
} from '../../services/orderActionsApi';
import {SwapSheet} from '../orderChanges/SwapSheet';
import type {OrderActionName} from './orderActions';
import {CancelOrderSheet} from './sheets/CancelOrderSheet';
import {DamageFeeSheet} from './sheets/DamageFeeSheet';
import type {OrderSheetProps} from './sheets/OrderSheetProps';
import {ReceiptSheet} from './sheets/ReceiptSheet';
import {RefundSheet} from './sheets/RefundSheet';
import {VoidPaymentSheet} from './sheets/VoidPaymentSheet';
import {WriteOffSheet} from './sheets/WriteOffSheet';
import {useCashRefundPrompt} from './useCashRefundPrompt';
import {useHandover} from './useHandover';

const SHEET_BY_ACTION = {
  receipt: ReceiptSheet,
  cancel: CancelOrderSheet,
  refund: RefundSheet,
  swap: SwapSheet,
  addDamageFee: DamageFeeSheet,
  voidPayment: VoidPaymentSheet,
  writeOff: WriteOffSheet,
} satisfies Partial<Record<OrderActionName, ComponentType<OrderSheetProps>>>;

interface OpenSheet {
  Component: ComponentType<OrderSheetProps>;
  /** The order when the sheet opened. A refetch can deliver the sheet's own change before its response does. */
  initialOrder: Order;
}

interface OrderActionRunner {
  runAction(name: OrderActionName): void;
  isRunning: boolean;
  /** The caller must render them. */
  sheets: ReactNode;
}

export function useOrderActions(order: Order): OrderActionRunner {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const handover = useHandover(order);
  const cashRefundPrompt = useCashRefundPrompt();
  const [undoHandover] = useUndoHandoverMutation();
  const [editOrder] = useEditOrderMutation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const {id: orderId, version} = order;

  const handoverUndo = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Undo this check-out?',
      message:
        'The items count as in the store again. Payments stay as they are.',
      confirmLabel: 'Undo check-out',
    });
    if (isConfirmed) {
      await undoHandover({orderId, orderVersion: version}).unwrap();
      toast.showSuccess('Check-out undone');
    }
  });

  const couponRemoval = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Remove coupon ${order.terms.coupon?.code}?`,
      message:
        'The customer pays without its discount. It cannot be added back.',
      confirmLabel: 'Remove coupon',
      isDestructive: true,
    });
    if (isConfirmed) {
      await editOrder({orderId, version, removeCoupon: true}).unwrap();
      toast.showSuccess('Coupon removed');
    }
  });

  function runAction(name: OrderActionName): unknown {
    switch (name) {
      case 'handover':
        return handover.run();
      case 'undoHandover':
        return handoverUndo.run();
      case 'removeCoupon':
        return couponRemoval.run();
      case 'checkin':
        return navigation.navigate('Checkin', {orderId});
      case 'collect':
        return navigation.navigate('Checkout', {orderId});
      case 'edit':
        return navigation.navigate('EditOrder', {orderId});
      default:
        return setOpenSheet({
          Component: SHEET_BY_ACTION[name],
          initialOrder: order,
        });
    }
  }

  return {
    runAction,
    isRunning:
      handover.isRunning || handoverUndo.isRunning || couponRemoval.isRunning,
    sheets: (
      <>
        {openSheet && (
          <openSheet.Component
            order={order}
            onSaved={savedOrder => {
              setOpenSheet(null);
              cashRefundPrompt.show(openSheet.initialOrder, savedOrder);
            }}
            onClose={() => setOpenSheet(null)}
          />
        )}
        {handover.sheet}
        {cashRefundPrompt.sheet}
      </>
    ),
  };
}
