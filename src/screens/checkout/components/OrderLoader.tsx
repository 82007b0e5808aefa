import type {Order} from '@dueback/domain/api/orders';
import type {ReactNode} from 'react';

import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {SkeletonList} from '../../../components/Skeleton';
import {useGetOrderQuery} from '../../../services/ordersApi';

interface OrderLoaderProps {
  orderId: string;
  /** Renders the whole screen. */
  children(order: Order): ReactNode;
}

export function OrderLoader({orderId, children}: OrderLoaderProps): ReactNode {
  const query = useGetOrderQuery(orderId);
  const skeleton = (
    <Screen>
      <SkeletonList rowCount={3} rowHeight={160} />
    </Screen>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {children}
    </QueryState>
  );
}
