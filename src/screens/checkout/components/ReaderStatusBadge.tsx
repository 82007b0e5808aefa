import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useActiveLocation} from '../../../hooks/sessionHooks';
import {useGetReaderStatusQuery} from '../../../services/readersApi';
import {getErrorMessage} from '../../../services/requestError';

const POLLING_OPTIONS = {pollingInterval: 10_000, skipPollingIfUnfocused: true};

export function ReaderStatusBadge(): ReactElement {
  const locationId = useActiveLocation().id;
  const {data: status, error} = useGetReaderStatusQuery(
    {locationId},
    POLLING_OPTIONS,
  );
  if (error || status?.isReady === false) {
    return (
      <Text variant="captionStrong" color="warning" align="center">
        {error ? getErrorMessage(error) : status?.message}
      </Text>
    );
  }
  return status ? (
    <Badge tone="success" icon="ellipse" label="Reader connected" />
  ) : (
    <Badge icon="ellipse" label="Checking the reader…" />
  );
}
