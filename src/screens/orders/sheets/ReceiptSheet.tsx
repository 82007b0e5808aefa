import type {ReactElement} from 'react';

import {Sheet} from '../../../components/Sheet';
import {AgreementActions} from '../../agreement/components/AgreementActions';
import {ReceiptActions} from '../../receipt/components/ReceiptActions';
import type {OrderSheetProps} from './OrderSheetProps';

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
