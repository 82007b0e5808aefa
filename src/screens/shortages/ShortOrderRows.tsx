import type {ShortOrder} from '@dueback/domain/api/planning';
import type {ReactElement} from 'react';

import {Badge} from '../../components/Badge';
import {CatalogueItemImage} from '../../components/CatalogueItemImage';
import {ListRow} from '../../components/ListRow';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {formatOrderTitle} from '../orders/formatOrderTitle';
import {describeShortageCauses} from './describeShortage';
import type {ShortageSelection} from './ShortageFixSheet';

interface ShortOrderRowsProps {
  order: ShortOrder;
  onSelect(selection: ShortageSelection): void;
}

/** One row for each item that `order` is short of. */
export function ShortOrderRows({
  order,
  onSelect,
}: ShortOrderRowsProps): ReactElement {
  const {formatDateTime} = useFormatters();
  return (
    <Column>
      {order.shortages.map(shortage => (
        <ListRow
          key={shortage.itemId}
          variant="plain"
          title={`Short ${shortage.shortQty} × ${shortage.itemName}`}
          subtitle={`${formatOrderTitle(order.number, order.customerName)}\n${formatDateTime(order.startAt)}`}
          leading={<CatalogueItemImage itemId={shortage.itemId} />}
          trailing={
            <Text variant="strong" color="accentText">
              Fix
            </Text>
          }
          hasChevron
          onPress={() => onSelect({order, shortage})}>
          {describeShortageCauses(shortage).map(label => (
            <Badge key={label} label={label} tone="warning" />
          ))}
        </ListRow>
      ))}
    </Column>
  );
}
