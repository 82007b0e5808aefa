import type {Order} from '@dueback/domain/api/orders';
import {
  describeTender,
  LABEL_BY_ADJUSTMENT_KIND,
} from '@dueback/domain/orders/labels';
import {isOutgoingTender} from '@dueback/domain/orders/tenders';
import type {Adjustment, Tender} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Divider} from '../../../components/Divider';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {TotalsSummary} from '../../../components/TotalsSummary';
import {useFormatters} from '../../../hooks/useFormatters';
import {getAmountOwed} from '../orderBadges';

function TenderRow({tender}: {tender: Tender}): ReactElement {
  const {formatMoney} = useFormatters();
  return (
    <Column gap="none">
      <AmountRow
        label={describeTender(tender)}
        amount={isOutgoingTender(tender) ? -tender.amount : tender.amount}
        color={tender.status === 'succeeded' ? 'textPrimary' : 'textSecondary'}
      />
      {tender.status === 'pending' && (
        <Text variant="caption" color="warning">
          In progress
        </Text>
      )}
      {tender.status === 'failed' && (
        <Text variant="caption" color="error">
          Failed: {tender.failureReason}
        </Text>
      )}
      {tender.tipAmount > 0 && (
        <Text variant="caption">
          Plus a {formatMoney(tender.tipAmount)} tip
        </Text>
      )}
      {tender.providerRef ? (
        <Text variant="caption">Ref. {tender.providerRef}</Text>
      ) : null}
    </Column>
  );
}

function AdjustmentRow({adjustment}: {adjustment: Adjustment}): ReactElement {
  const {formatMoney} = useFormatters();
  const {kind, amount, reason, waivedAmount} = adjustment;
  const caption =
    waivedAmount > 0 ? `${formatMoney(waivedAmount)} waived` : reason;
  return (
    <Column gap="none">
      <AmountRow label={LABEL_BY_ADJUSTMENT_KIND[kind]} amount={amount} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
}

export function OrderPayments({order}: {order: Order}): ReactElement {
  const amountOwed = getAmountOwed(order);
  const adjustments = order.adjustments.filter(({amount}) => amount !== 0);
  return (
    <Column gap="sm">
      <Text role="heading" variant="label">
        Payments
      </Text>
      <TotalsSummary totals={order} terms={order.terms} />
      {adjustments.map(adjustment => (
        <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
      ))}
      {order.tenders.length > 0 && <Divider />}
      {order.tenders.map(tender => (
        <TenderRow key={tender.id} tender={tender} />
      ))}
      <Divider />
      {order.depositHeld > 0 && (
        <AmountRow label="Deposit held" amount={order.depositHeld} />
      )}
      {amountOwed > 0 && (
        <AmountRow
          label="Owed to the customer"
          amount={amountOwed}
          color="warning"
        />
      )}
      <AmountRow
        label="Left to pay"
        amount={order.amountDue}
        color={order.amountDue > 0 ? 'warning' : 'success'}
      />
    </Column>
  );
}
