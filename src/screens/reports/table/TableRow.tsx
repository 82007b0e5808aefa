import {isNumericColumn} from '@dueback/domain/reports/tableRows';
import type {TableColumn} from '@dueback/domain/tableColumns';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {CHEVRON_SIZE, getColumnFlex, useTableStyles} from './tableStyles';
import {useCellFormatter} from './useCellFormatter';

export interface TableLayout<Entry> {
  columns: readonly TableColumn<Entry>[];
  /** Stacks the cells of each row, for a phone. */
  isCompact: boolean;
  hasChevron: boolean;
}

interface TableRowProps<Entry> extends TableLayout<Entry> {
  /** One value per column. */
  values: readonly (string | number | null)[];
  caption?: string;
  isLast: boolean;
  isTotal?: boolean;
  onPress?(): void;
}

interface Cell {
  header: string;
  text: string;
  isNumeric: boolean;
  isBlank: boolean;
  flex: number;
}

interface CellsProps {
  cells: Cell[];
  caption?: string;
  isTotal?: boolean;
}

function ColumnCells({cells, caption, isTotal}: CellsProps): ReactElement[] {
  const mainFigure = cells.find(cell => cell.isNumeric);
  return cells.map((cell, index) => (
    <View key={cell.header} style={{flex: cell.flex}}>
      <Text
        variant={isTotal || cell === mainFigure ? 'strong' : 'body'}
        color={cell.isBlank ? 'textSecondary' : 'textPrimary'}
        align={cell.isNumeric ? 'right' : 'left'}
        isTabular={cell.isNumeric}
        adjustsFontSizeToFit={cell.isNumeric}
        numberOfLines={cell.isNumeric ? 1 : 2}>
        {cell.text}
      </Text>
      {index === 0 && caption ? (
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </View>
  ));
}

function StackedCells({cells, caption}: CellsProps): ReactElement {
  const styles = useTableStyles();
  const [title, ...otherCells] = cells;
  const [mainFigure, ...figures] = otherCells.filter(cell => cell.isNumeric);
  const subtitle =
    caption ??
    otherCells
      .filter(cell => !cell.isNumeric && !cell.isBlank)
      .map(cell => cell.text)
      .join(' · ');
  return (
    <Column flex={1} gap="xs">
      <Row align="flex-start">
        <Column flex={1} gap="none">
          <Text variant="strong" numberOfLines={2}>
            {title?.text}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        <Text variant="strong" isTabular>
          {mainFigure?.text}
        </Text>
      </Row>
      <Row isWrapping gap="none" justify="space-between">
        {figures.map(({header, text}) => (
          <Row
            key={header}
            isWrapping
            gap="none"
            justify="space-between"
            style={styles.detail}>
            <Text variant="caption">{header}</Text>
            <Text variant="captionStrong" isTabular>
              {text}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

export function TableRow<Entry>({
  columns,
  isCompact,
  hasChevron,
  values,
  isLast,
  onPress,
  ...cellsProps
}: TableRowProps<Entry>): ReactElement {
  const styles = useTableStyles();
  const formatCell = useCellFormatter();
  const cells = columns.map((column, index) => ({
    header: column.header,
    text: formatCell(
      cellsProps.isTotal && index === 0 ? 'text' : column.type,
      values[index] ?? null,
    ),
    isNumeric: isNumericColumn(column),
    isBlank: !values[index],
    flex: getColumnFlex(columns, column),
  }));
  const label = cells
    .map(({header, text}, index) => (index === 0 ? text : `${header} ${text}`))
    .join(', ');
  const Container = onPress ? Touchable : View;
  const Cells = isCompact ? StackedCells : ColumnCells;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'row'}
      aria-label={label}
      {...(onPress && {onPress})}
      style={[styles.frame, styles.row, isLast && styles.lastRow]}>
      <Cells cells={cells} {...cellsProps} />
      {hasChevron && (
        <View style={styles.chevron}>
          {onPress && (
            <Icon
              name="chevron-forward"
              size={CHEVRON_SIZE}
              color="textSecondary"
            />
          )}
        </View>
      )}
    </Container>
  );
}
