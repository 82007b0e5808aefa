import type {CashCount} from '@dueback/domain/api/cashDrawer';
import {calculateRemovedCash} from '@dueback/domain/cashDrawer/reconciliation';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Divider} from '../../../components/Divider';
import {Notice} from '../../../components/Notice';
import {QueryState} from '../../../components/QueryState';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetCashCountQuery} from '../../../services/cashDrawerApi';
import {CashFlowRows} from './CashFlowRows';
import {CashMovementRows} from './CashMovementRows';
import {DifferenceNotice} from './DifferenceNotice';

interface CashCountSheetProps {
  count: CashCount;
  onClose(): void;
}

export function CashCountSheet({
  count,
  onClose,
}: CashCountSheetProps): ReactElement {
  const {formatDate, formatTime} = useFormatters();
  const detailQuery = useGetCashCountQuery(count.id);
  return (
    <Sheet
      title={formatDate(count.createdAt)}
      subtitle={`Counted by ${count.userName} at ${formatTime(count.createdAt)}`}
      onClose={onClose}>
      <DifferenceNotice difference={count.difference} />
      <CashFlowRows flow={count} />
      <Divider />
      <Column gap="sm">
        <AmountRow label="Expected" amount={count.expectedAmount} />
        <AmountRow label="Counted" amount={count.countedAmount} />
        <AmountRow
          label="Taken out for the bank"
          amount={calculateRemovedCash(count)}
        />
        <AmountRow label="Float left in drawer" amount={count.floatAmount} />
      </Column>
      <Notice icon="document-text-outline" message={count.notes} />
      <QueryState query={detailQuery} skeleton={null}>
        {({movements}) => <CashMovementRows movements={movements} />}
      </QueryState>
    </Sheet>
  );
}
