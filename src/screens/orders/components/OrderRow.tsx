import type {OrderSummary} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';

import {ListRow} from '../../../components/ListRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatOrderTitle} from '../formatOrderTitle';
import {OrderBadges} from './OrderBadges';

interface OrderRowProps {
  order: OrderSummary;
  onPress(): void;
  isSelected?: boolean;
}

export function OrderRow({
  order,
  onPress,
  isSelected,
}: OrderRowProps): ReactElement {
  const {formatDateTime, formatMoney} = useFormatters();
  const timeText =
    order.status === 'out'
      ? `Due back ${formatDateTime(order.endAt)}`
      : `From ${formatDateTime(order.startAt)}`;
  return (
    <ListRow
      title={formatOrderTitle(order.number, order.customer?.name)}
      subtitle={`${timeText}\n${order.lineSummary}`}
      value={formatMoney(order.total)}
      isSelected={isSelected}
      onPress={onPress}>
      <OrderBadges order={order} />
    </ListRow>
  );
}
