import {formatCount} from '@dueback/domain/text';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {FadeInView} from '../../../components/FadeInView';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {createStyleHook} from '../../../theme/createStyleHook';
import {FLOATING_SHADOW, radii, spacing} from '../../../theme/theme';
import {useCart} from '../cartHooks';
import {useCartQuote} from '../useCartQuote';
import type {RegisterData} from '../useRegisterData';
import {useStartCheckout} from '../useStartCheckout';
import {CheckoutNotice} from './CheckoutNotice';

/** The height of the bar with a notice. */
export const CART_BAR_INSET = 164;

/** Floats above the grid where the cart has no panel. Its own Checkout button saves a walk-in rental a tap. */
export function CartBar({data}: {data: RegisterData}): ReactElement | null {
  const navigation = useAppNavigation();
  const {formatMoney} = useFormatters();
  const styles = useStyles();
  const {customer} = useCart();
  const quote = useCartQuote(data);
  const checkout = useStartCheckout(data, quote);
  if (quote.lines.length === 0 && !customer) {
    return null;
  }
  return (
    <FadeInView offsetY={spacing.xl} style={styles.bar}>
      <CheckoutNotice checkout={checkout} />
      <Row gap="sm">
        <Column flex={1} gap="none" style={styles.amount}>
          <Text variant="label" numberOfLines={1}>
            {customer?.name ?? 'Due now'}
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(quote.amountDue)}
          </Text>
        </Column>
        <Button
          variant="tinted"
          icon="cart"
          label={String(quote.unitCount)}
          accessibilityLabel={`Open cart, ${formatCount(quote.unitCount, 'item')}`}
          onPress={() => navigation.navigate('Cart')}
        />
        <Button
          label="Checkout"
          isDisabled={checkout.isBlocked}
          isLoading={checkout.isRunning}
          onPress={checkout.run}
        />
      </Row>
    </FadeInView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -spacing.xs,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  amount: {paddingLeft: spacing.xs},
}));
