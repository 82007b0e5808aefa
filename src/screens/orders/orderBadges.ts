import type {OrderSummary} from '@dueback/domain/api/orders';
import {formatMoney} from '@dueback/domain/money/currency';
import {LABEL_BY_CHANNEL, LABEL_BY_STATUS} from '@dueback/domain/orders/labels';
import {isOverdue} from '@dueback/domain/orders/status';
import {formatCount} from '@dueback/domain/text';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dueback/domain/time/constants';
import {getEpochMs} from '@dueback/domain/time/zones';

import type {Tone} from '../../theme/theme';

interface OrderBadge {
  label: string;
  tone: Tone;
}

/** Returns "5 min late", "3 h late" or "2 days late". */
function formatLateness(lateMs: number): string {
  if (lateMs >= DAY_MS) {
    return `${formatCount(Math.floor(lateMs / DAY_MS), 'day')} late`;
  }
  if (lateMs >= HOUR_MS) {
    return `${Math.floor(lateMs / HOUR_MS)} h late`;
  }
  return lateMs < MINUTE_MS
    ? 'Due now'
    : `${Math.floor(lateMs / MINUTE_MS)} min late`;
}

function getStatusBadge(order: OrderSummary, now: Date): OrderBadge {
  if (order.status === 'draft') {
    // A counter draft is listed while its card payment is pending, which does reserve stock.
    return {
      label: order.channel === 'online' ? 'Unpaid – not reserved' : 'Unpaid',
      tone: 'warning',
    };
  }
  if (isOverdue(order, now)) {
    return order.status === 'out'
      ? {
          label: formatLateness(now.getTime() - getEpochMs(order.endAt)),
          tone: 'error',
        }
      : {label: 'Not collected', tone: 'warning'};
  }
  const isActive = order.status === 'confirmed' || order.status === 'out';
  return {
    label: LABEL_BY_STATUS[order.status],
    tone: isActive ? 'success' : 'neutral',
  };
}

/** Returns the amount owed to the customer, whether or not its refund has started. */
export function getAmountOwed(order: OrderSummary): number {
  return order.refundDue + order.refundPending;
}

export function listOrderBadges(
  order: OrderSummary,
  now: Date,
  currency: string,
): OrderBadge[] {
  const badges: OrderBadge[] = [
    getStatusBadge(order, now),
    {
      label: LABEL_BY_CHANNEL[order.channel],
      tone: order.channel === 'online' ? 'accent' : 'neutral',
    },
  ];
  if (order.hasShortage) {
    badges.push({label: 'Short', tone: 'error'});
  }
  if (order.status !== 'draft' && order.amountDue > 0) {
    badges.push({
      label: `${formatMoney(order.amountDue, currency)} due`,
      tone: 'warning',
    });
  }
  const amountOwed = getAmountOwed(order);
  if (amountOwed > 0) {
    badges.push({
      label: `${formatMoney(amountOwed, currency)} to refund`,
      tone: 'warning',
    });
  }
  return badges;
}
