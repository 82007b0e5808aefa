import type {TableColumn} from '@dueback/domain/tableColumns';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import type {EmptyStateProps} from '../../../components/EmptyState';
import {
  type PagedQueryResult,
  usePagedItems,
} from '../../../components/PagedList';
import {Sheet} from '../../../components/Sheet';
import {type CsvExport, useCsvExport} from '../../../hooks/useCsvExport';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {ReportTable} from '../table/ReportTable';

interface DetailSheetProps<Entry> {
  title: string;
  subtitle: string;
  query: PagedQueryResult<Entry>;
  columns: readonly TableColumn<Entry>[];
  emptyState: EmptyStateProps;
  file: CsvExport;
  getOrderId(row: Entry): string;
  onClose(): void;
}

/** Lists the orders behind one row of a report. */
export function DetailSheet<Entry extends {id: string}>({
  query,
  columns,
  emptyState,
  file,
  getOrderId,
  ...sheetProps
}: DetailSheetProps<Entry>): ReactElement {
  const rows = usePagedItems(query);
  const csvExport = useCsvExport();
  const navigation = useAppNavigation();

  function openOrder(row: Entry): void {
    sheetProps.onClose();
    navigation.navigate('OrderDetail', {orderId: getOrderId(row)});
  }

  return (
    <Sheet
      {...sheetProps}
      hasFixedHeight
      maxWidth={820}
      footer={
        <Button
          label="Export CSV"
          icon="share-outline"
          isLoading={csvExport.isRunning}
          isDisabled={!rows?.length}
          onPress={() => csvExport.run(file)}
        />
      }>
      <ReportTable
        isPaged
        backgroundColor="surface"
        query={query}
        rows={rows}
        columns={columns}
        emptyState={emptyState}
        getKey={row => row.id}
        onRowPress={openOrder}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && query.fetchNextPage()
        }
      />
    </Sheet>
  );
}
