import type {Order} from '@dueback/domain/api/orders';
import {isOverdue} from '@dueback/domain/orders/status';
import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useListShortOrdersInfiniteQuery} from '../../services/planningApi';
import {OVERDUE_POLLING_OPTIONS} from '../orders/useOrderList';
import {describeShortageCauses} from './describeShortage';
import type {ShortageSelection} from './ShortageFixSheet';
import {useShortageSheets} from './useShortageSheets';

/** Shows what `order` is short of or, when it is overdue, which orders it leaves short. */
export function ShortageNotices({order}: {order: Order}): ReactElement {
  const {formatDateTime} = useFormatters();
  const now = useNow();
  const sheets = useShortageSheets();
  const canFix = useActiveLocation().id === order.locationId;
  const isAffected =
    order.shortages.length > 0 ||
    (order.status === 'out' && isOverdue(order, now));
  const {currentData} = useListShortOrdersInfiniteQuery(
    {locationId: order.locationId, orderId: order.id},
    {...OVERDUE_POLLING_OPTIONS, skip: !isAffected},
  );
  const shortOrders = isAffected ? currentData?.pages[0]?.data : [];

  function renderNotice(selection: ShortageSelection): ReactElement {
    const {order: shortOrder, shortage} = selection;
    const unitsText = `${shortage.shortQty} × ${shortage.itemName}`;
    const message =
      shortOrder.id === order.id
        ? [`Short ${unitsText}`, ...describeShortageCauses(shortage)].join(
            ' · ',
          )
        : `Order #${shortOrder.number} on ${formatDateTime(shortOrder.startAt)} is short ${unitsText} until this comes back.`;
    return (
      <Notice
        key={`${shortOrder.id}:${shortage.itemId}`}
        tone="warning"
        message={message}
        action={
          canFix
            ? {label: 'Fix', onPress: () => sheets.openFixes(selection)}
            : undefined
        }
      />
    );
  }

  return (
    <>
      {shortOrders?.flatMap(shortOrder =>
        shortOrder.shortages.map(shortage =>
          renderNotice({order: shortOrder, shortage}),
        ),
      )}
      {/* Until the causes load, and offline, the order's own counts are shown. */}
      {!shortOrders &&
        order.shortages.map(({itemId, shortQty}) => (
          <Notice
            key={itemId}
            tone="warning"
            message={`Short ${shortQty} × ${order.lines.find(line => line.itemId === itemId)?.name} for these dates.`}
          />
        ))}
      {sheets.element}
    </>
  );
}
