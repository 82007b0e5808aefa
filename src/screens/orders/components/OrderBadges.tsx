import type {OrderSummary} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {useBusiness} from '../../../hooks/sessionHooks';
import {useNow} from '../../../hooks/useNow';
import {listOrderBadges} from '../orderBadges';

/** The parent must be a wrapping row. */
export function OrderBadges({order}: {order: OrderSummary}): ReactElement[] {
  const {currency} = useBusiness();
  const now = useNow();
  return listOrderBadges(order, now, currency).map(badge => (
    <Badge key={badge.label} {...badge} />
  ));
}
