import type {
  CreateCustomerInput,
  Customer,
  UpdateCustomerInput,
} from '@dueback/domain/api/customers';
import {requireFound} from '@dueback/domain/api/errors';

import type {BusinessScope} from '../../context';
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

export async function createCustomer(
  scope: BusinessScope,
  input: CreateCustomerInput,
): Promise<Customer> {
  const customer = {id: createId(), businessId: scope.businessId, ...input};
  await runTransaction(scope, transaction =>
    insertCustomers(transaction, [customer]),
  );
  return customer;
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
