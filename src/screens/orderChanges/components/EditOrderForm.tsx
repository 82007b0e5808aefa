import type {Order} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {OrderLines} from '../../orders/components/OrderLines';
import {useOrderEdit} from '../useOrderEdit';
import {EditCustomerCard} from './EditCustomerCard';
import {EditLinesCard} from './EditLinesCard';
import {EditPeriodCard} from './EditPeriodCard';
import {EditSummary} from './EditSummary';
import {OrderChangeLayout} from './OrderChangeLayout';

interface EditOrderFormProps {
  baseOrder: Order;
  /** Whether the stored order has changed since `baseOrder`. */
  isStale: boolean;
  onReload(): void;
  onSaved(savedOrder: Order): void;
}

export function EditOrderForm({
  baseOrder,
  isStale,
  onReload,
  onSaved,
}: EditOrderFormProps): ReactElement {
  const {formatDateTime} = useFormatters();
  const isOffline = useIsOffline();
  const edit = useOrderEdit(baseOrder, onSaved);
  const {editedOrder, latestEndAt, save} = edit;
  const isOut = baseOrder.status === 'out';

  return (
    <OrderChangeLayout
      order={baseOrder}
      summary={
        editedOrder ? (
          <EditSummary baseOrder={baseOrder} editedOrder={editedOrder} />
        ) : (
          <Text color="textSecondary">
            Correct the order to see its new price.
          </Text>
        )
      }
      footer={
        <>
          {isStale && !save.isRunning ? (
            <Notice
              tone="error"
              message="This order has changed since you opened it."
              action={{label: 'Load latest', onPress: onReload}}
            />
          ) : (
            <Notice tone="error" message={edit.errorMessage} />
          )}
          {latestEndAt && (
            <Button
              label={`Use ${formatDateTime(latestEndAt)}`}
              variant="tinted"
              size="small"
              onPress={() => edit.changeValues({endAt: latestEndAt})}
            />
          )}
          {editedOrder && (
            <AmountRow
              label="Difference"
              amount={editedOrder.total - baseOrder.total}
              variant="total"
            />
          )}
          <Button
            label="Save changes"
            isDisabled={!edit.canSave || isOffline}
            isLoading={save.isRunning}
            onPress={save.run}
          />
        </>
      }>
      <EditPeriodCard edit={edit} isStartFixed={isOut} />
      {isOut ? (
        <Card>
          <OrderLines order={editedOrder ?? baseOrder} />
        </Card>
      ) : (
        <EditLinesCard edit={edit} />
      )}
      <EditCustomerCard edit={edit} />
    </OrderChangeLayout>
  );
}
