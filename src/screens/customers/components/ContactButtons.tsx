import type {CustomerContact} from '@dueback/domain/api/customers';
import {buildPhoneUrl} from '@dueback/domain/customers/phoneNumbers';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';

import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import {useToast} from '../../../context/ToastContext';

export function ContactButtons({
  customer: {phone, email},
}: {
  customer: CustomerContact;
}): ReactElement | null {
  const toast = useToast();

  function openUrl(url: string, failureMessage: string): void {
    Linking.openURL(url).catch(() => toast.showInfo(failureMessage));
  }

  if (!phone && !email) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {phone !== null && (
        <Chip
          icon="call-outline"
          label={phone}
          onPress={() =>
            openUrl(buildPhoneUrl(phone), 'This device cannot make calls.')
          }
        />
      )}
      {email !== null && (
        <Chip
          icon="mail-outline"
          label={email}
          onPress={() =>
            openUrl(`mailto:${email}`, 'This device has no mail app.')
          }
        />
      )}
    </Row>
  );
}
