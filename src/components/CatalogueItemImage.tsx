import type {ReactElement} from 'react';

import {selectCachedCatalogue} from '../features/catalogueSlice';
import {useActiveLocation} from '../hooks/sessionHooks';
import {useAppSelector} from '../hooks/storeHooks';
import {ItemImage} from './ItemImage';

/** Reads the persisted catalogue, so that a list row opens no query of its own. */
export function CatalogueItemImage({itemId}: {itemId: string}): ReactElement {
  const locationId = useActiveLocation().id;
  const catalogue = useAppSelector(state =>
    selectCachedCatalogue(state, locationId),
  );
  const item = catalogue?.items.find(({id}) => id === itemId);
  const category = catalogue?.categories.find(
    ({id}) => id === item?.categoryId,
  );
  return <ItemImage photoUrl={item?.photoUrl ?? null} icon={category?.icon} />;
}
