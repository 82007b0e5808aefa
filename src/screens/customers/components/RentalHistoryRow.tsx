import type {OrderSummary} from '@dueback/domain/api/orders';
import {formatInTimezone} from '@dueback/domain/time/format';
import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {useToast} from '../../../context/ToastContext';
import {useActiveLocation, useLocationById} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {OrderBadges} from '../../orders/components/OrderBadges';

export function RentalHistoryRow({order}: {order: OrderSummary}): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const {formatMoney, timezone} = useFormatters();
  const isAtActiveLocation = useActiveLocation().id === order.locationId;
  const location = useLocationById(order.locationId);
  const locationName = location?.name ?? 'another location';
  const startDate = formatInTimezone(
    order.startAt,
    location?.timezone ?? timezone,
    'd MMM yyyy',
  );

  function openOrder(): void {
    if (location) {
      navigation.navigate('OrderDetail', {orderId: order.id});
    } else {
      toast.showInfo('This order is from a location where you do not work.');
    }
  }

  return (
    <ListRow
      title={`#${order.number} · ${startDate}`}
      subtitle={order.lineSummary}
      value={formatMoney(order.total)}
      hasChevron
      onPress={openOrder}>
      <OrderBadges order={order} />
      {!isAtActiveLocation && <Badge icon="location" label={locationName} />}
    </ListRow>
  );
}
