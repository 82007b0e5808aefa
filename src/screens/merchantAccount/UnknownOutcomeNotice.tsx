import type {Order} from '@dueback/domain/api/orders';
import {requiresManualSettlement} from '@dueback/domain/orders/readerOutcome';
import type {Tender} from '@dueback/domain/orders/types';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useIsAdmin} from '../../hooks/sessionHooks';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {SettleOutcomeSheet} from './SettleOutcomeSheet';

function describeNextStep(tender: Tender, now: Date): string {
  if (requiresManualSettlement(tender, now)) {
    return 'An Admin needs to check it with your payment provider.';
  }
  return tender.type === 'refund'
    ? 'Dueback keeps checking. Do not repay it another way.'
    : 'If the card was charged, it is refunded automatically.';
}

function TenderNotice({
  order,
  tender,
}: {
  order: Order;
  tender: Tender;
}): ReactElement {
  const {formatMoney} = useFormatters();
  const now = useNow();
  const canSettle = useIsAdmin() && requiresManualSettlement(tender, now);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const noun = tender.type === 'refund' ? 'refund' : 'payment';
  return (
    <>
      <Notice
        tone="warning"
        message={`The card reader has not confirmed a ${formatMoney(tender.amount)} ${noun}. ${describeNextStep(tender, now)}`}
      />
      {canSettle && (
        <Button
          label="Record result"
          variant="tinted"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SettleOutcomeSheet
          order={order}
          tender={tender}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** One notice for each tender of `order` whose outcome is unknown. */
export function UnknownOutcomeNotice({order}: {order: Order}): ReactElement {
  return (
    <>
      {order.tenders
        .filter(tender => tender.isOutcomeUnknown)
        .map(tender => (
          <TenderNotice key={tender.id} order={order} tender={tender} />
        ))}
    </>
  );
}
