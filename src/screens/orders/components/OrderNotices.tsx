import type {Order} from '@dueback/domain/api/orders';
import {findPendingPaymentTender} from '@dueback/domain/orders/status';
import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import {UnknownOutcomeNotice} from '../../merchantAccount/UnknownOutcomeNotice';
import {ShortageNotices} from '../../shortages/ShortageNotices';
import {RefundProgress} from './RefundProgress';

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
