import type {OrderContext} from './context';
import type {HistoryType, OrderRecord} from './types';

export function appendHistory(
  order: OrderRecord,
  entry: {type: HistoryType; amount?: number; detail?: string | null},
  context: OrderContext,
): OrderRecord {
  return {
    ...order,
    history: [
      ...order.history,
      {
        id: context.createId(),
        type: entry.type,
        amount: entry.amount ?? null,
        detail: entry.detail ?? null,
        userId: context.user?.id ?? null,
        userName: context.user?.displayName ?? null,
        createdAt: context.now.toISOString(),
      },
    ],
  };
}
