import {isNumericColumn} from '@dueback/domain/reports/tableRows';
import type {TableColumn} from '@dueback/domain/tableColumns';

import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, sizes, spacing} from '../../../theme/theme';

export const CHEVRON_SIZE = 16;

export function getColumnFlex<Row>(
  columns: readonly TableColumn<Row>[],
  column: TableColumn<Row>,
): number {
  if (!isNumericColumn(column)) {
    return column === columns[0] ? 1.6 : 1.4;
  }
  if (column === columns.find(isNumericColumn)) {
    return 1.35;
  }
  return column.type === 'number' ? 0.9 : 1.15;
}

/** Each row draws its part of the card's border, because the rows are separate cells of a virtualized list. */
export const useTableStyles = createStyleHook(({colors}) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  headerCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  numericHeaderCell: {justifyContent: 'flex-end'},
  chevron: {width: CHEVRON_SIZE},
  detail: {width: '47%'},
}));
