import type {Item} from '@dueback/domain/api/catalogue';
import {ApiError} from '@dueback/domain/api/errors';
import {useRef, useState} from 'react';

import {pickChangedFields} from '../../../components/form/pickChangedFields';
import type {PickedFile} from '../../../device/DeviceServices';
import {useShortageConfirmation} from '../../../hooks/useShortageConfirmation';
import {
  useCreateItemMutation,
  useSetItemStockMutation,
  useUpdateItemMutation,
  useUploadItemPhotoMutation,
} from '../../../services/catalogueAdminApi';
import {getErrorMessage} from '../../../services/requestError';
import {convertToPriceTiers, type Rates} from '../../pricing/rates';
import type {ItemFormValues} from './itemForm';

type StoredValues = Omit<ItemFormValues, 'rates' | 'photoFile'>;

interface ItemSaver {
  /** Undefined until a new item has been created. */
  storedItem: Item | undefined;
  setStoredItem(item: Item): void;
  saveItem(values: ItemFormValues): Promise<void>;
}

/** Tracks which values are stored, so that a retry after a partial failure sends only the rest. */
export function useSaveItem(
  item: Item | undefined,
  initialValues: ItemFormValues,
): ItemSaver {
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const [setItemStock] = useSetItemStockMutation();
  const sendStockChange = useShortageConfirmation();
  const [uploadItemPhoto] = useUploadItemPhotoMutation();
  const [storedItem, setStoredItem] = useState(item);
  const storedValuesRef = useRef<StoredValues>(initialValues);

  async function sendNewItem(
    values: StoredValues,
    rates: Rates,
  ): Promise<Item> {
    const createdItem = await createItem({
      ...values,
      priceTiers: convertToPriceTiers([rates]),
    }).unwrap();
    storedValuesRef.current = values;
    setStoredItem(createdItem);
    return createdItem;
  }

  async function sendChanges(
    id: string,
    {stock, ...fields}: StoredValues,
  ): Promise<void> {
    const {stock: storedStock, ...storedFields} = storedValuesRef.current;
    const changedFields = pickChangedFields(fields, storedFields);
    if (Object.keys(changedFields).length > 0) {
      await updateItem({id, ...changedFields}).unwrap();
      storedValuesRef.current = {...fields, stock: storedStock};
    }
    // An unchanged count could overwrite a transfer made since the form opened.
    const changedStock = stock.filter(
      (entry, index) => entry.units !== storedStock[index]?.units,
    );
    if (changedStock.length > 0) {
      const isSent = await sendStockChange('Save anyway', confirmation =>
        setItemStock({id, stock: changedStock, ...confirmation}),
      );
      if (!isSent) {
        throw new ApiError(
          'shortage_unconfirmed',
          'The stock was not changed.',
        );
      }
      storedValuesRef.current = {...fields, stock};
    }
  }

  async function sendPhoto(id: string, file: PickedFile): Promise<void> {
    const {error} = await uploadItemPhoto({id, file});
    if (error) {
      throw new ApiError(
        'invalid_input',
        `The item is saved, but not its photo. ${getErrorMessage(error)}`,
      );
    }
  }

  async function saveItem({
    rates,
    photoFile,
    ...values
  }: ItemFormValues): Promise<void> {
    const {id} = storedItem ?? (await sendNewItem(values, rates));
    await sendChanges(id, values);
    if (photoFile) {
      await sendPhoto(id, photoFile);
    }
  }

  return {storedItem, setStoredItem, saveItem};
}
