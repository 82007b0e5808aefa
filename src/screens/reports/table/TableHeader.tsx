import {isNumericColumn} from '@dueback/domain/reports/tableRows';
import type {TableColumn} from '@dueback/domain/tableColumns';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import type {ColorName} from '../../../theme/theme';
import type {TableLayout} from './TableRow';
import {getColumnFlex, useTableStyles} from './tableStyles';

export interface SortOrder<Entry> {
  column: TableColumn<Entry>;
  isDescending: boolean;
}

interface TableHeaderProps<Entry> extends TableLayout<Entry> {
  /** Covers the rows that scroll behind the header's rounded corners. */
  backgroundColor: ColorName;
  sortOrder?: SortOrder<Entry>;
  onSort?(sortOrder: SortOrder<Entry>): void;
}

/** In a compact table the headers are a scrolling strip of sort buttons. */
export function TableHeader<Entry>({
  columns,
  isCompact,
  hasChevron,
  backgroundColor,
  sortOrder,
  onSort,
}: TableHeaderProps<Entry>): ReactElement {
  const styles = useTableStyles();
  const {colors} = useTheme();
  const mainFigure = columns.find(isNumericColumn);

  function renderCell(column: TableColumn<Entry>): ReactElement {
    const isNumeric = isNumericColumn(column);
    const isSorted = sortOrder?.column === column;
    const columnStyle = [
      {flex: getColumnFlex(columns, column)},
      isNumeric && styles.numericHeaderCell,
    ];
    const style = [styles.headerCell, !(isCompact && onSort) && columnStyle];
    const label = (
      <Text
        variant="label"
        color={isSorted ? 'accentText' : undefined}
        numberOfLines={1}>
        {column.header}
      </Text>
    );
    if (!onSort) {
      return (
        <View key={column.header} style={style}>
          {label}
        </View>
      );
    }
    return (
      <Touchable
        key={column.header}
        aria-label={`Sort by ${column.header}`}
        aria-selected={isSorted}
        onPress={() =>
          onSort({
            column,
            isDescending: isSorted ? !sortOrder.isDescending : isNumeric,
          })
        }
        style={style}>
        {isSorted && (
          <Icon
            name={sortOrder.isDescending ? 'arrow-down' : 'arrow-up'}
            size={14}
            color="accentText"
          />
        )}
        {label}
      </Touchable>
    );
  }

  const alignedColumns = columns.filter(
    (column, index) => !isCompact || index === 0 || column === mainFigure,
  );
  return (
    <View style={{backgroundColor: colors[backgroundColor]}}>
      <View style={[styles.frame, styles.header]}>
        {isCompact && onSort ? (
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Row gap="lg">
              <Text variant="caption">Sort by</Text>
              {columns.map(renderCell)}
            </Row>
          </ScrollView>
        ) : (
          <Row gap="sm">
            {alignedColumns.map(renderCell)}
            {hasChevron && <View style={styles.chevron} />}
          </Row>
        )}
      </View>
    </View>
  );
}
