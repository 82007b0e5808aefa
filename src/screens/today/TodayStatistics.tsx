import type {Today} from '@dueback/domain/api/planning';
import {formatCount} from '@dueback/domain/text';
import type {ReactElement} from 'react';

import {Row} from '../../components/Stack';
import {StatisticCard} from '../../components/StatisticCard';
import {useFormatters} from '../../hooks/useFormatters';
import {useResponsive} from '../../hooks/useResponsive';

export function TodayStatistics({
  today: {sales, pickups, returns, unsettled},
}: {
  today: Today;
}): ReactElement {
  const {formatMoney} = useFormatters();
  const {isPhone} = useResponsive();
  return (
    <Row align="stretch" isWrapping>
      <StatisticCard
        icon="trending-up"
        tone="success"
        label="Sales today"
        value={formatMoney(sales.netSales)}
        footer={[
          {label: 'Orders', value: String(sales.orderCount)},
          {label: 'Plus tax', value: formatMoney(sales.tax)},
        ]}
      />
      {/* On a phone these would push the lists that they summarize off the screen. */}
      {!isPhone && (
        <>
          <StatisticCard
            icon="swap-vertical"
            label="Still due today"
            value={formatCount(pickups.count + returns.count, 'order')}
            footer={[
              {label: 'Pickups', value: String(pickups.count)},
              {label: 'Returns', value: String(returns.count)},
            ]}
          />
          <StatisticCard
            icon="wallet-outline"
            tone="warning"
            label="Open balances"
            value={formatCount(unsettled.count, 'order')}
            footer={[
              {
                label: 'To collect',
                value: formatMoney(unsettled.amountToCollect),
              },
              {
                label: 'To refund',
                value: formatMoney(unsettled.amountToRefund),
              },
            ]}
          />
        </>
      )}
    </Row>
  );
}
