import type {ApiKey} from '@dueback/domain/api/apiKeys';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {SettingsRow} from '../../components/SettingsSection';
import {useConfirm} from '../../context/ConfirmContext';
import {useToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useRevokeApiKeyMutation} from '../../services/storefrontApi';

export function ApiKeyRow({apiKey}: {apiKey: ApiKey}): ReactElement {
  const confirm = useConfirm();
  const toast = useToast();
  const {formatDateTime} = useFormatters();
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const revocation = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Revoke ${apiKey.name}?`,
      message:
        'A website that uses this key can no longer send orders. This cannot be undone.',
      confirmLabel: 'Revoke key',
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeApiKey(apiKey.id).unwrap();
      toast.showSuccess('Key revoked');
    }
  });
  const usage = apiKey.lastUsedAt
    ? `Last used ${formatDateTime(apiKey.lastUsedAt)}`
    : 'Never used';
  return (
    <SettingsRow
      icon="key-outline"
      tone={apiKey.lastUsedAt ? 'success' : 'neutral'}
      title={apiKey.name}
      description={`Ends in ${apiKey.keySuffix} · ${usage}`}
      control={
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke ${apiKey.name}`}
          variant="dangerOutline"
          size="small"
          isLoading={revocation.isRunning}
          onPress={revocation.run}
        />
      }
    />
  );
}
