import {createCustomerSchema} from '@dueback/domain/api/customers';
import {nameSchema} from '@dueback/domain/api/fields';
import type {CustomerField} from '@dueback/domain/imports/fields';

import {
  assertRowAligned,
  type CellParser,
  findColumn,
  readCell,
} from '../cells/readCell';
import {validateValue} from '../cells/rowRejection';
import {parseIdentifier, parseLine, parseText} from '../cells/textCells';
import type {MappedTable} from '../columns/mapColumns';
import type {SheetRow} from '../file/sheets';

export const CUSTOMER_FIELDS = ['name', 'email', 'phone', 'notes'] as const;

/** An undefined field is an empty cell. */
export type CustomerRow = {rowNumber: number} & Record<
  (typeof CUSTOMER_FIELDS)[number],
  string | undefined
>;

/** Beside only a first or only a last name, a "Name" column holds the other part unless it contains both. */
function readName(table: MappedTable, row: SheetRow): string | undefined {
  const readPart = (field: CustomerField): string =>
    readCell(row, findColumn(table, field), parseLine) ?? '';
  const name = readPart('name');
  const isFullName =
    name && findColumn(table, 'firstName') && findColumn(table, 'lastName');
  const [firstName, lastName] = [
    readPart('firstName'),
    readPart('lastName'),
  ].map(part => (isFullName || name.includes(part) ? '' : part));
  const fullName =
    [firstName, name, lastName].filter(Boolean).join(' ') ||
    readPart('company');
  return fullName
    ? validateValue(nameSchema, fullName, 'The name is too long. ')
    : undefined;
}

export function readCustomerRow(
  table: MappedTable,
  row: SheetRow,
): CustomerRow {
  function readField(
    field: 'email' | 'phone' | 'notes',
    parseCell: CellParser<string>,
  ): string | undefined {
    return readCell(
      row,
      findColumn(table, field),
      cell =>
        validateValue(createCustomerSchema.shape[field], parseCell(cell)) ??
        undefined,
    );
  }

  assertRowAligned(table, row);
  return {
    rowNumber: row.rowNumber,
    name: readName(table, row),
    email: readField('email', parseLine),
    phone: readField('phone', parseIdentifier),
    notes: readField('notes', parseText),
  };
}
