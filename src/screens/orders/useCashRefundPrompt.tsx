import type {Order} from '@dueback/domain/api/orders';
import {type ReactNode, useState} from 'react';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useCurrentUser} from '../../hooks/sessionHooks';
import {calculateCashRefund} from './addedRefunds';
import {CashRefundCard} from './components/CashRefundCard';

interface CashRefundPrompt {
  /** Opens the sheet if the change from `previous` to `current` refunded cash. */
  show(previous: Order, current: Order): void;
  /** The caller must render it. */
  sheet: ReactNode;
}

export function useCashRefundPrompt(): CashRefundPrompt {
  const user = useCurrentUser();
  const [amount, setAmount] = useState(0);
  const closeSheet = (): void => setAmount(0);
  return {
    show: (previous, current) =>
      setAmount(calculateCashRefund(previous, current, user.id)),
    sheet: amount > 0 && (
      <Sheet
        title="Cash goes back"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}>
        <CashRefundCard amount={amount} />
      </Sheet>
    ),
  };
}
