import {groupBy, sumBy} from '@dueback/domain/collections';
import {describeLines} from '@dueback/domain/orders/lines';
import type {
  OrderLine,
  OrderRecord,
  ReturnCondition,
} from '@dueback/domain/orders/types';
import {describeUnitPrice} from '@dueback/domain/pricing/unitPrice';
import {
  calculateRentalDuration,
  type RentalDuration,
} from '@dueback/domain/time/rentalPeriod';
import type {ReactElement} from 'react';

import {CatalogueItemImage} from '../../../components/CatalogueItemImage';
import {ListRow} from '../../../components/ListRow';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';

const RETURN_LABEL_BY_CONDITION: Record<ReturnCondition, string> = {
  ok: 'returned',
  damaged: 'damaged',
  missing: 'missing',
};

/** Returns "2 days · 1 returned · 1 damaged". */
function describeLineState(
  order: OrderRecord,
  line: OrderLine,
  duration: RentalDuration,
): string {
  const unitReturns = order.returns.filter(
    unitReturn =>
      unitReturn.orderLineId === line.id &&
      unitReturn.replacementItemId === null,
  );
  const returnTexts = [...groupBy(unitReturns, ({condition}) => condition)].map(
    ([condition, group]) =>
      `${sumBy(group, ({qty}) => qty)} ${RETURN_LABEL_BY_CONDITION[condition]}`,
  );
  return [
    describeUnitPrice(line.priceTiers, duration),
    ...returnTexts,
    line.refundedQty > 0 && `${line.refundedQty} refunded`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function OrderLines({order}: {order: OrderRecord}): ReactElement {
  const {formatMoney, timezone} = useFormatters();
  const duration = calculateRentalDuration(
    order.startAt,
    order.endAt,
    timezone,
  );
  return (
    <Column>
      <Text role="heading" variant="label">
        Items
      </Text>
      {order.lines.map(line => (
        <ListRow
          key={line.id}
          variant="plain"
          title={describeLines([line])}
          subtitle={describeLineState(order, line, duration)}
          leading={<CatalogueItemImage itemId={line.itemId} />}
          value={formatMoney(line.price)}
        />
      ))}
    </Column>
  );
}
