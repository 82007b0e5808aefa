import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';

import {selectOpenCheckoutOrderId} from '../../features/cartSlice';
import {useAppStore} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGetOrderQuery} from '../../services/ordersApi';

/** Reopens the Checkout that was open when the app was killed, once its order has loaded. */
export function useResumeCheckout(locationId: string): void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const [orderId, setOrderId] = useState(() =>
    selectOpenCheckoutOrderId(store.getState()),
  );
  const {currentData: order} = useGetOrderQuery(orderId ?? skipToken);

  useEffect(() => {
    if (!order) {
      return;
    }
    setOrderId(null);
    const isLatestCheckout =
      selectOpenCheckoutOrderId(store.getState()) === order.id;
    if (isLatestCheckout && order.locationId === locationId) {
      navigation.navigate('Checkout', {orderId: order.id});
    }
  }, [store, navigation, order, locationId]);
}
