import {UnknownOutcomeNotice} from '../../merchantAccount/UnknownOutcomeNotice';
import {Notice} from '../../../components/Notice';
import type {Order} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';
import {ShortageNotices} from '../../shortages/ShortageNotices';
import {RefundProgress} from './RefundProgress';
import {findPendingPaymentTender} from '@dueback/domain/orders/status';

export function OrderNotices({order}: {order: Order}): ReactElement {
  return (
    <>
      <UnknownOutcomeNotice order={order} />
      {findPendingPaymentTender(order) && (
        <Notice
          icon="card-outline"
          message="A card payment is in progress. Finish or cancel it before changing this order."
        />
      )}
      <RefundProgress order={order} />
      <ShortageNotices order={order} />
      {order.warnings.map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Notice icon="document-text-outline" message={order.notes} />
    </>
  );
}
