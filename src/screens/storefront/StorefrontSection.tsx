import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {Skeleton} from '../../components/Skeleton';
import {useIsAdmin} from '../../hooks/sessionHooks';
import {getErrorMessage} from '../../services/requestError';
import {
  useListApiKeysQuery,
  useListRejectedOnlineOrdersQuery,
} from '../../services/storefrontApi';
import {sizes} from '../../theme/theme';
import {ApiKeyRow} from './ApiKeyRow';
import {CreateApiKeySheet} from './CreateApiKeySheet';
import {RejectedOrdersRow} from './RejectedOrdersRow';

const POLLING_OPTIONS = {pollingInterval: 15_000, skipPollingIfUnfocused: true};

export function StorefrontSection(): ReactElement | null {
  const isAdmin = useIsAdmin();
  // Settings stays mounted while hidden.
  const isFocused = useIsFocused();
  const options = {...POLLING_OPTIONS, skip: !isAdmin || !isFocused};
  const keysQuery = useListApiKeysQuery(undefined, options);
  const rejectionsQuery = useListRejectedOnlineOrdersQuery(undefined, options);
  const [isCreating, setIsCreating] = useState(false);
  if (!isAdmin) {
    return null;
  }
  return (
    <>
      <SettingsSection title="Online storefront">
        <SettingsRow
          icon="globe-outline"
          title="API keys"
          description="A key lets your website read prices and stock, and send orders."
          control={
            <Button
              label="New key"
              variant="tinted"
              size="small"
              onPress={() => setIsCreating(true)}
            />
          }
        />
        {keysQuery.data?.map(apiKey => (
          <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
        ))}
        {keysQuery.isLoading && <Skeleton height={sizes.touchTarget} />}
        {keysQuery.isError && !keysQuery.data && (
          <Notice
            tone="warning"
            message={getErrorMessage(keysQuery.error)}
            action={{label: 'Try again', onPress: keysQuery.refetch}}
          />
        )}
        <RejectedOrdersRow query={rejectionsQuery} />
      </SettingsSection>
      {isCreating && <CreateApiKeySheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
