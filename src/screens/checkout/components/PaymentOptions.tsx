import {canGiveDiscount} from '@dueback/domain/access/permissions';
import type {Order} from '@dueback/domain/api/orders';
import {isActionAllowed} from '@dueback/domain/orders/status';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Stack';
import {useCurrentUser} from '../../../hooks/sessionHooks';
import {CustomerPickerSheet} from '../../customers/components/CustomerPickerSheet';
import type {CheckoutActions} from '../useCheckoutActions';
import {LowerDepositSheet} from './LowerDepositSheet';
import {PartPaymentSheet} from './PartPaymentSheet';

interface PaymentOptionsProps {
  order: Order;
  actions: CheckoutActions;
  onChangeAmount(amount: number): void;
}

/** The alternatives to paying everything now. */
export function PaymentOptions({
  order,
  actions,
  onChangeAmount,
}: PaymentOptionsProps): ReactElement {
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<
    'split' | 'customer' | 'deposit' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canLowerDeposit =
    order.depositDue > 0 &&
    canGiveDiscount(user) &&
    isActionAllowed(order, 'lowerDeposit');

  function deferPayment(customerId: string | null): void {
    if (customerId) {
      actions.deferPayment(customerId);
    } else {
      setOpenSheet('customer');
    }
  }

  function renderButton(label: string, onPress: () => void): ReactElement {
    return (
      <Button
        variant="text"
        label={label}
        isDisabled={actions.isDisabled}
        onPress={onPress}
      />
    );
  }

  return (
    <Row gap="none" justify="space-evenly" isWrapping>
      {renderButton('Split payment', () => setOpenSheet('split'))}
      {order.status === 'draft' &&
        renderButton('Pay at pickup', () => deferPayment(order.customerId))}
      {canLowerDeposit &&
        renderButton('Lower deposit', () => setOpenSheet('deposit'))}
      {openSheet === 'split' && (
        <PartPaymentSheet
          amountDue={order.amountDue}
          onSubmit={onChangeAmount}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customer' && (
        <CustomerPickerSheet
          onSelect={customer => deferPayment(customer.id)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deposit' && (
        <LowerDepositSheet order={order} onClose={closeSheet} />
      )}
    </Row>
  );
}
