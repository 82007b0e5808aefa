import type {Customer} from '@dueback/domain/api/customers';
import type {RowError} from '@dueback/domain/api/imports';
import {groupBy} from '@dueback/domain/collections';
import {isSamePhoneNumber} from '@dueback/domain/customers/phoneNumbers';
import {getPhoneSearchTerm} from '@dueback/domain/customers/searchTerms';

import {createId} from '../../../database/ids';
import {convertRows, RowRejection} from '../cells/rowRejection';
import {collapseWhitespace, getNameKey, mergeText} from '../cells/textCells';
import type {PlannedRow} from '../importPlan';
import {CUSTOMER_FIELDS, type CustomerRow} from './readCustomerRow';

type CustomerValues = Customer | CustomerRow;

function serializeValues(values: CustomerValues): string {
  return CUSTOMER_FIELDS.map(field =>
    collapseWhitespace(values[field] ?? ''),
  ).join('\n');
}

function getIndexKeys({
  name,
  email,
  phone,
}: CustomerValues): Record<'email' | 'phone' | 'name' | 'nameOnly', string> {
  const nameKey = getNameKey(name ?? '');
  return {
    email: email ? `email ${email}` : '',
    phone: phone ? `phone ${getPhoneSearchTerm(phone)} ${nameKey}` : '',
    name: `name ${nameKey}`,
    nameOnly: `nameOnly ${nameKey}`,
  };
}

/** The customers as they are after the rows planned so far. */
class CustomerIndex {
  private readonly customersByKey = new Map<string, Customer[]>();

  addCustomer(customer: Customer): void {
    for (const key of this.listKeys(customer)) {
      const customers = this.getCustomers(key);
      customers.push(customer);
      this.customersByKey.set(key, customers);
    }
  }

  removeCustomer(customer: Customer): void {
    for (const key of this.listKeys(customer)) {
      this.customersByKey.set(
        key,
        this.getCustomers(key).filter(({id}) => id !== customer.id),
      );
    }
  }

  /** Matches by e-mail address, else by phone number with name, else by name when either side has no contact details. */
  findMatches(row: CustomerRow): Customer[] {
    const keys = getIndexKeys(row);
    const emailMatches = this.getCustomers(keys.email);
    if (emailMatches.length > 0) {
      const nameMatches = emailMatches.filter(
        customer => getIndexKeys(customer).name === keys.name,
      );
      return nameMatches.length > 0 ? nameMatches : emailMatches;
    }
    const phoneMatches = this.getCustomers(keys.phone).filter(
      ({email, phone}) =>
        !(email && row.email) &&
        isSamePhoneNumber(phone ?? '', row.phone ?? ''),
    );
    if (phoneMatches.length > 0) {
      return phoneMatches;
    }
    return this.getCustomers(
      row.email || row.phone ? keys.nameOnly : keys.name,
    );
  }

  private getCustomers(key: string): Customer[] {
    return this.customersByKey.get(key) ?? [];
  }

  private listKeys(customer: Customer): string[] {
    const {email, phone, name, nameOnly} = getIndexKeys(customer);
    return email || phone
      ? [email, phone, name].filter(Boolean)
      : [name, nameOnly];
  }
}

function mergeCustomer(
  row: CustomerRow,
  before: Customer | undefined,
  businessId: string,
): PlannedRow<Customer> {
  const name = mergeText(before?.name ?? null, row.name);
  if (!name) {
    throw new RowRejection('A new customer needs a name');
  }
  const after: Customer = {
    id: before?.id ?? createId(),
    businessId,
    name,
    email: mergeText(before?.email ?? null, row.email),
    phone: mergeText(before?.phone ?? null, row.phone),
    notes: mergeText(before?.notes ?? null, row.notes),
  };
  const change = {rowNumber: row.rowNumber, before, after};
  if (!before) {
    return {...change, outcome: 'created'};
  }
  const hasChanged = CUSTOMER_FIELDS.some(
    field => before[field] !== after[field],
  );
  return {...change, outcome: hasChanged ? 'updated' : 'unchanged'};
}

/** Each customer belongs to one row. The most specific rows are matched first, so that a second import finds the same pairs. */
export function matchCustomers(
  rows: readonly CustomerRow[],
  storedCustomers: readonly Customer[],
  businessId: string,
  rowErrors: RowError[],
): PlannedRow<Customer>[] {
  const index = new CustomerIndex();
  storedCustomers.forEach(customer => index.addCustomer(customer));
  const rowNumberById = new Map<string, number>();

  function planRow(
    row: CustomerRow,
    before: Customer | undefined,
  ): PlannedRow<Customer> {
    const plannedRow = mergeCustomer(row, before, businessId);
    rowNumberById.set(plannedRow.after.id, row.rowNumber);
    if (before) {
      index.removeCustomer(before);
    }
    index.addCustomer(plannedRow.after);
    return plannedRow;
  }

  function findMatch(row: CustomerRow): Customer | undefined {
    const matches = index.findMatches(row);
    const [match, otherMatch] = matches.filter(
      ({id}) => !rowNumberById.has(id),
    );
    const identifier = row.email ?? row.name;
    if (otherMatch) {
      throw new RowRejection(
        `Several of your customers match “${identifier}”. Change the one you mean in Customers`,
      );
    }
    if (!match && matches[0]) {
      throw new RowRejection(
        `“${identifier}” is the same customer as row ${rowNumberById.get(matches[0].id)}`,
      );
    }
    return match;
  }

  const customersByValues = groupBy(storedCustomers, serializeValues);
  const identicalRows = convertRows(rows, rowErrors, row => {
    const customer = customersByValues.get(serializeValues(row))?.pop();
    return customer && planRow(row, customer);
  });
  const identicalRowNumbers = new Set(rowNumberById.values());
  const remainingRows = rows.filter(
    ({rowNumber}) => !identicalRowNumbers.has(rowNumber),
  );
  const otherRows = convertRows(
    [
      ...remainingRows.filter(row => row.email),
      ...remainingRows.filter(row => !row.email && row.phone),
      ...remainingRows.filter(row => !row.email && !row.phone),
    ],
    rowErrors,
    row => planRow(row, findMatch(row)),
  );
  return [...identicalRows, ...otherRows];
}
