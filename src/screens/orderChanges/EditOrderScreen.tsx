import type {Order} from '@dueback/domain/api/orders';
import {type ReactElement, useState} from 'react';

import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/routes';
import {useGetOrderQuery} from '../../services/ordersApi';
import {EditOrderForm} from './components/EditOrderForm';
import {OrderChangeResult} from './components/OrderChangeResult';

function OrderEditor({order}: {order: Order}): ReactElement {
  const {formatDateTime} = useFormatters();
  const [baseOrder, setBaseOrder] = useState(order);
  const [savedOrder, setSavedOrder] = useState<Order>();
  if (savedOrder) {
    // The store batches its notifications, so `order` can lag behind the response.
    const latestOrder = order.version > savedOrder.version ? order : savedOrder;
    return (
      <OrderChangeResult
        title="Order updated"
        message={`Order #${order.number} is due back ${formatDateTime(latestOrder.endAt)}.`}
        previousOrder={baseOrder}
        order={latestOrder}
      />
    );
  }
  return (
    <EditOrderForm
      key={baseOrder.version}
      baseOrder={baseOrder}
      isStale={order.version !== baseOrder.version}
      onReload={() => setBaseOrder(order)}
      onSaved={setSavedOrder}
    />
  );
}

export function EditOrderScreen({
  route,
}: RootScreenProps<'EditOrder'>): ReactElement {
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen>
      <QueryState query={query}>
        {order => <OrderEditor key={order.id} order={order} />}
      </QueryState>
    </Screen>
  );
}
