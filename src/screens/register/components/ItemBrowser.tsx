import type {Item} from '@dueback/domain/api/catalogue';
import {
  calculateUnitPrice,
  hasPrice,
  resolvePriceTiers,
} from '@dueback/domain/pricing/unitPrice';
import {type ReactElement, useDeferredValue, useState} from 'react';

import {ChipRow} from '../../../components/Chip';
import {combineQueryStatuses} from '../../../components/combineQueryStatuses';
import type {EmptyStateProps} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {useIsAdmin} from '../../../hooks/sessionHooks';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useAddToCart} from '../useAddToCart';
import {getAvailableUnits} from '../useAvailableUnits';
import {useFilteredItems} from '../useFilteredItems';
import type {RegisterData} from '../useRegisterData';
import {useSoldOutAlternatives} from '../useSoldOutAlternatives';
import {ItemTile, TILE_HEIGHT} from './ItemTile';
import {RegisterSearch} from './RegisterSearch';

interface ItemBrowserProps {
  data: RegisterData;
  columnCount: number;
  bottomPadding?: number;
}

/** Search, category chips and the grid of tiles. */
export function ItemBrowser({
  data,
  columnCount,
  bottomPadding,
}: ItemBrowserProps): ReactElement {
  const {catalogue, availability, location, duration} = data;
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const addToCart = useAddToCart(data);
  const [search, setSearch] = useState('');
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(
    null,
  );
  // A search covers every category.
  const categoryId = search.trim() ? null : selectedCategoryId;
  const items = useFilteredItems(catalogue, search, categoryId);
  // Deferred, so that rendering the grid never delays a scanner's keystrokes.
  const gridItems = useDeferredValue(items);
  // A new list starts at the top: one for each category, and one for a search.
  const gridKey = useDeferredValue(search.trim() ? 'search' : categoryId);
  const hasPhotos = catalogue.items?.some(item => item.photoUrl !== null);
  const {getAlternatives, onViewableItemsChanged} = useSoldOutAlternatives(
    data,
    gridItems,
  );

  function selectCategory(id: string | null): void {
    setSearch('');
    setSelectedCategoryId(id);
  }

  function getEmptyState(): EmptyStateProps {
    if (catalogue.items?.length) {
      return {
        icon: 'search-outline',
        title: 'No matching items',
        action: {
          label: 'Show all items',
          variant: 'tinted',
          onPress: () => selectCategory(null),
        },
      };
    }
    if (!isAdmin) {
      return {
        icon: 'cube-outline',
        title: 'No items yet',
        message: 'Ask an Admin to add the rental items.',
      };
    }
    return {
      icon: 'cube-outline',
      title: 'No items yet – add your first rental item',
      action: {
        label: 'Open the catalogue',
        onPress: () =>
          navigation.showDrawerScreen('Manage', {screen: 'Catalogue'}),
      },
    };
  }

  function renderTile(item: Item): ReactElement {
    const priceTiers = resolvePriceTiers(item.priceTiers, location.id);
    return (
      <ItemTile
        item={item}
        icon={catalogue.categories.find(({id}) => id === item.categoryId)?.icon}
        unitPrice={
          hasPrice(priceTiers) ? calculateUnitPrice(priceTiers, duration) : null
        }
        availableUnits={getAvailableUnits(availability.unitsByItem, item.id)}
        alternatives={getAlternatives(item.id)}
        hasTallImage={hasPhotos}
        isCountLoading={availability.isLoading}
        onAdd={addToCart}
      />
    );
  }

  return (
    <>
      <RegisterSearch
        items={catalogue.items}
        search={search}
        hasMatches={items?.length !== 0}
        onChangeSearch={setSearch}
        onAdd={addToCart}
      />
      {catalogue.categories.length > 1 && (
        <ChipRow
          options={[
            {value: null, label: 'All'},
            ...catalogue.categories.map(({id, name}) => ({
              value: id,
              label: name,
            })),
          ]}
          value={categoryId}
          onChange={selectCategory}
        />
      )}
      <List
        key={gridKey}
        items={gridItems}
        query={combineQueryStatuses([catalogue.query, availability.query])}
        renderItem={renderTile}
        getKey={item => item.id}
        emptyState={getEmptyState()}
        columnCount={columnCount}
        skeletonRowHeight={TILE_HEIGHT}
        bottomPadding={bottomPadding}
        onViewableItemsChanged={onViewableItemsChanged}
      />
    </>
  );
}
