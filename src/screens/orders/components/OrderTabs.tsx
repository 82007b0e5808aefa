import type {OrderStatusFilter} from '@dueback/domain/api/orders';
import {ORDER_TABS} from '@dueback/domain/orders/listing';
import type {ReactElement} from 'react';

import {ChipRow} from '../../../components/Chip';
import {useActiveLocation} from '../../../hooks/sessionHooks';
import {useGetOrderCountsQuery} from '../../../services/ordersApi';
import {OVERDUE_POLLING_OPTIONS} from '../useOrderList';

const LABEL_BY_FILTER: Record<OrderStatusFilter, string> = {
  upcoming: 'Upcoming',
  out: 'Out',
  overdue: 'Overdue',
  completed: 'Completed',
  cancelled: 'Cancelled',
  returnable: 'Not yet returned',
  unsettled: 'Money owed',
};

interface OrderTabsProps {
  /** Undefined during a search, which covers every tab. A filter that is no tab gets a chip while it is selected. */
  value: OrderStatusFilter | undefined;
  onChange(value: OrderStatusFilter): void;
}

export function OrderTabs({value, onChange}: OrderTabsProps): ReactElement {
  const locationId = useActiveLocation().id;
  const counts: Partial<Record<OrderStatusFilter, number>> =
    useGetOrderCountsQuery({locationId}, OVERDUE_POLLING_OPTIONS).currentData ??
    {};
  const filters = new Set(value ? [...ORDER_TABS, value] : ORDER_TABS);
  const options = [...filters].map(filter => ({
    value: filter,
    label: [LABEL_BY_FILTER[filter], counts[filter]].filter(Boolean).join(' '),
  }));
  return (
    <ChipRow
      options={options}
      value={value}
      onChange={filter => filter && onChange(filter)}
    />
  );
}
