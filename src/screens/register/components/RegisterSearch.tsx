import type {Item} from '@dueback/domain/api/catalogue';
import type {ReactElement} from 'react';

import {KeyboardScanner} from '../../../components/scanning/KeyboardScanner';
import {ScanButton} from '../../../components/scanning/ScanButton';
import {
  findItemBySku,
  parseReceiptBarcode,
} from '../../../components/scanning/scannedCode';
import {useFindOrderByNumber} from '../../../components/scanning/useFindOrderByNumber';
import {SearchField} from '../../../components/SearchField';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

interface RegisterSearchProps {
  items: readonly Item[] | undefined;
  search: string;
  hasMatches: boolean;
  onChangeSearch(search: string): void;
  /** Returns whether the unit was added. */
  onAdd(item: Item): boolean;
}

/** The search field, which also receives the codes of the camera and of a keyboard-style scanner. */
export function RegisterSearch({
  items = [],
  search,
  hasMatches,
  onChangeSearch,
  onAdd,
}: RegisterSearchProps): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const findOrderByNumber = useFindOrderByNumber();
  const openOrder = useAsyncAction(async (orderNumber: string) => {
    const order = await findOrderByNumber(orderNumber);
    navigation.navigate('OrderDetail', {orderId: order.id});
  });

  function handleScan(code: string): void {
    const item = findItemBySku(items, code);
    const orderNumber = parseReceiptBarcode(code);
    onChangeSearch('');
    if (item) {
      if (onAdd(item)) {
        toast.showSuccess(`${item.name} added`);
      }
    } else if (orderNumber) {
      openOrder.run(orderNumber);
    } else {
      toast.showError(`No item has the SKU ${code}.`);
    }
  }

  /** A typed search that has results stays. Anything else is a scan, and clears the field for the next one. */
  function handleSubmit(code: string): void {
    if (
      code &&
      (!hasMatches || findItemBySku(items, code) || parseReceiptBarcode(code))
    ) {
      handleScan(code);
    }
  }

  return (
    <>
      <SearchField
        placeholder="Search name or SKU"
        value={search}
        onChangeText={onChangeSearch}
        onSubmit={handleSubmit}
        trailing={
          <ScanButton
            onScan={handleScan}
            shouldStayOpen={code => parseReceiptBarcode(code) === null}
          />
        }
      />
      <KeyboardScanner onScan={handleScan} />
    </>
  );
}
