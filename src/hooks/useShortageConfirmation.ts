import type {ShortageConfirmation} from '@dueback/domain/api/stockChanges';

import {useConfirm} from '../context/ConfirmContext';
import {getErrorMessage, hasErrorCode} from '../services/requestError';

type StockChangeSender = (
  confirmLabel: string,
  sendChange: (confirmation: ShortageConfirmation) => {
    unwrap(): Promise<unknown>;
  },
) => Promise<boolean>;

/** Returns a function that sends a stock change, asking first if it leaves orders short. It resolves to false when declined. */
export function useShortageConfirmation(): StockChangeSender {
  const confirm = useConfirm();
  return async function sendStockChange(confirmLabel, sendChange) {
    try {
      await sendChange({}).unwrap();
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'shortage_unconfirmed')) {
        throw error;
      }
      const isConfirmed = await confirm({
        title: 'Leave orders short?',
        message: getErrorMessage(error),
        confirmLabel,
        cancelLabel: 'Go back',
        isDestructive: true,
      });
      if (isConfirmed) {
        await sendChange({confirmShortage: true}).unwrap();
      }
      return isConfirmed;
    }
  };
}
