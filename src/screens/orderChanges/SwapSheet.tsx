import type {Item} from '@dueback/domain/api/catalogue';
import {swapSchema} from '@dueback/domain/api/orderInputs';
import {
  getOutstandingQty,
  requireOrderLine,
} from '@dueback/domain/orders/lines';
import {MINUTE_MS} from '@dueback/domain/time/constants';
import {getEpochMs} from '@dueback/domain/time/zones';
import {type ReactElement, useState} from 'react';

import {SegmentedField} from '../../components/form/ChoiceFields';
import {Field} from '../../components/form/Field';
import {FormSheet} from '../../components/form/FormSheet';
import {IntegerField} from '../../components/form/NumberField';
import {PickerButton} from '../../components/form/PickerButton';
import {SelectField} from '../../components/form/SelectField';
import {useApiForm} from '../../components/form/useApiForm';
import {ItemPickerSheet} from '../../components/ItemPickerSheet';
import {useToast} from '../../context/ToastContext';
import {useNow} from '../../hooks/useNow';
import {useSwapUnitsMutation} from '../../services/orderActionsApi';
import type {OrderSheetProps} from '../orders/sheets/OrderSheetProps';
import {
  CONDITION_OPTIONS,
  DOWNTIME_HINT,
  listOutstandingLines,
} from '../returns/returnCounts';

const returnedUnitsSchema = swapSchema.omit({itemId: true});

export function SwapSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const toast = useToast();
  const now = useNow();
  const [swapUnits] = useSwapUnitsMutation();
  const [replacement, setReplacement] = useState<Item>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const outstandingLines = listOutstandingLines(order);
  const form = useApiForm({
    schema: returnedUnitsSchema,
    defaultValues: {
      orderLineId: outstandingLines[0]?.id,
      qty: 1,
      condition: 'ok',
    },
    async onSubmit(input) {
      const itemId =
        replacement?.id ?? requireOrderLine(order, input.orderLineId).itemId;
      onSaved(await swapUnits({orderId: order.id, ...input, itemId}).unwrap());
      toast.showSuccess('Item swapped');
    },
  });
  // The remaining period of an overdue order would be empty.
  const remainingEndMs = Math.max(
    getEpochMs(order.endAt),
    now.getTime() + MINUTE_MS,
  );

  return (
    <FormSheet
      title="Swap an item"
      subtitle="The price and the deposit stay the same."
      submitLabel="Swap"
      form={form}
      onClose={onClose}>
      <SelectField
        form={form}
        name="orderLineId"
        label="Coming back"
        options={outstandingLines.map(line => ({
          value: line.id,
          label: line.name,
          description: `${getOutstandingQty(line)} out`,
        }))}
      />
      <IntegerField form={form} name="qty" label="Quantity" />
      <SegmentedField
        form={form}
        name="condition"
        label="Condition"
        hint={DOWNTIME_HINT}
        options={CONDITION_OPTIONS}
      />
      <Field label="Going out">
        <PickerButton
          label="Going out"
          valueText={replacement?.name}
          placeholder="Another of the same item"
          icon="chevron-down"
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {isPickerOpen && (
        <ItemPickerSheet
          title="Going out"
          rentalPeriod={{
            startAt: now.toISOString(),
            endAt: new Date(remainingEndMs).toISOString(),
          }}
          onSelect={setReplacement}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSheet>
  );
}
