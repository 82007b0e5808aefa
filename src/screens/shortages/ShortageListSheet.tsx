import type {ReactElement} from 'react';

import {PagedList} from '../../components/PagedList';
import {Sheet} from '../../components/Sheet';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useListShortOrdersInfiniteQuery} from '../../services/planningApi';
import type {ShortageSelection} from './ShortageFixSheet';
import {ShortOrderRows} from './ShortOrderRows';

interface ShortageListSheetProps {
  onSelect(selection: ShortageSelection): void;
  onClose(): void;
}

export function ShortageListSheet({
  onSelect,
  onClose,
}: ShortageListSheetProps): ReactElement {
  const query = useListShortOrdersInfiniteQuery({
    locationId: useActiveLocation().id,
  });
  return (
    <Sheet
      title="Shortages"
      subtitle="Earliest pickup first"
      hasFixedHeight
      onClose={onClose}>
      <PagedList
        query={query}
        emptyState={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: 'Every order is covered',
        }}
        renderItem={order => (
          <ShortOrderRows order={order} onSelect={onSelect} />
        )}
      />
    </Sheet>
  );
}
