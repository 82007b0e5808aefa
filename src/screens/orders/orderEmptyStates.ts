import type {OrderStatusFilter} from '@dueback/domain/api/orders';

import type {EmptyStateProps} from '../../components/EmptyState';

export const NO_MATCHING_ORDERS: EmptyStateProps = {
  icon: 'search',
  title: 'No matching orders',
  message:
    'Try the order number, or the name, e-mail or phone of the customer.',
};

export const EMPTY_STATE_BY_FILTER: Record<OrderStatusFilter, EmptyStateProps> =
  {
    upcoming: {
      icon: 'calendar-outline',
      title: 'No upcoming orders',
      message: 'Bookings from the Register and the online store appear here.',
    },
    out: {
      icon: 'exit-outline',
      title: 'Nothing out on time',
      message: 'Orders appear here from check-out until they are due back.',
    },
    overdue: {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: 'Nothing is overdue',
    },
    completed: {
      icon: 'receipt-outline',
      title: 'No completed orders yet',
      message: 'An order is completed when its last item is checked in.',
    },
    cancelled: {icon: 'close-circle-outline', title: 'No cancelled orders'},
    returnable: {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: 'Everything is back',
      message: 'Orders appear here once they are checked out.',
    },
    unsettled: {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: 'No money is owed',
    },
  };
