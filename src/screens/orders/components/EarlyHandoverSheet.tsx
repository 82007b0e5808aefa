import type {Order} from '@dueback/domain/api/orders';
import {editOrder} from '@dueback/domain/orders/edit';
import type {ReactElement} from 'react';

import {SelectSheet} from '../../../components/SelectSheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useOrderPreview} from '../useOrderPreview';

interface EarlyHandoverSheetProps {
  order: Order;
  /** Receives the order's own `startAt` to keep the price. */
  onSelect(startAt: string): void;
  onClose(): void;
}

export function EarlyHandoverSheet({
  order,
  onSelect,
  onClose,
}: EarlyHandoverSheetProps): ReactElement {
  const {formatDateTime, formatMoney} = useFormatters();
  const startAt = useNow().toISOString();
  const preview = useOrderPreview(context =>
    editOrder(order, {version: order.version, startAt}, [], context),
  );
  return (
    <SelectSheet
      title="Check out early?"
      options={[
        {
          value: order.startAt,
          label: 'Keep the price',
          description: `Booked from ${formatDateTime(order.startAt)}. The total stays ${formatMoney(order.total)}.`,
          icon: 'pricetag-outline',
        },
        {
          value: startAt,
          label: 'Move the start to now',
          description: preview.order
            ? `Same due-back time. The total becomes ${formatMoney(preview.order.total)}.`
            : preview.error?.message,
          icon: 'time-outline',
          isDisabled: !preview.order,
        },
      ]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
