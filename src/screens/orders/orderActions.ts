import {canGiveRefund, isAdmin} from '@dueback/domain/access/permissions';
import type {Order} from '@dueback/domain/api/orders';
import {calculateDeficit} from '@dueback/domain/orders/balance';
import type {StaffOrderContext} from '@dueback/domain/orders/context';
import {canVoidTender} from '@dueback/domain/orders/corrections';
import {canUndoHandover} from '@dueback/domain/orders/handover';
import {calculateMaxRefund} from '@dueback/domain/orders/refunds';
import {
  findPendingPaymentTender,
  isActionAllowed,
} from '@dueback/domain/orders/status';

import type {Option} from '../../components/options';

export type OrderActionName =
  | 'handover'
  | 'checkin'
  | 'collect'
  | 'receipt'
  | 'removeCoupon'
  | 'edit'
  | 'cancel'
  | 'refund'
  | 'swap'
  | 'addDamageFee'
  | 'undoHandover'
  | 'voidPayment'
  | 'writeOff';

type ActionContext = Pick<StaffOrderContext, 'user' | 'now'> & {
  timezone: string;
};

interface OrderActions {
  /** The order's next step, if it has one. */
  primary: Option<OrderActionName> | undefined;
  /** The most frequently used first. */
  secondary: Option<OrderActionName>[];
}

const PRIMARY_ACTION_NAMES: OrderActionName[] = [
  'handover',
  'checkin',
  'collect',
];

const ACTION_OPTIONS: Option<OrderActionName>[] = [
  {value: 'handover', label: 'Check out'},
  {value: 'checkin', label: 'Check in'},
  {value: 'collect', label: 'Collect', icon: 'cash-outline'},
  {value: 'receipt', label: 'Receipt', icon: 'receipt-outline'},
  {value: 'edit', label: 'Edit', icon: 'create-outline'},
  {value: 'cancel', label: 'Cancel order', icon: 'close-circle-outline'},
  {value: 'refund', label: 'Refund', icon: 'return-up-back-outline'},
  {value: 'removeCoupon', label: 'Remove coupon', icon: 'pricetag-outline'},
  {value: 'swap', label: 'Swap an item', icon: 'swap-horizontal-outline'},
  {value: 'addDamageFee', label: 'Add damage fee', icon: 'construct-outline'},
  {value: 'undoHandover', label: 'Undo check-out', icon: 'arrow-undo-outline'},
  {value: 'voidPayment', label: 'Void a payment', icon: 'ban-outline'},
  {
    value: 'writeOff',
    label: 'Write off balance',
    icon: 'remove-circle-outline',
  },
];

function getAvailabilityByAction(
  order: Order,
  {user, now, timezone}: ActionContext,
): Record<OrderActionName, boolean> {
  const canRefund = canGiveRefund(user);
  return {
    handover: isActionAllowed(order, 'handover'),
    checkin: isActionAllowed(order, 'checkin'),
    collect: order.amountDue > 0,
    receipt: order.confirmedAt !== null,
    edit: isActionAllowed(order, 'edit'),
    cancel: canRefund && isActionAllowed(order, 'cancel'),
    refund:
      canRefund &&
      isActionAllowed(order, 'refundAmount') &&
      calculateMaxRefund(order) > 0,
    removeCoupon: order.status === 'draft' && order.terms.coupon !== null,
    swap: isActionAllowed(order, 'swap'),
    addDamageFee: isActionAllowed(order, 'addDamageFee'),
    undoHandover: canUndoHandover(order, now, timezone),
    voidPayment:
      canRefund &&
      order.tenders.some(tender => canVoidTender(order, tender, now, timezone)),
    writeOff:
      isAdmin(user) &&
      isActionAllowed(order, 'writeOff') &&
      calculateDeficit(order, 'rent') > 0,
  };
}

/** Returns the actions that the domain allows `context.user` on `order`. */
export function getOrderActions(
  order: Order,
  context: ActionContext,
): OrderActions {
  if (findPendingPaymentTender(order)) {
    return {
      primary: {value: 'collect', label: 'Resume payment'},
      secondary: [],
    };
  }
  const availabilityByAction = getAvailabilityByAction(order, context);
  const options = ACTION_OPTIONS.filter(
    option => availabilityByAction[option.value],
  ).map(option =>
    option.value === 'edit' && order.status === 'out'
      ? {...option, label: 'Extend'}
      : option,
  );
  const primaryAction = options.find(option =>
    PRIMARY_ACTION_NAMES.includes(option.value),
  );
  return {
    primary: primaryAction,
    secondary: options.filter(option => option !== primaryAction),
  };
}
