import type {Order} from '@dueback/domain/api/orders';
import {calculateOrderBalance} from '@dueback/domain/orders/balance';
import {describeTenderMethod} from '@dueback/domain/orders/labels';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {formatRentalDuration} from '@dueback/domain/time/format';
import {calculateRentalDuration} from '@dueback/domain/time/rentalPeriod';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Divider} from '../../../components/Divider';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {TotalsSummary} from '../../../components/TotalsSummary';
import {useFormatters} from '../../../hooks/useFormatters';
import {listAddedRefunds} from '../../orders/addedRefunds';

interface EditSummaryProps {
  baseOrder: Order;
  editedOrder: OrderRecord;
}

export function EditSummary({
  baseOrder,
  editedOrder,
}: EditSummaryProps): ReactElement {
  const {timezone} = useFormatters();
  const {amountDue, refundDue} = calculateOrderBalance(editedOrder);
  const duration = calculateRentalDuration(
    editedOrder.startAt,
    editedOrder.endAt,
    timezone,
  );
  return (
    <Column gap="sm">
      <Text role="heading" variant="label">
        New price · {formatRentalDuration(duration)}
      </Text>
      <TotalsSummary totals={editedOrder} terms={editedOrder.terms} />
      <Divider />
      <AmountRow label="Total before" amount={baseOrder.total} />
      {amountDue > 0 && (
        <AmountRow label="To collect" amount={amountDue} color="warning" />
      )}
      {refundDue > 0 && (
        <AmountRow label="To refund" amount={refundDue} color="success" />
      )}
      {listAddedRefunds(baseOrder, editedOrder).map(tender => (
        <AmountRow
          key={tender.id}
          label={`Deposit back · ${describeTenderMethod(tender)}`}
          amount={tender.amount}
          color="success"
        />
      ))}
    </Column>
  );
}
