import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import {QueryState} from '../../../components/QueryState';
import {Skeleton} from '../../../components/Skeleton';
import {Row} from '../../../components/Stack';
import {StatisticCard} from '../../../components/StatisticCard';
import {useFormatters} from '../../../hooks/useFormatters';
import {useResponsive} from '../../../hooks/useResponsive';
import {useGetCustomerSummaryQuery} from '../../../services/customersApi';

const CARD_MIN_WIDTH = 170;

export function CustomerStatistics({
  customerId,
}: {
  customerId: string;
}): ReactElement {
  const {formatMoney} = useFormatters();
  const {isPhone} = useResponsive();
  const query = useGetCustomerSummaryQuery(customerId);
  return (
    <QueryState query={query} skeleton={<Skeleton height={78} />}>
      {({rentalCount, lateReturnCount, balanceDue, refundDue}) => (
        <>
          <Row isWrapping align="stretch">
            <StatisticCard
              icon="receipt-outline"
              label="Rentals"
              value={String(rentalCount)}
              minWidth={CARD_MIN_WIDTH}
            />
            <StatisticCard
              icon="time-outline"
              tone={lateReturnCount > 0 ? 'warning' : 'success'}
              label={isPhone ? 'Late' : 'Late returns'}
              value={String(lateReturnCount)}
              minWidth={CARD_MIN_WIDTH}
            />
            <StatisticCard
              icon="wallet-outline"
              tone={balanceDue > 0 ? 'error' : 'success'}
              label="Balance due"
              value={formatMoney(balanceDue)}
              minWidth={CARD_MIN_WIDTH}
            />
          </Row>
          {refundDue > 0 && (
            <Notice
              tone="warning"
              message={`You owe this customer ${formatMoney(refundDue)}.`}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
