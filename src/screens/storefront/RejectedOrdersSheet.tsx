import type {
  RejectedOnlineOrder,
  StorefrontRequestType,
} from '@dueback/domain/api/storefront';
import type {ReactElement} from 'react';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryState, type QueryStatus} from '../../components/QueryState';
import {Sheet} from '../../components/Sheet';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';

const LABEL_BY_REQUEST_TYPE: Record<StorefrontRequestType, string> = {
  order: 'Order',
  payment: 'Payment for order',
  cancellation: 'Cancellation of order',
};

export interface RejectedOrdersSheetProps {
  query: QueryStatus & {currentData?: RejectedOnlineOrder[]};
  onClose(): void;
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

export function RejectedOrdersSheet({
  query,
  onClose,
}: RejectedOrdersSheetProps): ReactElement {
  return (
    <Sheet
      title="Rejected orders"
      subtitle="Each leaves this list once your website resends it and it is accepted."
      onClose={onClose}>
      <QueryState query={query}>{renderRejections}</QueryState>
    </Sheet>
  );
}
