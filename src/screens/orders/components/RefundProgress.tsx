import type {Order} from '@dueback/domain/api/orders';
import {refundMoneyOwed} from '@dueback/domain/orders/refunds';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useIsAdmin} from '../../../hooks/sessionHooks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRefundMoneyOwedMutation} from '../../../services/orderActionsApi';
import {RepaymentSheet} from '../sheets/RepaymentSheet';
import {useCashRefundPrompt} from '../useCashRefundPrompt';
import {useOrderPreview} from '../useOrderPreview';
import {PendingRefund} from './PendingRefund';

interface RefundDueProps {
  order: Order;
  onRefunded(previous: Order, current: Order): void;
}

function RefundDue({order, onRefunded}: RefundDueProps): ReactElement {
  const isAdmin = useIsAdmin();
  const [sendRefund] = useRefundMoneyOwedMutation();
  const [isRepaymentOpen, setIsRepaymentOpen] = useState(false);
  const amountText = useFormatters().formatMoney(order.refundDue);
  const refusal = useOrderPreview(context =>
    refundMoneyOwed(order, context),
  ).error;
  const refund = useAsyncAction(async () =>
    onRefunded(
      order,
      await sendRefund({
        orderId: order.id,
        orderVersion: order.version,
      }).unwrap(),
    ),
  );
  const lastRefund = order.tenders
    .filter(tender => tender.type === 'refund')
    .at(-1);
  const hasFailed = lastRefund?.status === 'failed';
  const owedText = `${amountText} is owed to the customer.`;

  return (
    <Column gap="sm">
      <Notice
        tone={hasFailed ? 'error' : 'warning'}
        message={
          hasFailed
            ? `${owedText} The refund failed: ${lastRefund.failureReason}`
            : owedText
        }
      />
      <Row gap="sm" isWrapping>
        {refusal ? (
          <Text variant="caption">{refusal.message}</Text>
        ) : (
          <Button
            label={hasFailed ? 'Retry refund' : `Refund ${amountText}`}
            size="small"
            isLoading={refund.isRunning}
            onPress={refund.run}
          />
        )}
        {isAdmin && (
          <Button
            label="Repaid another way"
            variant="outline"
            size="small"
            onPress={() => setIsRepaymentOpen(true)}
          />
        )}
      </Row>
      {isRepaymentOpen && (
        <RepaymentSheet
          order={order}
          onSaved={savedOrder => {
            setIsRepaymentOpen(false);
            onRefunded(order, savedOrder);
          }}
          onClose={() => setIsRepaymentOpen(false)}
        />
      )}
    </Column>
  );
}

/** Shows money that has yet to reach the customer, with its next step. `order` must come from the `getOrder` query. */
export function RefundProgress({order}: {order: Order}): ReactElement {
  const cashRefundPrompt = useCashRefundPrompt();
  const pendingRefunds = order.tenders.filter(
    tender => tender.type === 'refund' && tender.status === 'pending',
  );
  return (
    <>
      {pendingRefunds.map(tender => (
        <PendingRefund key={tender.id} order={order} tender={tender} />
      ))}
      {order.refundDue > 0 && (
        <RefundDue order={order} onRefunded={cashRefundPrompt.show} />
      )}
      {cashRefundPrompt.sheet}
    </>
  );
}
