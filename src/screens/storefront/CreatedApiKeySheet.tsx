import type {CreatedApiKey} from '@dueback/domain/api/apiKeys';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useConfirm} from '../../context/ConfirmContext';
import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';

interface CreatedApiKeySheetProps {
  apiKey: CreatedApiKey;
  onClose(): void;
}

function SelectableValue({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Card>
        <Text selectable isTabular>
          {value}
        </Text>
      </Card>
    </Column>
  );
}

export function CreatedApiKeySheet({
  apiKey,
  onClose,
}: CreatedApiKeySheetProps): ReactElement {
  const {apiUrl, sharing} = useDeviceServices();
  const confirm = useConfirm();
  const shareAction = useAsyncAction(() =>
    sharing.shareText(`Server address: ${apiUrl}\nAPI key: ${apiKey.key}`),
  );

  async function requestClose(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Have you saved the key?',
      message: 'It cannot be shown again.',
      confirmLabel: 'Yes, close',
      cancelLabel: 'Go back',
    });
    if (isConfirmed) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Your API key"
      subtitle={apiKey.name}
      onClose={requestClose}
      footer={
        <Row align="stretch">
          <Button
            label="Share"
            icon="share-outline"
            variant="outline"
            flex={1}
            onPress={shareAction.run}
          />
          <Button label="Done" flex={1} onPress={onClose} />
        </Row>
      }>
      <Notice
        tone="warning"
        message="This key is shown only once. Give it to your web developer and nobody else."
      />
      <SelectableValue label="API key" value={apiKey.key} />
      <SelectableValue label="Server address" value={apiUrl} />
    </Sheet>
  );
}
