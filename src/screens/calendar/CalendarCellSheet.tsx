import type {CalendarEntry, CalendarView} from '@dueback/domain/api/planning';
import type {ReservationState} from '@dueback/domain/availability/availability';
import {proposeRentalPeriod} from '@dueback/domain/availability/calendar';
import {isOverdue} from '@dueback/domain/orders/status';
import type {ReactElement} from 'react';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {List} from '../../components/List';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGetCalendarCellQuery} from '../../services/planningApi';
import type {Tone} from '../../theme/theme';
import {formatOrderTitle} from '../orders/formatOrderTitle';
import {useStartRental} from '../register/useStartRental';
import type {CellSelection} from './CalendarItemRow';

const BADGE_BY_STATE: Record<
  ReservationState | 'overdue',
  {label: string; tone: Tone}
> = {
  booked: {label: 'booked', tone: 'accent'},
  out: {label: 'out', tone: 'success'},
  overdue: {label: 'overdue', tone: 'error'},
  returned: {label: 'being prepared', tone: 'neutral'},
  downtime: {label: 'out of service', tone: 'warning'},
};

interface CalendarCellSheetProps extends CellSelection {
  view: CalendarView;
  onClose(): void;
}

export function CalendarCellSheet({
  row,
  slot,
  view,
  onClose,
}: CalendarCellSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const startRental = useStartRental();
  const location = useActiveLocation();
  const now = useNow();
  const {formatDateTime} = useFormatters();
  const query = useGetCalendarCellQuery({
    locationId: location.id,
    itemId: row.id,
    from: new Date(slot.startMs).toISOString(),
    to: new Date(slot.endMs).toISOString(),
  });
  const cell = query.currentData;

  function openEntry({order}: CalendarEntry): void {
    onClose();
    if (order) {
      navigation.navigate('OrderDetail', {orderId: order.id});
    } else {
      navigation.navigate('Downtime');
    }
  }

  function startCellRental(): void {
    onClose();
    void startRental({
      itemId: row.id,
      rentalPeriod: proposeRentalPeriod(view, slot, now, location.timezone),
    });
  }

  function renderEntry(entry: CalendarEntry): ReactElement {
    const {order, startAt, endAt} = entry;
    const isLate =
      entry.state === 'out' &&
      endAt !== null &&
      isOverdue({status: 'out', endAt}, now);
    const {label, tone} = BADGE_BY_STATE[isLate ? 'overdue' : entry.state];
    return (
      <ListRow
        title={
          order
            ? formatOrderTitle(order.number, order.customerName)
            : 'Out of service'
        }
        subtitle={
          endAt && endAt !== startAt
            ? `${formatDateTime(startAt)} → ${formatDateTime(endAt)}`
            : `From ${formatDateTime(startAt)}`
        }
        hasChevron
        onPress={() => openEntry(entry)}>
        <Badge label={`${entry.qty} ${label}`} tone={tone} />
      </ListRow>
    );
  }

  return (
    <Sheet
      title={row.name}
      subtitle={
        cell
          ? `${slot.label} · ${cell.availableUnits} of ${row.units} free`
          : slot.label
      }
      hasFixedHeight
      footer={
        <Button
          label="Start a rental"
          icon="cart-outline"
          isDisabled={!cell?.availableUnits}
          onPress={startCellRental}
        />
      }
      onClose={onClose}>
      <List<CalendarEntry & {key: string}>
        query={query}
        items={cell?.entries.map((entry, index) => ({
          ...entry,
          key: String(index),
        }))}
        getKey={entry => entry.key}
        renderItem={renderEntry}
        emptyState={{icon: 'calendar-clear-outline', title: 'Nothing booked'}}
      />
    </Sheet>
  );
}
