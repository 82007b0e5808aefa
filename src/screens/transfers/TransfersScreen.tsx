import {type ReactElement, useState} from 'react';

import {CatalogueItemImage} from '../../components/CatalogueItemImage';
import type {EmptyStateProps} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useSelectableLocations} from '../../hooks/sessionHooks';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useListTransfersInfiniteQuery} from '../../services/stockChangesApi';
import {TransferSheet} from './TransferSheet';

export function TransfersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {formatDateTime} = useFormatters();
  const hasSeveralLocations = useSelectableLocations().length > 1;
  const query = useListTransfersInfiniteQuery();
  const [isFormOpen, setIsFormOpen] = useState(false);

  const emptyState: EmptyStateProps = hasSeveralLocations
    ? {
        icon: 'swap-horizontal-outline',
        title: 'No transfers yet',
        message: 'Move units to the location that needs them.',
      }
    : {
        icon: 'location-outline',
        title: 'Transfers need a second location',
        action: {
          label: 'Open locations',
          onPress: () =>
            navigation.showDrawerScreen('Manage', {screen: 'Locations'}),
        },
      };

  return (
    <Screen maxWidth={860}>
      <PagedList
        query={query}
        emptyState={emptyState}
        addButton={
          hasSeveralLocations
            ? {label: 'New transfer', onPress: () => setIsFormOpen(true)}
            : undefined
        }
        renderItem={transfer => (
          <ListRow
            title={`${transfer.qty} × ${transfer.itemName}`}
            subtitle={`${formatDateTime(transfer.createdAt)} · ${transfer.createdByName}`}
            leading={<CatalogueItemImage itemId={transfer.itemId} />}>
            <Text variant="captionStrong" color="accentText">
              {transfer.sourceLocationName} → {transfer.destinationLocationName}
            </Text>
          </ListRow>
        )}
      />
      {isFormOpen && <TransferSheet onClose={() => setIsFormOpen(false)} />}
    </Screen>
  );
}
