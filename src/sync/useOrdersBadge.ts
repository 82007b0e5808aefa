import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

import {drawerBadgeChanged} from '../features/drawerBadgesSlice';
import {useAppDispatch, useAppSelector} from '../hooks/storeHooks';
import {ordersSeen, selectUnseenOrderCount} from './orderSyncSlice';

/** Shows the count of new online orders in the drawer until Orders is on screen. */
export function useOrdersBadge(): void {
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContainerRefContext);
  const count = useAppSelector(selectUnseenOrderCount);

  useEffect(() => {
    function clearBadgeIfVisible(): void {
      if (
        navigation?.isReady() &&
        navigation.getCurrentRoute()?.name === 'Orders'
      ) {
        dispatch(ordersSeen());
      }
    }
    dispatch(drawerBadgeChanged({routeName: 'Orders', count}));
    clearBadgeIfVisible();
    return navigation?.addListener('state', clearBadgeIfVisible);
  }, [count, dispatch, navigation]);
}
