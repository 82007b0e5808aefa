import type {RowError} from '@dueback/domain/api/imports';
import {PRICE_FIELD_BY_UNIT} from '@dueback/domain/imports/fields';
import {formatMoney} from '@dueback/domain/money/currency';
import type {TableColumn} from '@dueback/domain/tableColumns';
import {formatCount} from '@dueback/domain/text';

import type {BusinessScope} from '../../../context';
import {getBusiness} from '../../businesses/businessRepository';
import {listItemColumns} from '../../exports/exportColumns';
import type {NumberNotation} from '../cells/numberCells';
import {inferNumberNotation} from '../cells/numberNotation';
import {collapseWhitespace} from '../cells/textCells';
import {
  assertAnyField,
  createMappingError,
  type MappedColumn,
  type MappedTable,
} from '../columns/mapColumns';
import {findHeaderCurrencySign} from '../columns/matchHeaders';
import {filterByOutcome, type ImportPlan, type PlannedRow} from '../importPlan';
import {
  type CatalogueItem,
  findCollationKeys,
  iterateCatalogue,
  listCategories,
} from './catalogueRepository';
import {listReducedStock} from './itemChanges';
import type {ImportScope} from './itemImportRepository';
import {
  DEFAULT_CATEGORY_NAME,
  matchItems,
  type StoredCatalogue,
} from './matchItems';
import {type ImportLocations, type ItemRow, readItemRows} from './readItemRows';
import {findShortageWarning} from './shortageWarning';

const MONEY_FIELDS: readonly string[] = [
  ...Object.values(PRICE_FIELD_BY_UNIT),
  'depositAmount',
];
const LOCATION_HEADER =
  /^(?:(?:units|\w+ price) at|(?:current|new) quantity) /i;

async function loadCatalogue(
  scope: BusinessScope,
  rows: readonly ItemRow[],
): Promise<StoredCatalogue> {
  const items: CatalogueItem[] = [];
  for await (const batch of iterateCatalogue(scope)) {
    items.push(...batch);
  }
  const categories = await listCategories(scope);
  const keyByText = await findCollationKeys(scope, [
    DEFAULT_CATEGORY_NAME,
    ...categories.map(({name}) => collapseWhitespace(name)),
    ...rows.flatMap(({categoryName}) => categoryName ?? []),
    ...[...items, ...rows].flatMap(({sku}) => sku ?? []),
  ]);
  return {items, categories, getKey: text => keyByText.get(text) ?? text};
}

function assertHeaderCurrencies(
  table: MappedTable,
  moneyColumns: readonly MappedColumn[],
  notation: NumberNotation,
): void {
  for (const {header, location} of moneyColumns) {
    const sign = findHeaderCurrencySign(header);
    if (sign && !location && !notation.currencySigns.has(sign)) {
      throw createMappingError(
        table,
        `The column “${header}” is in ${sign}, but your prices are in ${notation.currency}.`,
      );
    }
  }
}

function listWarnings(
  table: MappedTable,
  rows: readonly PlannedRow<CatalogueItem>[],
): string[] {
  const warnings: string[] = [];
  const skippedHeaders = table.columns
    .filter(
      ({header, sample, target}) =>
        sample && !target && LOCATION_HEADER.test(header),
    )
    .map(({header}) => `“${header}”`);
  if (skippedHeaders.length > 0) {
    warnings.push(
      `Skipped until you choose a location for the column: ${skippedHeaders.join(', ')}.`,
    );
  }
  const unpricedCount = filterByOutcome(rows, 'created').filter(
    ({after}) => after.priceTiers.length === 0,
  ).length;
  if (unpricedCount > 0) {
    warnings.push(
      `${formatCount(unpricedCount, 'new item')} can’t be rented until you set a price.`,
    );
  }
  return warnings;
}

/** Omits the zero that a count or deposit has by default. A price of zero is shown. */
function formatItemValues(
  item: CatalogueItem,
  columns: readonly TableColumn<CatalogueItem>[],
  currency: string,
): Map<string, string> {
  const values = new Map<string, string>();
  for (const {header, type, getValue} of columns) {
    const value = getValue(item);
    if (value || (value === 0 && header.includes(' price'))) {
      values.set(
        header,
        type === 'money' ? formatMoney(Number(value), currency) : String(value),
      );
    }
  }
  return values;
}

export async function planItemImport(
  scope: ImportScope,
  table: MappedTable,
  importLocations: ImportLocations,
): Promise<ImportPlan<CatalogueItem>> {
  assertAnyField(table, ['name', 'sku']);
  const {currency} = await getBusiness(scope);
  const moneyColumns = table.mappedColumns.filter(({field}) =>
    MONEY_FIELDS.includes(field),
  );
  const {foreignCurrencySign, ...notation} = inferNumberNotation(
    table.rows,
    moneyColumns,
    currency,
  );
  assertHeaderCurrencies(table, moneyColumns, notation);

  const rowErrors: RowError[] = [];
  const itemRows = readItemRows(
    {table, notation, ...importLocations},
    rowErrors,
  );
  const rows = matchItems(
    itemRows,
    await loadCatalogue(scope, itemRows),
    rowErrors,
  );

  const warnings = listWarnings(table, rows);
  const shortageWarning = await findShortageWarning(
    scope,
    rows.flatMap(listReducedStock),
  );
  if (shortageWarning) {
    warnings.unshift(shortageWarning);
  }
  if (foreignCurrencySign) {
    warnings.unshift(
      `This file’s amounts are marked ${foreignCurrencySign}. They are read as ${currency}, without conversion.`,
    );
  }
  const columns = listItemColumns(importLocations.locations);
  return {
    rows,
    rowErrors,
    warnings,
    foreignCurrencySign,
    formatValues: item => formatItemValues(item, columns, currency),
  };
}
