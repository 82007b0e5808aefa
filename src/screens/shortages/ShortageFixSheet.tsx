import type {
  ExplainedShortage,
  OrderReference,
  ShortageFixes,
} from '@dueback/domain/api/planning';
import type {ReactElement} from 'react';

import {IconAvatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {CatalogueItemImage} from '../../components/CatalogueItemImage';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryState} from '../../components/QueryState';
import {Sheet} from '../../components/Sheet';
import {SkeletonList} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../context/ToastContext';
import {useActiveLocation, useIsAdmin} from '../../hooks/sessionHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {
  useGetShortageFixesQuery,
  useSubstituteUnitsMutation,
} from '../../services/planningApi';
import {useCreateTransferMutation} from '../../services/stockChangesApi';
import {formatOrderTitle} from '../orders/formatOrderTitle';
import {describeShortageCauses} from './describeShortage';

export interface ShortageSelection {
  /** An order at the active location. */
  order: OrderReference;
  shortage: ExplainedShortage;
}

interface ShortageFixSheetProps extends ShortageSelection {
  onEditOrder(): void;
  onClose(): void;
}

type Substitute = ShortageFixes['substitutes'][number];
type TransferSource = ShortageFixes['transfers'][number];

export function ShortageFixSheet({
  order,
  shortage,
  onEditOrder,
  onClose,
}: ShortageFixSheetProps): ReactElement {
  const {itemId, itemName} = shortage;
  const toast = useToast();
  const isAdmin = useIsAdmin();
  const destinationLocationId = useActiveLocation().id;
  const {formatDateTime} = useFormatters();
  const query = useGetShortageFixesQuery({orderId: order.id, itemId});
  const [substituteUnits] = useSubstituteUnitsMutation();
  const [createTransfer] = useCreateTransferMutation();

  const fix = useAsyncAction(async (choice: Substitute | TransferSource) => {
    const {qty} = choice;
    if ('itemId' in choice) {
      await substituteUnits({
        orderId: order.id,
        itemId,
        replacementItemId: choice.itemId,
        qty,
      }).unwrap();
      toast.showSuccess(
        `Order #${order.number} gets ${qty} × ${choice.itemName} instead`,
      );
    } else {
      await createTransfer({
        itemId,
        sourceLocationId: choice.locationId,
        destinationLocationId,
        qty,
      }).unwrap();
      toast.showSuccess(
        `${qty} × ${itemName} transferred from ${choice.locationName}`,
      );
    }
    onClose();
  });

  function renderSubstitute(substitute: Substitute): ReactElement {
    return (
      <ListRow
        key={substitute.itemId}
        title={substitute.itemName}
        subtitle={`${substitute.availableUnits} free for these dates`}
        leading={<CatalogueItemImage itemId={substitute.itemId} />}
        trailing={
          <Button
            label={`Use ${substitute.qty}`}
            accessibilityLabel={`Use ${substitute.qty} × ${substitute.itemName}`}
            variant="tinted"
            size="small"
            isDisabled={fix.isRunning}
            onPress={() => fix.run(substitute)}
          />
        }
      />
    );
  }

  function renderTransferSource(source: TransferSource): ReactElement {
    return (
      <ListRow
        key={source.locationId}
        title={source.locationName}
        subtitle={`Can spare ${source.transferableUnits}${isAdmin ? '' : ' · Ask an Admin to transfer'}`}
        leading={<IconAvatar icon="location-outline" />}
        trailing={
          isAdmin && (
            <Button
              label={`Transfer ${source.qty}`}
              accessibilityLabel={`Transfer ${source.qty} from ${source.locationName}`}
              variant="tinted"
              size="small"
              isDisabled={fix.isRunning}
              onPress={() => fix.run(source)}
            />
          )
        }
      />
    );
  }

  function renderFixes({
    shortQty,
    substitutes,
    transfers,
  }: ShortageFixes): ReactElement {
    if (shortQty === 0) {
      return <Notice tone="success" message="This shortage has cleared." />;
    }
    return (
      <>
        <Notice
          tone="warning"
          message={`Cause: ${describeShortageCauses(shortage).join(' · ')}`}
        />
        {transfers.length > 0 && (
          <Column gap="sm">
            <Text variant="label">Bring it from another location</Text>
            {transfers.map(renderTransferSource)}
          </Column>
        )}
        {substitutes.length > 0 && (
          <Column gap="sm">
            <Text variant="label">Use another item, same price</Text>
            {substitutes.map(renderSubstitute)}
          </Column>
        )}
        {substitutes.length + transfers.length === 0 && (
          <Text color="textSecondary">
            No similar item is free, and none of your other locations can spare
            one. Edit the order to change its dates or items.
          </Text>
        )}
      </>
    );
  }

  return (
    <Sheet
      title={`Short ${shortage.shortQty} × ${itemName}`}
      subtitle={`${formatOrderTitle(order.number, order.customerName)} · ${formatDateTime(order.startAt)}`}
      footer={
        <Button label="Edit order" variant="outline" onPress={onEditOrder} />
      }
      onClose={onClose}>
      <QueryState query={query} skeleton={<SkeletonList rowCount={3} />}>
        {renderFixes}
      </QueryState>
    </Sheet>
  );
}
