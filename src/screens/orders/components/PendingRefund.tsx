import type {Order} from '@dueback/domain/api/orders';
import {describeTenderMethod} from '@dueback/domain/orders/labels';
import type {Tender} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {useConfirm} from '../../../context/ConfirmContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetOrderQuery} from '../../../services/ordersApi';
import {useCompletePaymentMutation} from '../../../services/paymentsApi';
import {StandaloneTenderForm} from '../../checkout/components/StandaloneTenderForm';
import {getTenderPaymentId} from '../../checkout/paymentTenders';

const POLLING_INTERVAL_MS = 2000;

interface PendingRefundProps {
  order: Order;
  tender: Tender;
}

function ReaderRefund({order, tender}: PendingRefundProps): ReactElement {
  const {formatMoney} = useFormatters();
  useGetOrderQuery(order.id, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return (
    <Notice
      icon="card-outline"
      message={`The card reader is refunding ${formatMoney(tender.amount)} (${describeTenderMethod(tender)}). It carries on if you leave this screen.`}
    />
  );
}

function StorefrontRefund({order, tender}: PendingRefundProps): ReactElement {
  const confirm = useConfirm();
  const [completePayment] = useCompletePaymentMutation();
  const amountText = useFormatters().formatMoney(tender.amount);
  const completion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Refunded in the online store?',
      message: `This records that ${amountText} went back. It moves no money.`,
      confirmLabel: 'Yes, refunded',
    });
    if (isConfirmed) {
      await completePayment({
        paymentId: getTenderPaymentId(order, tender),
      }).unwrap();
    }
  });
  return (
    <Notice
      tone="warning"
      message={`Refund ${amountText} in the online store (order ${order.externalRef}), then mark it done.`}
      action={{
        label: 'Mark done',
        onPress: completion.run,
        isLoading: completion.isRunning,
      }}
    />
  );
}

export function PendingRefund(props: PendingRefundProps): ReactElement {
  switch (props.tender.processor) {
    case 'nexo':
      return <ReaderRefund {...props} />;
    case 'storefront':
      return <StorefrontRefund {...props} />;
    default:
      return (
        <Card>
          <StandaloneTenderForm {...props} />
        </Card>
      );
  }
}
