import {type ReactElement, useState} from 'react';

import {ChipRow} from '../../components/Chip';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Column, Row} from '../../components/Stack';
import {SwipeableRow} from '../../components/SwipeableRow';
import {useResponsive} from '../../hooks/useResponsive';
import {CatalogueActions} from './CatalogueActions';
import {CatalogueRow} from './CatalogueRow';
import {ItemSheet} from './itemForm/ItemSheet';
import {useDeleteItem} from './useDeleteItem';
import {useItemList} from './useItemList';
import {useItemSelection} from './useItemSelection';

export function CatalogueScreen(): ReactElement {
  const {isPhone} = useResponsive();
  const itemList = useItemList();
  const selection = useItemSelection();
  const deletion = useDeleteItem();
  const [isCreating, setIsCreating] = useState(false);
  const addButton = {label: 'Add item', onPress: () => setIsCreating(true)};
  return (
    <Screen>
      <Row gap="sm">
        <Column flex={1}>
          <SearchField {...itemList.searchProps} />
        </Column>
        <CatalogueActions />
      </Row>
      <ChipRow {...itemList.filterProps} />
      <PagedList
        query={itemList.query}
        columnCount={isPhone ? 1 : 2}
        addButton={addButton}
        emptyState={
          itemList.filteredEmptyState ?? {
            icon: 'cube-outline',
            title: 'No items yet – add your first rental item',
            action: {...addButton, label: 'Add first item'},
          }
        }
        renderItem={item => (
          <SwipeableRow
            label={item.name}
            onEdit={() => selection.selectItem(item.id)}
            onDelete={() => deletion.run(item)}>
            <CatalogueRow
              item={item}
              category={itemList.findCategory(item.categoryId)}
              isSelected={item.id === selection.loadingItemId}
              onPress={() => selection.selectItem(item.id)}
            />
          </SwipeableRow>
        )}
      />
      {isCreating && (
        <ItemSheet
          categoryId={itemList.selectedCategoryId}
          onClose={() => setIsCreating(false)}
        />
      )}
      {selection.item && (
        <ItemSheet item={selection.item} onClose={selection.clearItem} />
      )}
    </Screen>
  );
}
