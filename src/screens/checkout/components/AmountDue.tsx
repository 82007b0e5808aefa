import type {Order} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';

import {DisplayAmount} from '../../../components/DisplayAmount';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';

export function AmountDue({order}: {order: Order}): ReactElement {
  const {formatMoney} = useFormatters();
  return (
    <Column gap="none">
      <Text variant="label">Due now</Text>
      <DisplayAmount amount={order.amountDue} />
      {order.depositDue > 0 && (
        <Text variant="caption">{`Includes a ${formatMoney(order.depositDue)} deposit that comes back to you.`}</Text>
      )}
    </Column>
  );
}
