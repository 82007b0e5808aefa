import {sortRows, sumColumn} from '@dueback/domain/reports/tableRows';
import type {TableColumn} from '@dueback/domain/tableColumns';
import {type ReactElement, useMemo, useState} from 'react';

import {List, type ListProps} from '../../../components/List';
import {useResponsive} from '../../../hooks/useResponsive';
import type {ColorName} from '../../../theme/theme';
import {type SortOrder, TableHeader} from './TableHeader';
import {TableRow} from './TableRow';

const STICKY_HEADER_INDICES = [0];

type TableItem<Entry> =
  {type: 'header'} | {type: 'total'} | {type: 'row'; row: Entry};

export interface ReportTableProps<Entry> extends Pick<
  ListProps<Entry>,
  'query' | 'getKey' | 'emptyState' | 'header' | 'onEndReached'
> {
  columns: readonly TableColumn<Entry>[];
  /** Undefined while loading. */
  rows: readonly Entry[] | undefined;
  /** Only some of the rows are loaded, so the table neither sorts nor sums them. */
  isPaged?: boolean;
  /** The column by which the rows descend until the user sorts them. */
  initialSortColumn?: TableColumn<Entry>;
  /** The colour behind the table. */
  backgroundColor?: ColorName;
  getCaption?(row: Entry): string | undefined;
  onRowPress?(row: Entry): void;
}

function buildTableItems<Entry>(
  rows: readonly Entry[],
  sortOrder: SortOrder<Entry> | undefined,
  isPaged: boolean,
): TableItem<Entry>[] {
  if (rows.length === 0) {
    return [];
  }
  const sortedRows = sortOrder
    ? sortRows(rows, sortOrder.column, sortOrder.isDescending)
    : rows;
  const items: TableItem<Entry>[] = [
    {type: 'header'},
    ...sortedRows.map(row => ({type: 'row' as const, row})),
  ];
  return isPaged || rows.length === 1 ? items : [...items, {type: 'total'}];
}

/** A virtualized table that fills its parent. */
export function ReportTable<Entry>({
  columns,
  rows,
  isPaged = false,
  initialSortColumn,
  backgroundColor = 'background',
  getKey,
  getCaption,
  onRowPress,
  ...listProps
}: ReportTableProps<Entry>): ReactElement {
  const {isPhone} = useResponsive();
  const [sortOrder, setSortOrder] = useState<SortOrder<Entry> | undefined>(
    initialSortColumn && {column: initialSortColumn, isDescending: true},
  );
  const items = useMemo(
    () => rows && buildTableItems(rows, sortOrder, isPaged),
    [rows, sortOrder, isPaged],
  );
  const layout = {
    columns,
    isCompact: isPhone,
    hasChevron: onRowPress !== undefined,
  };

  function renderItem(item: TableItem<Entry>): ReactElement {
    if (item.type === 'header') {
      return (
        <TableHeader
          {...layout}
          backgroundColor={backgroundColor}
          sortOrder={sortOrder}
          onSort={isPaged ? undefined : setSortOrder}
        />
      );
    }
    if (item.type === 'total') {
      const totals = columns
        .slice(1)
        .map(column => sumColumn(rows ?? [], column));
      return (
        <TableRow {...layout} values={['Total', ...totals]} isTotal isLast />
      );
    }
    return (
      <TableRow
        {...layout}
        values={columns.map(column => column.getValue(item.row))}
        caption={getCaption?.(item.row)}
        isLast={item === items?.at(-1)}
        onPress={onRowPress && (() => onRowPress(item.row))}
      />
    );
  }

  return (
    <List
      {...listProps}
      items={items}
      getKey={item =>
        item.type === 'row' ? `row:${getKey(item.row)}` : item.type
      }
      renderItem={renderItem}
      rowGap={0}
      stickyHeaderIndices={items?.length ? STICKY_HEADER_INDICES : undefined}
      skeletonRowHeight={120}
    />
  );
}
