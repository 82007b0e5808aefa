import type {Item} from '@dueback/domain/api/catalogue';
import {foldText} from '@dueback/domain/text';
import {useMemo} from 'react';

import type {Catalogue} from '../../hooks/useCatalogue';

const PADDED_NUMBER_LENGTH = 10;

/** Pads numbers, so that "Boots 9" sorts before "Boots 10". */
function getSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, digits =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

/** Returns the items whose name or SKU contains every word of `search`, by category and then by name. */
export function useFilteredItems(
  {items, categories}: Catalogue,
  search: string,
  categoryId: string | null,
): Item[] | undefined {
  const searchIndex = useMemo(() => {
    const indexByCategory = new Map(
      categories.map(({id}, index) => [id, index]),
    );
    return items
      ?.map(item => ({
        item,
        text: foldText(`${item.name} ${item.sku}`),
        sortKey: getSortKey(item.name),
        categoryIndex:
          indexByCategory.get(item.categoryId) ?? categories.length,
      }))
      .sort(
        (left, right) =>
          left.categoryIndex - right.categoryIndex ||
          (left.sortKey < right.sortKey ? -1 : 1),
      );
  }, [items, categories]);

  return useMemo(() => {
    const words = foldText(search).split(/\s+/);
    return searchIndex
      ?.filter(
        ({item, text}) =>
          (categoryId === null || item.categoryId === categoryId) &&
          words.every(word => text.includes(word)),
      )
      .map(({item}) => item);
  }, [searchIndex, search, categoryId]);
}
