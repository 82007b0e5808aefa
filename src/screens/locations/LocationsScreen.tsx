import type {Location} from '@dueback/domain/api/locations';
import {foldText} from '@dueback/domain/text';
import {type ReactElement, useState} from 'react';

import {List} from '../../components/List';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SwipeableRow} from '../../components/SwipeableRow';
import {useListLocationsQuery} from '../../services/locationsApi';
import {LocationRow} from './LocationRow';
import {LocationSheet} from './LocationSheet';
import {useDeleteLocation} from './useDeleteLocation';

function isSearchMatch({name, address}: Location, search: string): boolean {
  return foldText(`${name} ${address ?? ''}`).includes(foldText(search.trim()));
}

export function LocationsScreen(): ReactElement {
  const query = useListLocationsQuery();
  const deletion = useDeleteLocation();
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<{location?: Location} | null>(null);
  const addButton = {label: 'Add location', onPress: () => setSheet({})};
  return (
    <Screen>
      <SearchField
        placeholder="Search locations"
        value={search}
        onChangeText={setSearch}
      />
      <List
        query={query}
        items={query.data?.filter(location => isSearchMatch(location, search))}
        getKey={location => location.id}
        addButton={addButton}
        emptyState={
          search
            ? {
                icon: 'search-outline',
                title: 'No matching locations',
                action: {
                  label: 'Clear search',
                  variant: 'tinted',
                  onPress: () => setSearch(''),
                },
              }
            : {
                icon: 'storefront-outline',
                title: 'No locations yet',
                message:
                  'Each location has its own stock, tax rate and card reader.',
                action: {...addButton, label: 'Add first location'},
              }
        }
        renderItem={location => (
          <SwipeableRow
            label={location.name}
            onEdit={() => setSheet({location})}
            onDelete={() => deletion.run(location)}>
            <LocationRow
              location={location}
              onPress={() => setSheet({location})}
            />
          </SwipeableRow>
        )}
      />
      {sheet && <LocationSheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
