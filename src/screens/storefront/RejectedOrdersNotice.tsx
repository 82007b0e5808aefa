import {DAY_MS, MINUTE_MS} from '@dueback/domain/time/constants';
import {type ReactElement, useState} from 'react';

import {Notice} from '../../components/Notice';
import {useNow} from '../../hooks/useNow';
import {useListRejectedOnlineOrdersQuery} from '../../services/storefrontApi';
import {RejectedOrdersSheet} from './RejectedOrdersSheet';

/** A rejection that is resolved at the counter stays listed, so the notice has to expire. */
const MAX_REJECTION_AGE_MS = 3 * DAY_MS;

/** Warns that a customer paid for an order that the server refused. Requires an Admin. */
export function RejectedOrdersNotice(): ReactElement {
  const nowMs = useNow().getTime();
  const [isOpen, setIsOpen] = useState(false);
  const query = useListRejectedOnlineOrdersQuery(undefined, {
    pollingInterval: MINUTE_MS,
    skipPollingIfUnfocused: true,
  });
  const hasPaidRejection = query.data?.some(
    ({isPaid, rejectedAt}) =>
      isPaid && nowMs - Date.parse(rejectedAt) < MAX_REJECTION_AGE_MS,
  );
  return (
    <>
      {hasPaidRejection && (
        <Notice
          tone="error"
          message="A customer paid on your website, but the order could not be accepted."
          action={{label: 'See why', onPress: () => setIsOpen(true)}}
        />
      )}
      {isOpen && (
        <RejectedOrdersSheet query={query} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
