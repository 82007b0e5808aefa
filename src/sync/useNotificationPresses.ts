import {useEffect, useState} from 'react';

import {useDeviceServices} from '../context/DeviceServicesContext';
import {locationSelected} from '../features/sessionSlice';
import {useAppDispatch} from '../hooks/storeHooks';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {fetchOrder} from './orderNotifications';

/** Opens the order of a pressed notification above the current screen, at the order's location. */
export function useNotificationPresses(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {notifier} = useDeviceServices();
  const [pressedOrderId, setPressedOrderId] = useState<string | null>(null);

  useEffect(
    () =>
      notifier.subscribeToPresses(async orderId => {
        const order = await dispatch(fetchOrder(orderId));
        if (order) {
          dispatch(locationSelected(order.locationId));
        }
        setPressedOrderId(orderId);
      }),
    [dispatch, notifier],
  );

  // Navigation waits for a render, because a change of location closes the stack's screens.
  useEffect(() => {
    if (pressedOrderId) {
      navigation.navigate('OrderDetail', {orderId: pressedOrderId});
      setPressedOrderId(null);
    }
  }, [navigation, pressedOrderId]);
}
