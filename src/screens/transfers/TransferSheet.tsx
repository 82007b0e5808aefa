import {createTransferSchema} from '@dueback/domain/api/stockChanges';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {FieldRow} from '../../components/form/FieldRow';
import {FormSheet} from '../../components/form/FormSheet';
import {ItemField} from '../../components/form/ItemField';
import {IntegerField} from '../../components/form/NumberField';
import {SelectField} from '../../components/form/SelectField';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {
  useActiveLocation,
  useSelectableLocations,
} from '../../hooks/sessionHooks';
import {useShortageConfirmation} from '../../hooks/useShortageConfirmation';
import {
  useCreateTransferMutation,
  useListLocationStockQuery,
} from '../../services/stockChangesApi';

export function TransferSheet({onClose}: {onClose(): void}): ReactElement {
  const toast = useToast();
  const locationId = useActiveLocation().id;
  const locations = useSelectableLocations();
  const sendStockChange = useShortageConfirmation();
  const [createTransfer] = useCreateTransferMutation();
  const otherLocations = locations.filter(({id}) => id !== locationId);
  const form = useApiForm({
    schema: createTransferSchema,
    defaultValues: {
      itemId: '',
      sourceLocationId: locationId,
      destinationLocationId:
        otherLocations.length === 1 ? otherLocations[0]?.id : '',
      qty: 1,
    },
    async onSubmit(values) {
      const isSent = await sendStockChange('Transfer anyway', confirmation =>
        createTransfer({...values, ...confirmation}),
      );
      if (isSent) {
        toast.showSuccess('Transfer recorded');
        onClose();
      }
    },
  });
  const {itemId, sourceLocationId, destinationLocationId} = useWatch({
    control: form.control,
  });
  const stocks = useListLocationStockQuery(itemId || skipToken).currentData
    ?.data;
  const options = locations.map(({id, name}) => ({value: id, label: name}));

  function describeStock(id: string | undefined): string | undefined {
    if (!stocks || !id) {
      return undefined;
    }
    const stock = stocks.find(candidate => candidate.locationId === id);
    return stock?.presentUnits
      ? `${stock.presentUnits} in the store, ${stock.transferableUnits} to spare`
      : 'None in the store';
  }

  return (
    <FormSheet
      title="New transfer"
      subtitle="The units count at their new location straight away."
      submitLabel="Transfer"
      form={form}
      onClose={onClose}>
      <ItemField form={form} name="itemId" label="Item" />
      <FieldRow>
        <SelectField
          form={form}
          name="sourceLocationId"
          label="From"
          options={options}
          hint={describeStock(sourceLocationId)}
        />
        <SelectField
          form={form}
          name="destinationLocationId"
          label="To"
          options={options}
          hint={describeStock(destinationLocationId)}
        />
      </FieldRow>
      <IntegerField form={form} name="qty" label="Units" />
    </FormSheet>
  );
}
