import type {Order} from '@dueback/domain/api/orders';
import {type ReactElement, useCallback, useEffect, useState} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {checkoutClosed, checkoutOpened} from '../../features/cartSlice';
import {useAppDispatch} from '../../hooks/storeHooks';
import type {RootScreenProps} from '../../navigation/routes';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {UnknownOutcomeNotice} from '../merchantAccount/UnknownOutcomeNotice';
import {AmountDue} from './components/AmountDue';
import {CheckoutLayout} from './components/CheckoutLayout';
import {OrderLoader} from './components/OrderLoader';
import {PartPaymentResult} from './components/PartPaymentResult';
import {PaymentForm} from './components/PaymentForm';
import {findLatestPaymentTender} from './paymentTenders';

/** Renders from the state of `order` alone, so the view is the same after a reply, a poll or a restart. */
function Checkout({order}: {order: Order}): ReactElement {
  const navigation = useAppNavigation();
  const latestTender = findLatestPaymentTender(order);
  const succeededTender =
    latestTender?.status === 'succeeded' ? latestTender : undefined;
  const [acknowledgedTenderId, setAcknowledgedTenderId] = useState(
    succeededTender?.id,
  );
  const [isCollection] = useState(
    order.status !== 'draft' && order.amountDue > 0,
  );
  const [handoverTenderId, setHandoverTenderId] = useState<string | null>(null);
  const shouldHandOver = succeededTender?.id === handoverTenderId;
  const isSettled = order.status !== 'draft' && order.amountDue === 0;
  const isPaid = isSettled && order.status !== 'cancelled';

  const showReceipt = useCallback(
    () =>
      navigation.replace('Receipt', {
        orderId: order.id,
        isCollection,
        shouldHandOver,
      }),
    [navigation, order.id, isCollection, shouldHandOver],
  );
  useEffect(() => {
    if (isPaid) {
      showReceipt();
    }
  }, [isPaid, showReceipt]);

  function renderControls(): ReactElement | null {
    if (isPaid) {
      return null;
    }
    if (isSettled) {
      return (
        <EmptyState
          icon="close-circle-outline"
          title="This order is cancelled"
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      );
    }
    if (succeededTender && succeededTender.id !== acknowledgedTenderId) {
      return (
        <PartPaymentResult
          tender={succeededTender}
          amountDue={order.amountDue}
          onContinue={() => setAcknowledgedTenderId(succeededTender.id)}
          onDefer={showReceipt}
        />
      );
    }
    return (
      <PaymentForm
        key={order.amountDue}
        order={order}
        onDeferred={showReceipt}
        onHandoverChoice={isChosen =>
          setHandoverTenderId(isChosen && latestTender ? latestTender.id : null)
        }
      />
    );
  }

  return (
    <CheckoutLayout
      order={order}
      heading={<AmountDue order={order} />}
      stepKey={acknowledgedTenderId}>
      <UnknownOutcomeNotice order={order} />
      {renderControls()}
    </CheckoutLayout>
  );
}

export function CheckoutScreen({
  route,
}: RootScreenProps<'Checkout'>): ReactElement {
  const {orderId} = route.params;
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(checkoutOpened({orderId}));
    return () => {
      dispatch(checkoutClosed());
    };
  }, [dispatch, orderId]);
  return (
    <OrderLoader orderId={orderId}>
      {order => <Checkout key={order.id} order={order} />}
    </OrderLoader>
  );
}
