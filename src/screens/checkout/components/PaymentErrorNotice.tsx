import type {ReactElement} from 'react';

import type {ButtonProps} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {getErrorMessage, hasErrorCode} from '../../../services/requestError';
import {useCart} from '../../register/cartHooks';
import type {CheckoutActions} from '../useCheckoutActions';

interface PaymentErrorNoticeProps {
  orderId: string;
  actions: CheckoutActions;
}

/** Explains a refusal and offers the step that resolves it. */
export function PaymentErrorNotice({
  orderId,
  actions: {error, removeCoupon},
}: PaymentErrorNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isCartDraft = useCart().draftOrderId === orderId;

  function getAction(): ButtonProps | undefined {
    if (hasErrorCode(error, 'insufficient_availability')) {
      return {
        label: isCartDraft ? 'Back to cart' : 'Back to order',
        onPress: navigation.goBack,
      };
    }
    return hasErrorCode(error, 'coupon_invalid')
      ? {label: 'Remove coupon', onPress: removeCoupon}
      : undefined;
  }

  if (error) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={getAction()}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={isOffline ? 'Taking a payment needs a connection.' : null}
    />
  );
}
