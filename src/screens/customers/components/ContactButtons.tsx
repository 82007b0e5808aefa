import type {CustomerContact} from '@dueback/domain/api/customers';
import type {ReactElement} from 'react';

import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import {useContactActions} from '../../../hooks/useContactActions';

export function ContactButtons({
  customer: {phone, email},
}: {
  customer: CustomerContact;
}): ReactElement | null {
  const {callPhone, composeEmail} = useContactActions();
  if (!phone && !email) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {phone !== null && (
        <Chip
          icon="call-outline"
          label={phone}
          onPress={() => callPhone(phone)}
        />
      )}
      {email !== null && (
        <Chip
          icon="mail-outline"
          label={email}
          onPress={() => composeEmail(email)}
        />
      )}
    </Row>
  );
}
