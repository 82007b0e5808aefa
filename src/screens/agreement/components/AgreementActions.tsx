import type {Order} from '@dueback/domain/api/orders';
import {findLatestSigning} from '@dueback/domain/documents/agreement';
import type {ReactElement} from 'react';

import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {DocumentButtons} from '../../receipt/components/DocumentButtons';

/** Renders nothing for an order that was never signed. */
export function AgreementActions({order}: {order: Order}): ReactElement | null {
  const {formatDateTime} = useFormatters();
  const signingEntry = findLatestSigning(order);
  if (!signingEntry) {
    return null;
  }
  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" isWrapping>
        <Text role="heading" variant="label">
          Rental agreement
        </Text>
        <Text variant="caption">
          Signed {formatDateTime(signingEntry.createdAt)}
        </Text>
      </Row>
      <Row gap="sm" align="stretch" isWrapping>
        <DocumentButtons order={order} kind="agreement" />
      </Row>
    </Column>
  );
}
