import type {ReactElement} from 'react';

import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useActiveLocation, useIsAdmin} from '../../hooks/sessionHooks';
import {useFormatters} from '../../hooks/useFormatters';
import {useResponsive} from '../../hooks/useResponsive';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGetTodayQuery} from '../../services/planningApi';
import {getErrorMessage, isConnectionError} from '../../services/requestError';
import {OVERDUE_POLLING_OPTIONS} from '../orders/useOrderList';
import {useShortageSheets} from '../shortages/useShortageSheets';
import {RejectedOrdersNotice} from '../storefront/RejectedOrdersNotice';
import {AlertStrip} from './AlertStrip';
import {TodayLists} from './TodayLists';
import {TodayStatistics} from './TodayStatistics';

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const {isPhone} = useResponsive();
  const {formatBusinessDate} = useFormatters();
  const locationId = useActiveLocation().id;
  const query = useGetTodayQuery({locationId}, OVERDUE_POLLING_OPTIONS);
  const shortageSheets = useShortageSheets();
  // The offline banner already explains a connection error.
  const hasRefreshFailed = query.isError && !isConnectionError(query.error);
  return (
    <Screen isScrollable onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={
          <SkeletonList
            rowCount={4}
            rowHeight={150}
            columnCount={isPhone ? 1 : 2}
          />
        }>
        {today => (
          <>
            <Row justify="space-between" isWrapping>
              <Text role="heading" variant="title">
                {formatBusinessDate(today.businessDate, 'EEEE d MMMM')}
              </Text>
              <Row gap="sm">
                <Chip
                  icon="build-outline"
                  label="Out of service"
                  onPress={() => navigation.navigate('Downtime')}
                />
                {isAdmin && (
                  <Chip
                    icon="swap-horizontal-outline"
                    label="Transfers"
                    onPress={() => navigation.navigate('Transfers')}
                  />
                )}
              </Row>
            </Row>
            {hasRefreshFailed && (
              <Notice
                tone="error"
                message={getErrorMessage(query.error)}
                action={{label: 'Try again', onPress: query.refetch}}
              />
            )}
            {isAdmin && <RejectedOrdersNotice />}
            <AlertStrip
              today={today}
              onShowShortages={shortageSheets.openList}
            />
            <TodayStatistics today={today} />
            <TodayLists today={today} shortageSheets={shortageSheets} />
          </>
        )}
      </QueryState>
      {shortageSheets.element}
    </Screen>
  );
}
