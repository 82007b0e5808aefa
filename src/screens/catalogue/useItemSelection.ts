import type {Item} from '@dueback/domain/api/catalogue';
import {useState} from 'react';

import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useLazyGetAdminItemQuery} from '../../services/catalogueAdminApi';

export interface ItemSelection {
  item: Item | null;
  loadingItemId: string | undefined;
  selectItem(itemId: string): Promise<void>;
  clearItem(): void;
}

/** Loads an item when it is selected, so that a form starts from stored values and not from a stale list. */
export function useItemSelection(): ItemSelection {
  const [getItem, {originalArgs: requestedItemId}] = useLazyGetAdminItemQuery();
  const [item, setItem] = useState<Item | null>(null);
  const selection = useAsyncAction(async (itemId: string) =>
    setItem(await getItem(itemId).unwrap()),
  );
  return {
    item,
    loadingItemId: selection.isRunning ? requestedItemId : undefined,
    selectItem: selection.run,
    clearItem: () => setItem(null),
  };
}
