import type {Order} from '@dueback/domain/api/orders';
import {type ReactElement, useState} from 'react';

import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {selectPrinter} from '../../../features/preferencesSlice';
import {useAppSelector} from '../../../hooks/storeHooks';
import {PrinterSheet} from '../../printer/PrinterSheet';
import {usePrintReceipt} from '../../printer/usePrintReceipt';
import {DocumentButton, DocumentButtons} from './DocumentButtons';

export function ReceiptActions({order}: {order: Order}): ReactElement {
  const printer = useAppSelector(selectPrinter);
  const printReceipt = usePrintReceipt(order.id);
  const [isPrinterSheetOpen, setIsPrinterSheetOpen] = useState(false);
  const openPrinterSheet = (): void => setIsPrinterSheetOpen(true);
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" isWrapping>
        <DocumentButtons order={order} kind="receipt" />
        <DocumentButton
          label="Print"
          accessibilityLabel="Print receipt"
          icon="print-outline"
          isLoading={printReceipt.isRunning}
          onPress={printer ? () => printReceipt.run(printer) : openPrinterSheet}
        />
      </Row>
      <Notice
        tone="error"
        message={printReceipt.errorMessage}
        action={{label: 'Printers', onPress: openPrinterSheet}}
      />
      {isPrinterSheetOpen && (
        <PrinterSheet
          onSelect={printReceipt.run}
          onClose={() => setIsPrinterSheetOpen(false)}
        />
      )}
    </Column>
  );
}
