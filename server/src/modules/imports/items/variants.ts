/** Shopify, Square and WooCommerce describe a product with variants in several rows. */
import {groupBy} from '@dueback/domain/collections';

import {findColumn, readCell} from '../cells/readCell';
import {parseLine} from '../cells/textCells';
import type {MappedTable} from '../columns/mapColumns';
import type {SheetRow} from '../file/sheets';

const SHOPIFY_DEFAULT_OPTION = 'Default Title';
const SQUARE_DEFAULT_OPTION = 'Regular';

export interface VariantReader {
  /** Returns the row from which a variant inherits its name, category and status. */
  findProductRow(row: SheetRow): SheetRow | undefined;
  /** False for a row that only adds an image, or only heads its variants. */
  isItemRow(row: SheetRow): boolean;
  /** Returns the product's name with the row's options. */
  readName(row: SheetRow): string | undefined;
}

export function createVariantReader(table: MappedTable): VariantReader {
  const nameColumn = findColumn(table, 'name');
  const optionColumns = table.mappedColumns.filter(
    ({field}) => field === 'option',
  );

  function getText(row: SheetRow, field: string): string {
    const column = findColumn(table, field);
    return String((column && row.cells[column.index]) ?? '');
  }

  function indexRows(field: string): Map<string, SheetRow[]> {
    const rowsByText = groupBy(table.rows, row => getText(row, field));
    rowsByText.delete('');
    return rowsByText;
  }

  const rowsByProductId = indexRows('productId');
  const rowsBySku = indexRows('sku');
  const rowsByName = indexRows('name');

  /** WooCommerce refers to a parent by its SKU or as "id:12". */
  function findParentRow(row: SheetRow): SheetRow | undefined {
    const parentId = getText(row, 'parentId');
    return (rowsBySku.get(parentId) ??
      rowsByProductId.get(parentId.replace(/^id:/, '')))?.[0];
  }

  const parentRows = new Set(table.rows.map(findParentRow));

  function findProductRow(row: SheetRow): SheetRow | undefined {
    return (
      findParentRow(row) ??
      rowsByProductId
        .get(getText(row, 'productId'))
        ?.find(candidate => getText(candidate, 'name'))
    );
  }

  function isItemRow(row: SheetRow): boolean {
    const hasOnlyProductId =
      getText(row, 'productId') !== '' &&
      table.mappedColumns.every(
        ({field, index}) =>
          field === 'productId' || (row.cells[index] ?? '') === '',
      );
    return !hasOnlyProductId && !parentRows.has(row);
  }

  function readOptions(row: SheetRow): string[] {
    const isOnlyVariant =
      !getText(row, 'productId') &&
      rowsByName.get(getText(row, 'name'))?.length === 1;
    return (
      optionColumns
        // The attributes of a WooCommerce product without a parent only describe it.
        .filter(
          ({header}) => !/^attribute/i.test(header) || getText(row, 'parentId'),
        )
        .flatMap(column => readCell(row, column, parseLine) ?? [])
        .filter(
          option =>
            option !== SHOPIFY_DEFAULT_OPTION &&
            !(option === SQUARE_DEFAULT_OPTION && isOnlyVariant),
        )
    );
  }

  function readName(row: SheetRow): string | undefined {
    const name =
      readCell(findParentRow(row) ?? row, nameColumn, parseLine) ??
      readCell(findProductRow(row) ?? row, nameColumn, parseLine);
    const optionText = readOptions(row).join(' / ');
    return name && optionText && !name.endsWith(` ${optionText}`)
      ? `${name} (${optionText})`
      : name;
  }

  return {findProductRow, isItemRow, readName};
}
