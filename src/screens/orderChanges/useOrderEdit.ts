import {instantSchema} from '@dueback/domain/api/fields';
import {editOrderSchema} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {editOrder} from '@dueback/domain/orders/edit';
import {convertToRentableItem} from '@dueback/domain/orders/lines';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {getEpochMs} from '@dueback/domain/time/zones';
import {useState} from 'react';

import {useUnsavedChangesGuard} from '../../components/form/useDiscardConfirmation';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useNow} from '../../hooks/useNow';
import {useEditOrderMutation} from '../../services/orderActionsApi';
import {
  convertToRequestError,
  type RequestError,
} from '../../services/requestError';
import {useOrderPreview} from '../orders/useOrderPreview';
import {
  buildEditInput,
  getEditValues,
  type OrderEditValues,
} from './orderEditValues';

export interface OrderEdit {
  values: OrderEditValues;
  changeValues(changes: Partial<OrderEditValues>): void;
  /** The order as it would be saved; undefined while the rules refuse the edit. */
  editedOrder: OrderRecord | undefined;
  errorMessage: string | undefined;
  /** After a refused extension, the latest end that is still an extension. */
  latestEndAt: string | undefined;
  canSave: boolean;
  save: AsyncAction<[]>;
}

/** `baseOrder` is the order that the edit began from. Its version is sent, so a concurrent change is never overwritten. */
export function useOrderEdit(
  baseOrder: Order,
  onSaved: (savedOrder: Order) => void,
): OrderEdit {
  const {items = []} = useCatalogue();
  const now = useNow();
  const [sendEdit] = useEditOrderMutation();
  const [values, setValues] = useState(() => getEditValues(baseOrder));
  const [saveError, setSaveError] = useState<RequestError>();
  const input = buildEditInput(baseOrder, values);
  const hasChanges = Object.keys(input).some(key => key !== 'version');
  useUnsavedChangesGuard(hasChanges);

  const rentableItems = items
    .filter(item => values.lines.some(line => line.itemId === item.id))
    .map(item => convertToRentableItem(item, baseOrder.locationId));
  const issue = editOrderSchema.safeParse(input).error?.issues[0];
  const preview = useOrderPreview(context =>
    issue ? undefined : editOrder(baseOrder, input, rentableItems, context),
  );

  const save = useAsyncAction(
    async () => {
      onSaved(await sendEdit({orderId: baseOrder.id, ...input}).unwrap());
    },
    error => setSaveError(convertToRequestError(error)),
  );

  const latestEndAt = instantSchema.safeParse(
    saveError?.details?.latestEndAt,
  ).data;
  const isExtensible =
    latestEndAt &&
    getEpochMs(latestEndAt) >
      Math.max(getEpochMs(baseOrder.endAt), now.getTime());
  return {
    values,
    changeValues(changes) {
      setSaveError(undefined);
      setValues(currentValues => ({...currentValues, ...changes}));
    },
    editedOrder: preview.order,
    errorMessage: (issue ?? preview.error ?? saveError)?.message,
    latestEndAt: isExtensible ? latestEndAt : undefined,
    canSave: hasChanges && preview.order !== undefined,
    save,
  };
}
