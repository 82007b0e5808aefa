import type {
  RejectedOnlineOrder,
  StorefrontRequestType,
} from '@dueback/domain/api/storefront';
import {type ReactElement, useState} from 'react';

import {Badge, CountBadge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryState, type QueryStatus} from '../../components/QueryState';
import {SettingsRow} from '../../components/SettingsSection';
import {Sheet} from '../../components/Sheet';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';

const LABEL_BY_REQUEST_TYPE: Record<StorefrontRequestType, string> = {
  order: 'Order',
  payment: 'Payment for order',
  cancellation: 'Cancellation of order',
};

interface RejectedOrdersRowProps {
  query: QueryStatus & {currentData?: RejectedOnlineOrder[]};
}

function RejectionCard({
  rejection,
}: {
  rejection: RejectedOnlineOrder;
}): ReactElement {
  const {formatDateTime} = useFormatters();
  const {requestType, externalRef, rejectedAt, isPaid, reason} = rejection;
  return (
    <Card>
      <Text
        variant="strong"
        selectable>{`${LABEL_BY_REQUEST_TYPE[requestType]} ${externalRef || 'without a reference'}`}</Text>
      <Text selectable>{reason}</Text>
      <Row justify="space-between">
        <Text variant="caption">{formatDateTime(rejectedAt)}</Text>
        {isPaid && <Badge label="Customer paid" tone="error" />}
      </Row>
    </Card>
  );
}

function renderRejections(
  rejections: RejectedOnlineOrder[],
): ReactElement | ReactElement[] {
  if (rejections.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title="No rejected orders"
      />
    );
  }
  return rejections.map(rejection => (
    <RejectionCard
      key={`${rejection.requestType}:${rejection.externalRef}`}
      rejection={rejection}
    />
  ));
}

export function RejectedOrdersRow({
  query,
}: RejectedOrdersRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const rejectionCount = query.currentData?.length ?? 0;
  return (
    <>
      <SettingsRow
        icon="alert-circle-outline"
        tone={rejectionCount > 0 ? 'error' : 'neutral'}
        title="Rejected orders"
        description="What your website sent that could not be accepted"
        control={<CountBadge count={rejectionCount} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Rejected orders"
          subtitle="Each leaves this list once your website resends it and it is accepted."
          onClose={() => setIsOpen(false)}>
          <QueryState query={query}>{renderRejections}</QueryState>
        </Sheet>
      )}
    </>
  );
}
