import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import {useIsAdmin} from '../../../hooks/sessionHooks';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {getErrorMessage, hasErrorCode} from '../../../services/requestError';
import {useCartActions} from '../cartHooks';
import type {CheckoutStart, CheckoutStatus} from '../useStartCheckout';

const MESSAGE_BY_STATUS: Record<CheckoutStatus, string | null> = {
  ready: null,
  empty: null,
  offline: 'Checkout needs a connection. The cart is saved.',
  noMerchantAccount:
    'An Admin must connect the merchant account before checkout.',
  paymentPending:
    'A card payment for this cart is in progress. Finish it in Checkout.',
  invalidPeriod: 'Choose a new due-back time to continue.',
  invalidLines:
    'Some items in the cart are not available. Change them to continue.',
};

/** Explains why Checkout is blocked or has failed. */
export function CheckoutNotice({
  checkout: {status, error},
}: {
  checkout: CheckoutStart;
}): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const {updateCart} = useCartActions();

  if (status === 'ready' && error) {
    const removeCoupon = {
      label: 'Remove coupon',
      onPress: () => updateCart({coupon: null}),
    };
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={
          hasErrorCode(error, 'coupon_invalid') ? removeCoupon : undefined
        }
      />
    );
  }
  const openSettings = {
    label: 'Settings',
    accessibilityLabel: 'Open Settings',
    onPress: () => navigation.showDrawerScreen('Settings'),
  };
  return (
    <Notice
      tone="warning"
      message={MESSAGE_BY_STATUS[status]}
      action={
        status === 'noMerchantAccount' && isAdmin ? openSettings : undefined
      }
    />
  );
}
