import {canVoidTender} from '@dueback/domain/orders/corrections';
import {describeTender} from '@dueback/domain/orders/labels';
import type {Tender} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';

import {IconAvatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {useConfirm} from '../../../context/ConfirmContext';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useVoidPaymentMutation} from '../../../services/paymentsApi';
import {getTenderPaymentId} from '../../checkout/paymentTenders';
import type {OrderSheetProps} from './OrderSheetProps';

export function VoidPaymentSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const confirm = useConfirm();
  const toast = useToast();
  const now = useNow();
  const {formatMoney, formatTime, timezone} = useFormatters();
  const [voidPayment] = useVoidPaymentMutation();
  const voidableTenders = order.tenders.filter(tender =>
    canVoidTender(order, tender, now, timezone),
  );

  const voidAction = useAsyncAction(async (tender: Tender) => {
    const amountText = formatMoney(tender.amount);
    const instruction =
      tender.processor === 'cash'
        ? `If you did take the cash, hand ${amountText} back.`
        : 'If the card was charged, void it on the card machine too.';
    const isConfirmed = await confirm({
      title: `Void this ${amountText} payment?`,
      message: `The amount becomes due again. ${instruction}`,
      confirmLabel: 'Void payment',
      isDestructive: true,
    });
    if (isConfirmed) {
      onSaved(
        await voidPayment({
          paymentId: getTenderPaymentId(order, tender),
        }).unwrap(),
      );
      toast.showSuccess('Payment voided');
    }
  });

  return (
    <Sheet
      title="Void a payment"
      subtitle="Choose the payment that was recorded by mistake."
      onClose={onClose}>
      {voidableTenders.map(tender => (
        <ListRow
          key={tender.id}
          title={describeTender(tender)}
          subtitle={formatTime(tender.createdAt)}
          leading={<IconAvatar icon={`${tender.method}-outline`} />}
          value={formatMoney(tender.amount)}
          hasChevron
          isDisabled={voidAction.isRunning}
          onPress={() => voidAction.run(tender)}
        />
      ))}
    </Sheet>
  );
}
