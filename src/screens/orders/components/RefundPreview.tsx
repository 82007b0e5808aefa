import {describeTenderMethod} from '@dueback/domain/orders/labels';
import type {OrderRecord} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {listAddedRefunds} from '../addedRefunds';

interface RefundPreviewProps {
  order: OrderRecord;
  previewedOrder: OrderRecord | undefined;
}

/** Lists the refunds that a change would start, each with the way that it goes back. */
export function RefundPreview({
  order,
  previewedOrder,
}: RefundPreviewProps): ReactElement | null {
  if (!previewedOrder) {
    return null;
  }
  const refunds = listAddedRefunds(order, previewedOrder);
  return (
    <Card>
      <Text variant="label">Goes back to the customer</Text>
      {refunds.map(tender => (
        <AmountRow
          key={tender.id}
          label={describeTenderMethod(tender)}
          amount={tender.amount}
        />
      ))}
      {refunds.length === 0 && <Text color="textSecondary">Nothing</Text>}
    </Card>
  );
}
