import type {Customer} from '@dueback/domain/api/customers';

import type {BusinessScope} from '../../../context';
import {
  insertCustomers,
  selectCustomers,
  selectPhoneCandidateIds,
} from '../../customers/customerRepository';
import {
  deleteSearchTerms,
  insertSearchTerms,
} from '../../customers/customerSearchRepository';
import {iterateBatches} from '../batches';
import {updateChangedFields} from '../bulkUpdateRepository';
import {filterByOutcome, type PlannedRow} from '../importPlan';
import {CUSTOMER_FIELDS, type CustomerRow} from './readCustomerRow';

const SEARCHED_FIELDS = ['name', 'email', 'phone'] as const;

/** Returns the customers who share a name, an e-mail address or a phone number with one of `rows`. */
export async function findCandidateCustomers(
  scope: BusinessScope,
  rows: readonly CustomerRow[],
): Promise<Customer[]> {
  const customerById = new Map<string, Customer>();
  for (const field of SEARCHED_FIELDS) {
    const values = new Set(rows.flatMap(row => row[field] ?? []));
    for (const batch of iterateBatches([...values])) {
      const query =
        field === 'phone'
          ? selectCustomers(scope).where(
              'id',
              'in',
              selectPhoneCandidateIds(scope, batch),
            )
          : selectCustomers(scope).where(field, 'in', batch);
      for (const customer of await query.execute()) {
        customerById.set(customer.id, customer);
      }
    }
  }
  return [...customerById.values()];
}

/** Skips a customer who was erased since the rows were planned. */
async function updateCustomers(
  transaction: BusinessScope,
  rows: readonly PlannedRow<Customer>[],
): Promise<void> {
  const lockCustomers = (lockedRows: typeof rows): Promise<Customer[]> =>
    selectCustomers(transaction)
      .where(
        'id',
        'in',
        lockedRows.map(({after}) => after.id),
      )
      .forUpdate()
      .execute();

  const lockedIds = new Set((await lockCustomers(rows)).map(({id}) => id));
  await updateChangedFields(
    transaction,
    'customers',
    CUSTOMER_FIELDS,
    rows.filter(({after}) => lockedIds.has(after.id)),
  );

  const reindexedRows = rows.filter(({before, after}) =>
    SEARCHED_FIELDS.some(field => before?.[field] !== after[field]),
  );
  if (reindexedRows.length > 0) {
    await deleteSearchTerms(
      transaction,
      reindexedRows.map(({after}) => after.id),
    );
    await insertSearchTerms(transaction, await lockCustomers(reindexedRows));
  }
}

/** Updates come last, because an order for a locked customer waits for the commit. */
export async function writeCustomers(
  transaction: BusinessScope,
  rows: readonly PlannedRow<Customer>[],
): Promise<void> {
  for (const batch of iterateBatches(filterByOutcome(rows, 'created'))) {
    await insertCustomers(
      transaction,
      batch.map(({after}) => after),
    );
  }
  for (const batch of iterateBatches(filterByOutcome(rows, 'updated'))) {
    await updateCustomers(transaction, batch);
  }
}
