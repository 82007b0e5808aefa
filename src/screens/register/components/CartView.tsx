import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AmountRow} from '../../../components/AmountRow';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Divider';
import {EmptyState} from '../../../components/EmptyState';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {TotalsSummary} from '../../../components/TotalsSummary';
import {useConfirm} from '../../../context/ConfirmContext';
import {EMPTY_CART} from '../../../features/cart';
import {spacing} from '../../../theme/theme';
import {useCart, useCartActions} from '../cartHooks';
import {useCartQuote} from '../useCartQuote';
import type {RegisterData} from '../useRegisterData';
import {useStartCheckout} from '../useStartCheckout';
import {CartCustomer} from './CartCustomer';
import {CartLineRow} from './CartLineRow';
import {CartOptions} from './CartOptions';
import {CheckoutNotice} from './CheckoutNotice';

interface CartViewProps {
  data: RegisterData;
  title: string;
}

export function CartView({data, title}: CartViewProps): ReactElement {
  const confirm = useConfirm();
  const cart = useCart();
  const {clearCart} = useCartActions();
  const quote = useCartQuote(data);
  const checkout = useStartCheckout(data, quote);
  const hasLines = quote.lines.length > 0;

  async function requestClear(): Promise<void> {
    const isConfirmed =
      !hasLines ||
      (await confirm({
        title: 'Clear the cart?',
        message: 'Its items, customer, discounts and note will be removed.',
        confirmLabel: 'Clear cart',
        isDestructive: true,
      }));
    if (isConfirmed) {
      clearCart();
    }
  }

  return (
    <Column flex={1} gap="sm">
      <Row justify="space-between">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Button
          variant="text"
          label="Clear"
          isDisabled={
            cart === EMPTY_CART || checkout.status === 'paymentPending'
          }
          onPress={requestClear}
          style={styles.clear}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        <CartCustomer customer={cart.customer} />
        <Divider />
        {hasLines ? (
          <>
            <Column gap="sm" style={styles.lines}>
              {quote.lines.map(line => (
                <CartLineRow
                  key={line.id}
                  line={line}
                  rentalPeriod={data.rentalPeriod}
                />
              ))}
            </Column>
            <CartOptions cart={cart} />
            <Divider />
            <TotalsSummary totals={quote.totals} terms={quote.terms} />
          </>
        ) : (
          <EmptyState
            icon="cart-outline"
            title="The cart is empty"
            message="Tap or scan an item to add it."
          />
        )}
      </ScrollView>
      <Divider />
      <AmountRow variant="total" label="Due now" amount={quote.amountDue} />
      <CheckoutNotice checkout={checkout} />
      <Button
        label="Checkout"
        trailingIcon="chevron-forward"
        isDisabled={checkout.isBlocked}
        isLoading={checkout.isRunning}
        onPress={checkout.run}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  clear: {marginRight: -spacing.sm},
  scroll: {flex: 1, marginTop: -spacing.sm},
  content: {flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xs},
  lines: {flexGrow: 1},
});
