import type {Customer} from '@dueback/domain/api/customers';
import {
  formatFieldLabel,
  LABEL_BY_CUSTOMER_FIELD,
  LABEL_BY_ITEM_FIELD,
  type NamedLocation,
  PRICE_FIELD_BY_UNIT,
} from '@dueback/domain/imports/fields';
import {LABEL_BY_CHANNEL, LABEL_BY_STATUS} from '@dueback/domain/orders/labels';
import {PRICE_UNITS} from '@dueback/domain/pricing/unitPrice';
import {
  createMoneyColumn,
  createNumberColumn,
  createTextColumn,
  type TableColumn,
} from '@dueback/domain/tableColumns';
import {getLocalDateTime} from '@dueback/domain/time/zones';

import {escapeToken} from '../imports/cells/textCells';
import type {CatalogueItem} from '../imports/items/catalogueRepository';
import type {ExportedOrder} from './orderExportRepository';

/** Without `location`, lists the default prices. */
function listPriceColumns(
  location?: NamedLocation,
): TableColumn<CatalogueItem>[] {
  return PRICE_UNITS.toReversed().map(unit => ({
    header: formatFieldLabel(
      LABEL_BY_ITEM_FIELD[PRICE_FIELD_BY_UNIT[unit]],
      location,
    ),
    type: 'money',
    getValue: item =>
      item.priceTiers.find(
        tier =>
          tier.unit === unit && tier.locationId === (location?.id ?? null),
      )?.amount ?? null,
  }));
}

function createUnitsColumn(
  location: NamedLocation,
): TableColumn<CatalogueItem> {
  return {
    header: formatFieldLabel(LABEL_BY_ITEM_FIELD.units, location),
    type: 'number',
    getValue: item =>
      item.stock.find(entry => entry.locationId === location.id)?.units ?? 0,
  };
}

export function listItemColumns(
  locations: readonly NamedLocation[],
): TableColumn<CatalogueItem>[] {
  return [
    createTextColumn(LABEL_BY_ITEM_FIELD.name, 'name'),
    {
      header: LABEL_BY_ITEM_FIELD.sku,
      type: 'text',
      getValue: item => escapeToken(item.sku),
    },
    createTextColumn(LABEL_BY_ITEM_FIELD.category, 'categoryName'),
    ...locations.map(createUnitsColumn),
    ...listPriceColumns(),
    createMoneyColumn(LABEL_BY_ITEM_FIELD.depositAmount, 'depositAmount'),
    createNumberColumn(LABEL_BY_ITEM_FIELD.bufferMinutes, 'bufferMinutes'),
    {
      header: LABEL_BY_ITEM_FIELD.active,
      type: 'text',
      getValue: item => (item.active ? 'Yes' : 'No'),
    },
    ...locations.flatMap(listPriceColumns),
  ];
}

export const CUSTOMER_COLUMNS: TableColumn<Customer>[] = [
  createTextColumn(LABEL_BY_CUSTOMER_FIELD.name, 'name'),
  createTextColumn(LABEL_BY_CUSTOMER_FIELD.email, 'email'),
  {
    header: LABEL_BY_CUSTOMER_FIELD.phone,
    type: 'text',
    getValue: ({phone}) => phone && escapeToken(phone),
  },
  createTextColumn(LABEL_BY_CUSTOMER_FIELD.notes, 'notes'),
];

function createLocalTimeColumn(
  header: string,
  key: 'createdAt' | 'startAt' | 'endAt' | 'closedAt',
): TableColumn<ExportedOrder> {
  return {
    header,
    type: 'localDateTime',
    getValue: order =>
      order[key] && getLocalDateTime(order[key], order.timezone),
  };
}

export const ORDER_COLUMNS: TableColumn<ExportedOrder>[] = [
  createNumberColumn('Order', 'number'),
  createTextColumn('Location', 'locationName'),
  {
    header: 'Status',
    type: 'text',
    getValue: order => LABEL_BY_STATUS[order.status],
  },
  {
    header: 'Channel',
    type: 'text',
    getValue: order => LABEL_BY_CHANNEL[order.channel],
  },
  createTextColumn('Online reference', 'externalRef'),
  createLocalTimeColumn('Created', 'createdAt'),
  createLocalTimeColumn('From', 'startAt'),
  createLocalTimeColumn('Due back', 'endAt'),
  createLocalTimeColumn('Closed', 'closedAt'),
  createTextColumn('Customer', 'customerName'),
  createTextColumn('E-mail', 'email'),
  createTextColumn('Phone', 'phone'),
  createTextColumn('Items', 'lineSummary'),
  createMoneyColumn('Subtotal', 'subtotal'),
  createMoneyColumn('Discounts', 'discountTotal'),
  createMoneyColumn('Tax', 'tax'),
  createMoneyColumn('Total', 'total'),
  createMoneyColumn('Fees and credits', 'adjustmentTotal'),
  createMoneyColumn('Balance due', 'balanceDue'),
  createMoneyColumn('Deposit', 'deposit'),
  createMoneyColumn('Deposit held', 'depositHeld'),
  createTextColumn('Notes', 'notes'),
];
