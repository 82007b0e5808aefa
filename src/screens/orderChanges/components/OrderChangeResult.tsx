import type {Order} from '@dueback/domain/api/orders';
import {describeTenderMethod} from '@dueback/domain/orders/labels';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {IconAvatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useCurrentUser} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {spacing} from '../../../theme/theme';
import {UnknownOutcomeNotice} from '../../merchantAccount/UnknownOutcomeNotice';
import {calculateCashRefund, listAddedRefunds} from '../../orders/addedRefunds';
import {CashRefundCard} from '../../orders/components/CashRefundCard';
import {RefundProgress} from '../../orders/components/RefundProgress';
import {getAmountOwed} from '../../orders/orderBadges';
import {ReceiptActions} from '../../receipt/components/ReceiptActions';

interface OrderChangeResultProps {
  title: string;
  message: string;
  previousOrder: Order;
  order: Order;
}

/** Follows a check-in or an edit with the amount to collect or refund. */
export function OrderChangeResult({
  title,
  message,
  previousOrder,
  order,
}: OrderChangeResultProps): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const {formatMoney} = useFormatters();
  // Fixed at the change itself: `RefundProgress` announces the cash of any later refund.
  const [cashAmount] = useState(() =>
    calculateCashRefund(previousOrder, order, user.id),
  );
  const completedRefunds = listAddedRefunds(previousOrder, order).filter(
    tender => tender.status === 'succeeded' && tender.processor !== 'cash',
  );
  const isPaymentDue = order.amountDue > 0;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Column gap="sm" align="center">
        <IconAvatar icon="checkmark" tone="success" size={80} isRound />
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {cashAmount > 0 && <CashRefundCard amount={cashAmount} />}
      {completedRefunds.map(tender => (
        <Notice
          key={tender.id}
          tone="success"
          message={`${formatMoney(tender.amount)} refunded (${describeTenderMethod(tender)}).`}
        />
      ))}
      <UnknownOutcomeNotice order={order} />
      <RefundProgress order={order} />
      {order.confirmedAt !== null && !isPaymentDue && (
        <ReceiptActions order={order} />
      )}
      {isPaymentDue && (
        <Button
          label={`Collect ${formatMoney(order.amountDue)}`}
          onPress={() => navigation.replace('Checkout', {orderId: order.id})}
        />
      )}
      {isPaymentDue || getAmountOwed(order) > 0 ? (
        <Button
          label="Finish later"
          variant="outline"
          onPress={navigation.goBack}
        />
      ) : (
        <Button label="Done" onPress={navigation.goBack} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: spacing.lg,
  },
});
