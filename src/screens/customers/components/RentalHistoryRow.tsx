import type {OrderSummary} from '@dueback/domain/api/orders';
import {formatInTimezone} from '@dueback/domain/time/format';
import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {useToast} from '../../../context/ToastContext';
import {selectLocations} from '../../../features/sessionSlice';
import {useActiveLocation} from '../../../hooks/sessionHooks';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {OrderBadges} from '../../orders/components/OrderBadges';

export function RentalHistoryRow({order}: {order: OrderSummary}): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const {formatMoney, timezone} = useFormatters();
  const isAtActiveLocation = useActiveLocation().id === order.locationId;
  const location = useAppSelector(selectLocations)?.find(
    ({id}) => id === order.locationId,
  );
  const locationName = location?.name ?? 'another location';
  const startDate = formatInTimezone(
    order.startAt,
    location?.timezone ?? timezone,
    'd MMM yyyy',
  );

  // Money taken on an order belongs to its own location's drawer and reader.
  function openOrder(): void {
    if (isAtActiveLocation) {
      navigation.navigate('OrderDetail', {orderId: order.id});
    } else {
      toast.showInfo(`Switch to ${locationName} to open this order.`);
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
