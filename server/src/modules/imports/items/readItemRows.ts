import {createItemSchema, skuSchema} from '@dueback/domain/api/catalogue';
import {nameSchema, unitCountSchema} from '@dueback/domain/api/fields';
import type {RowError} from '@dueback/domain/api/imports';
import {
  type ItemField,
  type NamedLocation,
  PRICE_FIELD_BY_UNIT,
} from '@dueback/domain/imports/fields';
import {PRICE_UNITS, type PriceTier} from '@dueback/domain/pricing/unitPrice';

import {
  type NumberNotation,
  parseCount,
  parseMoney,
} from '../cells/numberCells';
import {
  assertRowAligned,
  type CellParser,
  findColumn,
  readCell,
} from '../cells/readCell';
import {convertRows, RowRejection, validateValue} from '../cells/rowRejection';
import {parseBoolean, parseIdentifier, parseLine} from '../cells/textCells';
import {
  createMappingError,
  type MappedColumn,
  type MappedTable,
} from '../columns/mapColumns';
import {normalizeHeader} from '../columns/matchHeaders';
import type {SheetRow} from '../file/sheets';
import type {CatalogueItem} from './catalogueRepository';
import {createVariantReader, type VariantReader} from './variants';

const TOTAL_ROW_NAME = /^(?:(?:grand |sub)?totals?|sum):?$/i;

/** An undefined field is an empty cell. */
export interface ItemRow extends Partial<
  Omit<CatalogueItem, 'id' | 'categoryId'>
> {
  rowNumber: number;
  stock: CatalogueItem['stock'];
  priceTiers: PriceTier[];
}

export interface ImportLocations {
  locations: readonly NamedLocation[];
  /** Receives the units for which the file names no location. */
  defaultLocation: NamedLocation | undefined;
}

interface ItemSource extends ImportLocations {
  table: MappedTable;
  notation: NumberNotation;
}

/** Of a shop's "Bikes > Cargo, Sale", returns "Cargo". A column headed "Category" is read as written. */
function readCategoryName(
  table: MappedTable,
  row: SheetRow,
): string | undefined {
  const column = findColumn(table, 'category');
  return readCell(row, column, cell => {
    const text = parseLine(cell);
    const header = normalizeHeader(column?.header ?? '');
    const [path = ''] =
      header === 'categories' ? text.split(/(?<!\\),/) : [text];
    const name =
      header === 'category'
        ? path
        : path.split(' > ').at(-1)?.replaceAll('\\,', ',');
    return validateValue(nameSchema, name);
  });
}

function readUnitsLocation(
  {table, locations, defaultLocation}: ItemSource,
  row: SheetRow,
  column: MappedColumn,
): NamedLocation {
  const parseLocation: CellParser<NamedLocation> = cell => {
    const locationName = normalizeHeader(parseLine(cell));
    const match = locations.find(
      ({name}) => normalizeHeader(name) === locationName,
    );
    if (!match) {
      throw new RowRejection('You have no location with this name');
    }
    return match;
  };
  const location =
    column.location ??
    readCell(row, findColumn(table, 'location'), parseLocation) ??
    defaultLocation;
  if (!location) {
    const action = locations.length > 0 ? 'Choose the' : 'Add a';
    throw createMappingError(
      table,
      `${action} location for the units in “${column.header}”, or skip that column.`,
      'locationId',
    );
  }
  return location;
}

function readStock(source: ItemSource, row: SheetRow): ItemRow['stock'] {
  const stock: ItemRow['stock'] = [];
  for (const column of source.table.mappedColumns.filter(
    ({field}) => field === 'units',
  )) {
    const units = readCell(row, column, cell =>
      validateValue(unitCountSchema, parseCount(cell, source.notation)),
    );
    if (units === undefined) {
      continue;
    }
    const location = readUnitsLocation(source, row, column);
    if (stock.some(({locationId}) => locationId === location.id)) {
      throw new RowRejection(
        `Two columns give the units at ${location.name}. Skip one of them`,
      );
    }
    stock.push({locationId: location.id, units});
  }
  return stock;
}

function readPriceTiers(
  {table, notation}: ItemSource,
  row: SheetRow,
): PriceTier[] {
  return table.mappedColumns.flatMap(column => {
    const unit = PRICE_UNITS.find(
      candidate => PRICE_FIELD_BY_UNIT[candidate] === column.field,
    );
    const amount =
      unit && readCell(row, column, cell => parseMoney(cell, notation));
    return unit && amount !== undefined
      ? [{locationId: column.location?.id ?? null, unit, amount}]
      : [];
  });
}

function readItemRow(
  source: ItemSource,
  variants: VariantReader,
  row: SheetRow,
): ItemRow {
  const {table, notation} = source;
  const productRow = variants.findProductRow(row) ?? row;

  function readField<Value>(
    field: ItemField,
    parseCell: CellParser<Value>,
    sourceRow = row,
  ): Value | undefined {
    return readCell(sourceRow, findColumn(table, field), parseCell);
  }

  const name = variants.readName(row);
  const isArchived = readField('archived', parseBoolean);
  return {
    rowNumber: row.rowNumber,
    name: name
      ? validateValue(nameSchema, name, 'The name is too long. ')
      : undefined,
    sku: readField('sku', cell =>
      validateValue(skuSchema, parseIdentifier(cell)),
    ),
    categoryName:
      readCategoryName(table, row) ?? readCategoryName(table, productRow),
    stock: readStock(source, row),
    priceTiers: readPriceTiers(source, row),
    depositAmount: readField('depositAmount', cell =>
      parseMoney(cell, notation),
    ),
    bufferMinutes: readField('bufferMinutes', cell =>
      validateValue(
        createItemSchema.shape.bufferMinutes,
        parseCount(cell, notation),
      ),
    ),
    active:
      isArchived === undefined
        ? (readField('active', parseBoolean) ??
          readField('active', parseBoolean, productRow))
        : !isArchived,
  };
}

function assertDescribesItem(
  table: MappedTable,
  row: SheetRow,
  {name, sku}: ItemRow,
): void {
  if (sku) {
    return;
  }
  if (!name) {
    throw new RowRejection('This row has no name or SKU');
  }
  if (TOTAL_ROW_NAME.test(name)) {
    throw new RowRejection(
      `“${name}” looks like a sum of other rows. If it is an item, give it a SKU`,
    );
  }
  if (
    table.mappedColumns.length > 2 &&
    row.cells.filter(cell => cell !== '').length === 1
  ) {
    throw new RowRejection(
      `“${name}” is alone in its row, like a heading or a note. If it is an item, add its units or price`,
    );
  }
}

export function readItemRows(
  source: ItemSource,
  rowErrors: RowError[],
): ItemRow[] {
  const {table} = source;
  const variants = createVariantReader(table);
  return convertRows(table.rows.filter(variants.isItemRow), rowErrors, row => {
    assertRowAligned(table, row);
    const itemRow = readItemRow(source, variants, row);
    assertDescribesItem(table, row, itemRow);
    return itemRow;
  });
}
