import type {Order} from '@dueback/domain/api/orders';
import {
  describeTender,
  LABEL_BY_ADJUSTMENT_KIND,
} from '@dueback/domain/orders/labels';
import {describeLines} from '@dueback/domain/orders/lines';
import {isOutgoingTender} from '@dueback/domain/orders/tenders';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Divider} from '../../../components/Divider';
import {Column} from '../../../components/Stack';
import {TotalsSummary} from '../../../components/TotalsSummary';

/** The lines, totals, fees and payments that explain what is due. */
export function OrderBreakdown({order}: {order: Order}): ReactElement {
  const tenders = order.tenders.filter(({status}) => status === 'succeeded');
  const adjustments = order.adjustments.filter(({amount}) => amount !== 0);
  return (
    <Column gap="sm">
      {order.lines.map(line => (
        <AmountRow
          key={line.id}
          label={describeLines([line])}
          amount={line.price}
        />
      ))}
      <Divider />
      <TotalsSummary
        totals={{...order, deposit: order.depositHeld + order.depositDue}}
        terms={order.terms}
      />
      {adjustments.map(({id, kind, amount}) => (
        <AmountRow
          key={id}
          label={LABEL_BY_ADJUSTMENT_KIND[kind]}
          amount={amount}
        />
      ))}
      {tenders.length > 0 && <Divider />}
      {tenders.map(tender =>
        isOutgoingTender(tender) ? (
          <AmountRow
            key={tender.id}
            label={describeTender(tender)}
            amount={-tender.amount}
          />
        ) : (
          <AmountRow
            key={tender.id}
            label={`Paid · ${describeTender(tender)}`}
            amount={tender.amount}
            color="success"
          />
        ),
      )}
    </Column>
  );
}
