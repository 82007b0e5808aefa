import type {OrderStatusFilter} from '@dueback/domain/api/orders';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {ListDetailLayout} from '../../components/ListDetailLayout';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useResponsive} from '../../hooks/useResponsive';
import type {DrawerParamList, DrawerRouteProps} from '../../navigation/routes';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {OrderDetail} from './components/OrderDetail';
import {OrderRow} from './components/OrderRow';
import {OrderSearchField} from './components/OrderSearchField';
import {OrderTabs} from './components/OrderTabs';
import {EMPTY_STATE_BY_FILTER, NO_MATCHING_ORDERS} from './orderEmptyStates';
import {useOrderList} from './useOrderList';
import {useOrderSearch} from './useOrderSearch';

export function OrdersScreen({
  route,
}: DrawerRouteProps<'Orders'>): ReactElement {
  const navigation = useAppNavigation();
  const {isWide} = useResponsive();
  const [statusFilter, setStatusFilter] =
    useState<OrderStatusFilter>('upcoming');
  const [selectedOrderId, setSelectedOrderId] = useState<string>();

  function openOrder(orderId: string): void {
    setSelectedOrderId(orderId);
    if (!isWide) {
      navigation.navigate('OrderDetail', {orderId});
    }
  }

  const search = useOrderSearch(order => openOrder(order.id));
  const list = useOrderList(search.filter ?? {statusFilter});

  function selectFilter(filter: OrderStatusFilter): void {
    search.clear();
    setStatusFilter(filter);
    setSelectedOrderId(undefined);
  }

  const applyParams = useEffectEvent((params: DrawerParamList['Orders']) => {
    if (params?.statusFilter) {
      selectFilter(params.statusFilter);
    }
    if (params?.orderId) {
      openOrder(params.orderId);
    }
  });
  useEffect(() => applyParams(route.params), [route.params]);

  // A new search selects its first result, so that the actions never belong to an unlisted order.
  const searchKey = search.filter?.search ?? search.filter?.itemId;
  const [previousSearchKey, setPreviousSearchKey] = useState(searchKey);
  if (searchKey !== previousSearchKey) {
    setPreviousSearchKey(searchKey);
    if (searchKey) {
      setSelectedOrderId(undefined);
    }
  }

  // The selection is stored, so that a change in the list never replaces the order that staff are reading.
  const firstOrder = list.query.currentData?.pages[0]?.data[0];
  if (!selectedOrderId && firstOrder) {
    setSelectedOrderId(firstOrder.id);
  }

  return (
    <Screen>
      <OrderTabs
        value={search.filter ? undefined : statusFilter}
        onChange={selectFilter}
      />
      <ListDetailLayout
        list={
          <>
            <OrderSearchField search={search} />
            <PagedList
              key={statusFilter}
              {...list}
              skeletonRowHeight={112}
              emptyState={
                search.filter
                  ? NO_MATCHING_ORDERS
                  : EMPTY_STATE_BY_FILTER[statusFilter]
              }
              renderItem={order => (
                <OrderRow
                  order={order}
                  isSelected={isWide && order.id === selectedOrderId}
                  onPress={() => openOrder(order.id)}
                />
              )}
            />
          </>
        }
        detail={
          selectedOrderId ? (
            <OrderDetail key={selectedOrderId} orderId={selectedOrderId} />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No order selected"
              message="Choose an order, or scan its receipt."
            />
          )
        }
      />
    </Screen>
  );
}
