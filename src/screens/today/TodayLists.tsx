import type {OrderStatusFilter, OrderSummary} from '@dueback/domain/api/orders';
import type {OrderListPreview, Today} from '@dueback/domain/api/planning';
import type {ReactElement} from 'react';

import {Column, Row} from '../../components/Stack';
import {useActiveLocation, useIsAdmin} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {Tone} from '../../theme/theme';
import {SalesTrendChart} from '../reports/components/SalesTrendChart';
import {ShortOrderRows} from '../shortages/ShortOrderRows';
import type {ShortageSheets} from '../shortages/useShortageSheets';
import {TodayOrderRow} from './TodayOrderRow';
import {TodaySection} from './TodaySection';

interface OrderSectionProps {
  title: string;
  tone: Tone;
  emptyMessage?: string;
  orders: OrderListPreview;
  /** The Orders filter that holds the full list. */
  statusFilter: OrderStatusFilter;
}

function getActionRoute(
  order: OrderSummary,
  statusFilter: OrderStatusFilter,
): 'Checkin' | 'Checkout' | 'OrderDetail' {
  if (statusFilter === 'unsettled') {
    return order.status !== 'draft' && order.amountDue > 0
      ? 'Checkout'
      : 'OrderDetail';
  }
  return order.status === 'out' ? 'Checkin' : 'OrderDetail';
}

function OrderSection({
  orders,
  statusFilter,
  ...sectionProps
}: OrderSectionProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TodaySection
      {...sectionProps}
      count={orders.count}
      onShowAll={() => navigation.showDrawerScreen('Orders', {statusFilter})}>
      {orders.data.map(order => (
        <TodayOrderRow
          key={order.id}
          order={order}
          hasCallButton={statusFilter === 'overdue'}
          onPress={() =>
            navigation.navigate(getActionRoute(order, statusFilter), {
              orderId: order.id,
            })
          }
        />
      ))}
    </TodaySection>
  );
}

interface TodayListsProps {
  today: Today;
  shortageSheets: ShortageSheets;
}

/** A tablet has one column for what goes out and one for what comes back. A phone lists problems first. */
export function TodayLists({
  today,
  shortageSheets,
}: TodayListsProps): ReactElement {
  const {isPhone} = useResponsive();
  const isAdmin = useIsAdmin();
  const locationId = useActiveLocation().id;
  const {businessDate, shortOrders} = today;

  const shortageSection = (
    <TodaySection
      title="Shortages"
      tone="error"
      count={shortOrders.count}
      onShowAll={shortageSheets.openList}>
      {shortOrders.data.map(order => (
        <ShortOrderRows
          key={order.id}
          order={order}
          onSelect={shortageSheets.openFixes}
        />
      ))}
    </TodaySection>
  );
  const overdueSection = (
    <OrderSection
      title="Overdue"
      tone="error"
      orders={today.overdue}
      statusFilter="overdue"
    />
  );
  const handoverSection = (
    <OrderSection
      title="Pickups"
      tone="accent"
      emptyMessage="No more pickups today."
      orders={today.pickups}
      statusFilter="upcoming"
    />
  );
  const returnSection = (
    <OrderSection
      title="Returns"
      tone="accent"
      emptyMessage="No more returns due today."
      orders={today.returns}
      statusFilter="out"
    />
  );
  const unsettledSection = (
    <OrderSection
      title="Money owed"
      tone="warning"
      orders={today.unsettled}
      statusFilter="unsettled"
    />
  );
  const chart = isAdmin && (
    <SalesTrendChart
      filter={{locationId, from: businessDate, to: businessDate}}
    />
  );

  if (isPhone) {
    return (
      <>
        {shortageSection}
        {overdueSection}
        {handoverSection}
        {returnSection}
        {unsettledSection}
        {chart}
      </>
    );
  }
  return (
    <>
      <Row align="flex-start">
        <Column flex={1}>
          {shortageSection}
          {handoverSection}
          {unsettledSection}
        </Column>
        <Column flex={1}>
          {overdueSection}
          {returnSection}
        </Column>
      </Row>
      {chart}
    </>
  );
}
