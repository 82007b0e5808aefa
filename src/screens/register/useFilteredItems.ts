import type {Item} from '@dueback/domain/api/catalogue';
import {foldText} from '@dueback/domain/text';
import {useMemo} from 'react';

import type {Catalogue} from '../../hooks/useCatalogue';

/** Returns the items whose name or SKU contains every word of `search`, in the order of their categories. */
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
        categoryIndex:
          indexByCategory.get(item.categoryId) ?? categories.length,
      }))
      .sort((left, right) => left.categoryIndex - right.categoryIndex);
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
