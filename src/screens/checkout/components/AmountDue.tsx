import type {Order} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';

import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';

const MAX_DISPLAY_TEXT_LENGTH = 9;

export function AmountDue({order}: {order: Order}): ReactElement {
  const {formatMoney} = useFormatters();
  const amountText = formatMoney(order.amountDue);
  return (
    <Column gap="none">
      <Text variant="label">Due now</Text>
      <Text
        role="heading"
        variant={
          amountText.length > MAX_DISPLAY_TEXT_LENGTH ? 'headline' : 'display'
        }
        numberOfLines={1}
        adjustsFontSizeToFit>
        {amountText}
      </Text>
      {order.depositDue > 0 && (
        <Text variant="caption">{`Includes a ${formatMoney(order.depositDue)} deposit that comes back to you.`}</Text>
      )}
    </Column>
  );
}
