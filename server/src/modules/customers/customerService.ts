import type {
  CreateCustomerInput,
  Customer,
  UpdateCustomerInput,
} from '@dueback/domain/api/customers';
import {requireFound} from '@dueback/domain/api/errors';

import type {BusinessContext, BusinessScope} from '../../context';
import {claimIdempotencyKey} from '../../database/idempotency';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {
  findCustomer,
  insertCustomers,
  lockCustomer,
  updateCustomerRow,
} from './customerRepository';

export async function requireCustomer(
  scope: BusinessScope,
  id: string,
): Promise<Customer> {
  return requireFound(await findCustomer(scope, id), 'Customer');
}

/** A repeat with the same idempotency key returns the first request's customer. */
export function createCustomer(
  context: BusinessContext,
  input: CreateCustomerInput,
): Promise<Customer> {
  const customer = {id: createId(), businessId: context.businessId, ...input};
  return runTransaction(context, async transaction => {
    const existingId = await claimIdempotencyKey(transaction, customer.id);
    if (existingId) {
      return requireCustomer(transaction, existingId);
    }
    await insertCustomers(transaction, [customer]);
    return customer;
  });
}

export function updateCustomer(
  scope: BusinessScope,
  id: string,
  input: UpdateCustomerInput,
): Promise<Customer> {
  return runTransaction(scope, async transaction => {
    const customer = {
      ...requireFound(await lockCustomer(transaction, id), 'Customer'),
      ...input,
    };
    await updateCustomerRow(transaction, customer);
    return customer;
  });
}
