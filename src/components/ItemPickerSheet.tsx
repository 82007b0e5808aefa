import type {Item} from '@dueback/domain/api/catalogue';
import {hasPrice, resolvePriceTiers} from '@dueback/domain/pricing/unitPrice';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';
import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, useState} from 'react';

import {useActiveLocation} from '../hooks/sessionHooks';
import {useCatalogue} from '../hooks/useCatalogue';
import {getAvailableUnits} from '../screens/register/useAvailableUnits';
import {useGetAvailabilityQuery} from '../services/availabilityApi';
import {Badge} from './Badge';
import {CatalogueItemImage} from './CatalogueItemImage';
import {List} from './List';
import {ListRow} from './ListRow';
import {filterOptions} from './options';
import {ScanButton} from './scanning/ScanButton';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';

interface ItemPickerSheetProps {
  title: string;
  /** Shows availability, and disables the items that cannot be rented for this period. */
  rentalPeriod?: RentalPeriod;
  /** Called after `onClose`. */
  onSelect(item: Item): void;
  onClose(): void;
}

function searchItems(items: readonly Item[], search: string): Item[] {
  const options = items.map(item => ({
    value: item,
    label: item.name,
    description: item.sku,
  }));
  return filterOptions(options, search).map(option => option.value);
}

export function ItemPickerSheet({
  title,
  rentalPeriod,
  onSelect,
  onClose,
}: ItemPickerSheetProps): ReactElement {
  const locationId = useActiveLocation().id;
  const {items, query} = useCatalogue();
  const [search, setSearch] = useState('');
  const {data: availableUnitsByItem} = useGetAvailabilityQuery(
    rentalPeriod
      ? {locationId, from: rentalPeriod.startAt, to: rentalPeriod.endAt}
      : skipToken,
  );

  function renderItem(item: Item): ReactElement {
    const availableUnits = getAvailableUnits(availableUnitsByItem, item.id);
    const isUnpriced =
      rentalPeriod !== undefined &&
      !hasPrice(resolvePriceTiers(item.priceTiers, locationId));
    return (
      <ListRow
        title={item.name}
        subtitle={isUnpriced ? 'No price set' : item.sku}
        leading={<CatalogueItemImage itemId={item.id} />}
        trailing={
          availableUnits !== undefined && (
            <Badge
              label={`${availableUnits} available`}
              tone={availableUnits > 0 ? 'success' : 'error'}
            />
          )
        }
        isDisabled={isUnpriced || availableUnits === 0}
        onPress={() => {
          onClose();
          onSelect(item);
        }}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} hasFixedHeight>
      <SearchField
        placeholder="Item name or SKU"
        value={search}
        onChangeText={setSearch}
        trailing={<ScanButton onScan={setSearch} />}
      />
      <List
        items={items && searchItems(items, search)}
        query={query}
        getKey={item => item.id}
        renderItem={renderItem}
        emptyState={{
          icon: 'search',
          title: 'No items found',
          message: 'Check the spelling, or try fewer letters.',
        }}
      />
    </Sheet>
  );
}
