import type {Category, Item} from '@dueback/domain/api/catalogue';
import {useState} from 'react';

import type {EmptyStateProps} from '../../components/EmptyState';
import type {Option} from '../../components/options';
import type {PagedQueryResult} from '../../components/PagedList';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useListAdminItemsInfiniteQuery} from '../../services/catalogueAdminApi';
import {useListCategoriesQuery} from '../../services/categoriesApi';

const ALL_FILTER = 'all';
const INACTIVE_FILTER = 'inactive';

interface ItemList {
  query: PagedQueryResult<Item>;
  searchProps: {
    placeholder: string;
    value: string;
    onChangeText(search: string): void;
  };
  filterProps: {
    options: Option[];
    value: string;
    onChange(filter: string): void;
  };
  selectedCategoryId: string | undefined;
  /** Defined while a search or a filter narrows the list. */
  filteredEmptyState: EmptyStateProps | undefined;
  findCategory(categoryId: string): Category | undefined;
}

/** The paged, searchable list of items that the Catalogue and Pricing screens share. */
export function useItemList(): ItemList {
  const {data: categories = []} = useListCategoriesQuery();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(ALL_FILTER);
  const debouncedSearch = useDebouncedValue(search.trim());

  const findCategory = (categoryId: string): Category | undefined =>
    categories.find(category => category.id === categoryId);
  const isInactiveFilter = filter === INACTIVE_FILTER;
  // The filter of a deleted category falls back to all items.
  const selectedCategoryId = findCategory(filter)?.id;
  const hasFilter = isInactiveFilter || selectedCategoryId !== undefined;
  const query = useListAdminItemsInfiniteQuery({
    search: debouncedSearch,
    categoryId: selectedCategoryId,
    active: isInactiveFilter ? false : undefined,
  });

  function clearFilters(): void {
    setSearch('');
    setFilter(ALL_FILTER);
  }

  return {
    query,
    searchProps: {
      placeholder: 'Search name or SKU',
      value: search,
      onChangeText: setSearch,
    },
    filterProps: {
      options: [
        {value: ALL_FILTER, label: 'All'},
        ...categories.map(({id, name}) => ({value: id, label: name})),
        {value: INACTIVE_FILTER, label: 'Inactive', icon: 'archive-outline'},
      ],
      value: hasFilter ? filter : ALL_FILTER,
      onChange: setFilter,
    },
    selectedCategoryId,
    filteredEmptyState:
      hasFilter || debouncedSearch
        ? {
            icon: 'search-outline',
            title: 'No matching items',
            action: {
              label: 'Show all items',
              variant: 'tinted',
              onPress: clearFilters,
            },
          }
        : undefined,
    findCategory,
  };
}
