import type {Item} from '@dueback/domain/api/catalogue';
import {type ReactElement, useState} from 'react';

import {DeleteButton} from '../../../components/form/DeleteButton';
import {FieldRow} from '../../../components/form/FieldRow';
import {FormSection} from '../../../components/form/FormSection';
import {FormSheet} from '../../../components/form/FormSheet';
import {IntegerField, MoneyField} from '../../../components/form/NumberField';
import {SwitchField} from '../../../components/form/SwitchField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {ScanButton} from '../../../components/scanning/ScanButton';
import {useToast} from '../../../context/ToastContext';
import {useSelectableLocations} from '../../../hooks/sessionHooks';
import {RateFields} from '../../pricing/RateFields';
import {useDeleteItem} from '../useDeleteItem';
import {CategoryField} from './CategoryField';
import {getItemFormValues, itemFormSchema} from './itemForm';
import {PhotoField} from './PhotoField';
import {StockSection} from './StockSection';
import {StoredRatesSection} from './StoredRatesSection';
import {useSaveItem} from './useSaveItem';

interface ItemSheetProps {
  /** Omitted for a new item. */
  item?: Item;
  /** Preselected for a new item. */
  categoryId?: string;
  onClose(): void;
}

export function ItemSheet({
  item,
  categoryId,
  onClose,
}: ItemSheetProps): ReactElement {
  const toast = useToast();
  const deletion = useDeleteItem();
  // The stock fields are indexed by location, so the list must not change while the form is open.
  const [locations] = useState(useSelectableLocations());
  const [defaultValues] = useState(() =>
    getItemFormValues(item, locations, categoryId),
  );
  const {storedItem, setStoredItem, saveItem} = useSaveItem(
    item,
    defaultValues,
  );
  const form = useApiForm({
    schema: itemFormSchema,
    defaultValues,
    async onSubmit(values) {
      await saveItem(values);
      toast.showSuccess(item ? 'Item saved' : 'Item added');
      onClose();
    },
  });

  return (
    <FormSheet
      title={item ? 'Edit item' : 'New item'}
      maxWidth={760}
      form={form}
      onClose={onClose}>
      <FieldRow>
        <TextField form={form} name="name" label="Name" />
        <PhotoField form={form} />
      </FieldRow>
      <FieldRow>
        <CategoryField form={form} />
        <TextField
          form={form}
          name="sku"
          label="SKU"
          placeholder="A code of your own, or its barcode"
          kind="code"
          trailing={
            <ScanButton
              onScan={code =>
                form.setValue('sku', code, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          }
        />
      </FieldRow>
      <StockSection form={form} locations={locations} />
      {storedItem ? (
        <StoredRatesSection item={storedItem} onSaved={setStoredItem} />
      ) : (
        <FormSection
          title="Rates"
          description="One is enough. Customers pay the cheapest combination.">
          <RateFields
            form={form}
            getFieldName={unit => `rates.${unit}` as const}
          />
        </FormSection>
      )}
      <FormSection title="Terms">
        <FieldRow>
          <MoneyField
            form={form}
            name="depositAmount"
            label="Deposit"
            hint="Held per unit until it comes back."
            emptyValue={0}
          />
          <IntegerField
            form={form}
            name="bufferMinutes"
            label="Buffer time"
            hint="For cleaning or charging between rentals."
            unit="minutes"
            emptyValue={0}
          />
        </FieldRow>
      </FormSection>
      {item && (
        <>
          <SwitchField
            form={form}
            name="active"
            label="Active"
            hint="Only active items appear on the Register."
          />
          <DeleteButton
            label="Delete item"
            isLoading={deletion.isRunning}
            onPress={() => deletion.run(item, onClose)}
          />
        </>
      )}
    </FormSheet>
  );
}
