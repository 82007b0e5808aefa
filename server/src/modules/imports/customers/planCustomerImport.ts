import type {Customer} from '@dueback/domain/api/customers';
import type {RowError} from '@dueback/domain/api/imports';
import {LABEL_BY_CUSTOMER_FIELD} from '@dueback/domain/imports/fields';

import type {BusinessScope} from '../../../context';
import {convertRows} from '../cells/rowRejection';
import {collapseWhitespace} from '../cells/textCells';
import {assertAnyField, type MappedTable} from '../columns/mapColumns';
import type {ImportPlan} from '../importPlan';
import {findCandidateCustomers} from './customerImportRepository';
import {matchCustomers} from './matchCustomers';
import {CUSTOMER_FIELDS, readCustomerRow} from './readCustomerRow';

function formatValues(customer: Customer): Map<string, string> {
  return new Map(
    CUSTOMER_FIELDS.filter(field => customer[field]).map(field => [
      LABEL_BY_CUSTOMER_FIELD[field],
      collapseWhitespace(customer[field] ?? ''),
    ]),
  );
}

export async function planCustomerImport(
  scope: BusinessScope,
  table: MappedTable,
): Promise<ImportPlan<Customer>> {
  assertAnyField(table, ['name', 'firstName', 'lastName', 'company', 'email']);
  const rowErrors: RowError[] = [];
  const customerRows = convertRows(table.rows, rowErrors, row =>
    readCustomerRow(table, row),
  );
  const storedCustomers = await findCandidateCustomers(scope, customerRows);
  const rows = matchCustomers(
    customerRows,
    storedCustomers,
    scope.businessId,
    rowErrors,
  );
  return {
    rows,
    rowErrors,
    warnings: [],
    foreignCurrencySign: null,
    formatValues,
  };
}
