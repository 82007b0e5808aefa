import type {Item} from '@dueback/domain/api/catalogue';
import type {OrderSummary} from '@dueback/domain/api/orders';
import {useState} from 'react';

import {
  findItemBySku,
  parseReceiptBarcode,
} from '../../components/scanning/scannedCode';
import {useFindOrderByNumber} from '../../components/scanning/useFindOrderByNumber';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {OrderListFilter} from '../../services/ordersApi';

export interface OrderSearch {
  text: string;
  /** The item whose SKU was scanned. */
  item: Item | undefined;
  /** Undefined while nothing is searched for. */
  filter: Pick<OrderListFilter, 'search' | 'itemId'> | undefined;
  setText(text: string): void;
  clear(): void;
  /** Opens a receipt's order, filters by a SKU's item, or else searches for `code`. */
  submitCode(code: string): void;
}

export function useOrderSearch(
  onOpenOrder: (order: OrderSummary) => void,
): OrderSearch {
  const {items = []} = useCatalogue();
  const findOrder = useFindOrderByNumber();
  const [{text, item}, setCriteria] = useState<{text: string; item?: Item}>({
    text: '',
  });
  const search = useDebouncedValue(text.trim());
  const textFilter = text && search ? {search} : undefined;

  const submission = useAsyncAction(async (code: string) => {
    const scannedItem = findItemBySku(items, code);
    const orderNumber = parseReceiptBarcode(code);
    // The field is emptied, because a keyboard-style scanner would append its next code.
    setCriteria({
      text: scannedItem || orderNumber ? '' : code,
      item: scannedItem,
    });
    if (orderNumber && !scannedItem) {
      onOpenOrder(await findOrder(orderNumber));
    }
  });

  return {
    text,
    item,
    filter: item ? {itemId: item.id} : textFilter,
    setText: newText => setCriteria({text: newText}),
    clear: () => setCriteria({text: ''}),
    submitCode: submission.run,
  };
}
