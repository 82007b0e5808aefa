import type {Order} from '@dueback/domain/api/orders';
import {isEarlyHandover} from '@dueback/domain/orders/handover';
import {isActionAllowed} from '@dueback/domain/orders/status';
import {type ReactElement, useEffect, useEffectEvent} from 'react';

import {Button} from '../../components/Button';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import type {
  RootScreenProps,
  RootStackParamList,
} from '../../navigation/routes';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {AmountCard} from '../checkout/components/AmountCard';
import {CheckoutLayout} from '../checkout/components/CheckoutLayout';
import {OrderLoader} from '../checkout/components/OrderLoader';
import {StatusPanel} from '../checkout/components/StatusPanel';
import {
  findLatestPaymentTender,
  getTenderChange,
} from '../checkout/paymentTenders';
import {useHandover} from '../orders/useHandover';
import {ReceiptActions} from './components/ReceiptActions';

function getResultTitle(order: Order): string {
  if (order.history.at(-1)?.type === 'handed_over') {
    return 'Checked out';
  }
  if (findLatestPaymentTender(order)?.status !== 'succeeded') {
    return 'Order confirmed';
  }
  return order.amountDue > 0 ? 'Part payment received' : 'Payment received';
}

function OrderHeading({order}: {order: Order}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row>
      <Column gap="none" flex={1}>
        <Text variant="title">{`Order #${order.number}`}</Text>
        <Text variant="caption" numberOfLines={1}>
          {order.customer?.name ?? 'Walk-in customer'}
        </Text>
      </Column>
      <Button
        variant="text"
        label="View order"
        onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
      />
    </Row>
  );
}

function Receipt({
  order,
  isCollection,
  shouldHandOver,
}: RootStackParamList['Receipt'] & {order: Order}): ReactElement {
  const navigation = useAppNavigation();
  const {formatDateTime} = useFormatters();
  const handover = useHandover(order);
  const isBeforeStart = isEarlyHandover(order, useNow());
  const canHandOver =
    isActionAllowed(order, 'handover') &&
    order.amountDue === 0 &&
    (isCollection || !isBeforeStart);
  // Checkout has already shown the change of a part payment.
  const change =
    order.amountDue === 0 ? getTenderChange(findLatestPaymentTender(order)) : 0;
  const pickupText =
    isBeforeStart && order.status === 'confirmed'
      ? `Pickup ${formatDateTime(order.startAt)}\n`
      : '';

  const startHandover = useEffectEvent(handover.run);
  useEffect(() => {
    if (shouldHandOver) {
      startHandover();
    }
  }, [shouldHandOver]);

  return (
    <CheckoutLayout order={order} heading={<OrderHeading order={order} />}>
      <StatusPanel
        icon="checkmark"
        tone="success"
        title={getResultTitle(order)}
        message={
          order.closedAt
            ? null
            : `${pickupText}Due back ${formatDateTime(order.endAt)}`
        }>
        {change > 0 && (
          <AmountCard label="Change to give" amount={change} tone="success" />
        )}
        {order.amountDue > 0 && (
          <AmountCard
            label={order.status === 'confirmed' ? 'Due at pickup' : 'Still due'}
            amount={order.amountDue}
            tone="warning"
          />
        )}
      </StatusPanel>
      <ReceiptActions order={order} />
      <Row align="stretch">
        <Button
          label={isCollection ? 'Done' : 'New rental'}
          variant={canHandOver ? 'outline' : 'primary'}
          flex={2}
          onPress={
            isCollection
              ? navigation.goBack
              : () => navigation.showDrawerScreen('Register')
          }
        />
        {canHandOver && (
          <Button
            label="Check out"
            flex={3}
            isLoading={handover.isRunning}
            onPress={handover.run}
          />
        )}
      </Row>
      {handover.sheet}
    </CheckoutLayout>
  );
}

export function ReceiptScreen({
  route,
}: RootScreenProps<'Receipt'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {order => <Receipt {...route.params} order={order} />}
    </OrderLoader>
  );
}
