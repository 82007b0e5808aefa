import type {Order} from '@dueback/domain/api/orders';
import {sumBy} from '@dueback/domain/collections';
import {describeLines, getOutstandingQty} from '@dueback/domain/orders/lines';
import {isActionAllowed} from '@dueback/domain/orders/status';
import {type ReactElement, useState} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/routes';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGetOrderQuery} from '../../services/ordersApi';
import {OrderChangeResult} from '../orderChanges/components/OrderChangeResult';
import {CheckinForm} from './components/CheckinForm';
import {listOutstandingLines} from './returnCounts';

function describeOutcome(order: Order): string {
  const remainingLines = listOutstandingLines(order).map(line => ({
    name: line.name,
    qty: getOutstandingQty(line),
  }));
  return remainingLines.length > 0
    ? `Still out: ${describeLines(remainingLines)}`
    : `Order #${order.number} is completed.`;
}

function CheckinFlow({order}: {order: Order}): ReactElement {
  const navigation = useAppNavigation();
  const [initialOrder] = useState(order);

  // Derived from the order, so that a check-in whose response was lost is never offered a second time.
  if (
    sumBy(order.lines, line => line.returnedQty) >
    sumBy(initialOrder.lines, line => line.returnedQty)
  ) {
    return (
      <OrderChangeResult
        title="Checked in"
        message={describeOutcome(order)}
        previousOrder={initialOrder}
        order={order}
      />
    );
  }
  if (!isActionAllowed(order, 'checkin')) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={`Nothing is out on order #${order.number}`}
        action={{
          label: 'Open order',
          onPress: () => navigation.replace('OrderDetail', {orderId: order.id}),
        }}
      />
    );
  }
  // A swap on another tablet replaces lines, so the form starts again.
  return <CheckinForm key={order.returns.length} order={order} />;
}

export function CheckinScreen({
  route,
}: RootScreenProps<'Checkin'>): ReactElement {
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen>
      <QueryState query={query}>
        {order => <CheckinFlow key={order.id} order={order} />}
      </QueryState>
    </Screen>
  );
}
