import {AgreementActions} from '../../agreement/components/AgreementActions';
import type {OrderSheetProps} from './OrderSheetProps';
import type {ReactElement} from 'react';
import {ReceiptActions} from '../../receipt/components/ReceiptActions';
import {Sheet} from '../../../components/Sheet';

export function ReceiptSheet({order, onClose}: OrderSheetProps): ReactElement {
  return (
    <Sheet
      title="Receipt"
      subtitle={`Order #${order.number}`}
      onClose={onClose}>
      <ReceiptActions order={order} />
      <AgreementActions order={order} />
    </Sheet>
  );
}
