import type {Order} from '@dueback/domain/api/orders';
import {READER_REQUIRED_MESSAGE} from '@dueback/domain/orders/payments';
import {findPendingPaymentTender} from '@dueback/domain/orders/status';
import type {PaymentMethod} from '@dueback/domain/orders/types';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useActiveLocation} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {findLatestPaymentTender} from '../paymentTenders';
import {useCheckoutActions} from '../useCheckoutActions';
import {CardPayment} from './CardPayment';
import {CashPayment} from './CashPayment';
import {PaymentErrorNotice} from './PaymentErrorNotice';
import {PaymentOptions} from './PaymentOptions';
import {PendingPayment} from './PendingPayment';
import {StatusPanel} from './StatusPanel';

interface PaymentFormProps {
  order: Order;
  onDeferred(): void;
  onHandoverChoice(shouldHandOver: boolean): void;
}

/** Takes one payment. Pass `order.amountDue` as its key, so that a new amount resets its state. */
export function PaymentForm({
  order,
  onDeferred,
  onHandoverChoice,
}: PaymentFormProps): ReactElement {
  const {readerId, cashAllowed} = useActiveLocation();
  const {formatMoney} = useFormatters();
  const actions = useCheckoutActions(order, onDeferred);
  const pendingTender = findPendingPaymentTender(order);
  const latestTender = findLatestPaymentTender(order);
  const [method, setMethod] = useState<PaymentMethod>(
    readerId === null && cashAllowed ? 'cash' : 'card',
  );
  const [amount, setAmount] = useState(
    pendingTender?.amount ?? order.amountDue,
  );

  if (order.amountDue === 0) {
    return (
      <>
        <PaymentErrorNotice orderId={order.id} actions={actions} />
        <StatusPanel
          icon="gift-outline"
          title="Nothing to pay"
          message="Confirm the order to reserve its items."
        />
        <Button
          label="Confirm order"
          isDisabled={actions.isDisabled}
          isLoading={actions.isRunning}
          onPress={actions.confirmOrder}
        />
      </>
    );
  }

  return (
    <>
      <SegmentedControl<PaymentMethod>
        label="Payment method"
        size="large"
        options={[
          {
            value: 'card',
            label: 'Card',
            icon: 'card',
            isDisabled: readerId === null,
          },
          {
            value: 'cash',
            label: 'Cash',
            icon: 'cash-outline',
            isDisabled: !cashAllowed || pendingTender !== undefined,
          },
        ]}
        value={pendingTender ? 'card' : method}
        onChange={setMethod}
      />
      {readerId === null && (
        <Notice icon="card-outline" message={READER_REQUIRED_MESSAGE} />
      )}
      {amount < order.amountDue && (
        <Notice
          icon="pie-chart-outline"
          message={`Paying ${formatMoney(amount)} now, ${formatMoney(order.amountDue - amount)} remains`}
          action={
            pendingTender
              ? undefined
              : {
                  label: 'Pay in full',
                  onPress: () => setAmount(order.amountDue),
                }
          }
        />
      )}
      {pendingTender ? (
        <PendingPayment
          key={pendingTender.id}
          order={order}
          tender={pendingTender}
          onHandoverChoice={onHandoverChoice}
        />
      ) : (
        <>
          <PaymentErrorNotice orderId={order.id} actions={actions} />
          {method === 'card' ? (
            <CardPayment
              amount={amount}
              failedTender={
                latestTender?.status === 'failed' ? latestTender : undefined
              }
              actions={actions}
            />
          ) : (
            <CashPayment key={amount} amount={amount} actions={actions} />
          )}
          <PaymentOptions
            order={order}
            actions={actions}
            onChangeAmount={setAmount}
          />
        </>
      )}
    </>
  );
}
