import {type ReactElement, useEffect, useEffectEvent} from 'react';

import {ChipRow} from '../../components/Chip';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import type {ManageTabProps} from '../../navigation/routes';
import {useItemList} from '../catalogue/useItemList';
import {useItemSelection} from '../catalogue/useItemSelection';
import {PricingRow} from './PricingRow';
import {PricingSheet} from './PricingSheet';

export function PricingScreen({
  route,
  navigation,
}: ManageTabProps<'Pricing'>): ReactElement {
  const itemList = useItemList();
  const selection = useItemSelection();
  const linkedItemId = route.params?.itemId;

  // The parameter is cleared so that a second link to the same item opens it again.
  const openLinkedItem = useEffectEvent((itemId: string) => {
    navigation.setParams({itemId: undefined});
    selection.selectItem(itemId);
  });
  useEffect(() => {
    if (linkedItemId) {
      openLinkedItem(linkedItemId);
    }
  }, [linkedItemId]);

  return (
    <Screen>
      <SearchField {...itemList.searchProps} />
      <ChipRow {...itemList.filterProps} />
      <PagedList
        query={itemList.query}
        emptyState={
          itemList.filteredEmptyState ?? {
            icon: 'pricetags-outline',
            title: 'No items to price yet',
            action: {
              label: 'Open Catalogue',
              onPress: () => navigation.navigate('Catalogue'),
            },
          }
        }
        renderItem={item => (
          <PricingRow
            item={item}
            category={itemList.findCategory(item.categoryId)}
            isSelected={item.id === selection.loadingItemId}
            onPress={() => selection.selectItem(item.id)}
          />
        )}
      />
      {selection.item && (
        <PricingSheet item={selection.item} onClose={selection.clearItem} />
      )}
    </Screen>
  );
}
