import type {CashFlow} from '@dueback/domain/api/cashDrawer';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Column} from '../../../components/Stack';

export function CashFlowRows({flow}: {flow: CashFlow}): ReactElement {
  return (
    <Column gap="sm">
      <AmountRow label="Opening float" amount={flow.openingFloat} />
      <AmountRow label="Payments and deposits" amount={flow.receivedAmount} />
      <AmountRow
        label="Refunds and returned deposits"
        amount={-flow.refundedAmount}
      />
      <AmountRow label="Paid in" amount={flow.paidInAmount} />
      <AmountRow label="Paid out" amount={-flow.paidOutAmount} />
    </Column>
  );
}
