import {requireFound} from '@dueback/domain/api/errors';
import {eraseOrderPersonalData} from '@dueback/domain/customers/erasure';

import type {StaffContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {eraseCustomerAgreements} from '../agreements/agreementRepository';
import {loadOrderContext} from '../orders/orderContext';
import {lockOrder} from '../orders/orderRepository';
import {type OrderChange, saveOrder} from '../orders/saveOrder';
import {findCustomerOrderIds} from './customerHistoryRepository';
import {eraseCustomerRow, findCustomerContact} from './customerRepository';

/** Locks every order before any is saved, because saving locks the location's event counter. */
async function prepareOrderChanges(
  transaction: StaffContext,
  customerId: string,
): Promise<OrderChange[]> {
  const changes: OrderChange[] = [];
  for (const orderId of await findCustomerOrderIds(transaction, customerId)) {
    const previous = await lockOrder(transaction, orderId);
    if (previous?.customerId === customerId) {
      changes.push({
        previous,
        current: eraseOrderPersonalData(previous),
        orderContext: await loadOrderContext(transaction, previous.locationId),
      });
    }
  }
  return changes;
}

/** Removes a customer's personal data and keeps their orders. A repeat succeeds. */
export function eraseCustomer(
  context: StaffContext,
  id: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    requireFound(await findCustomerContact(transaction, id), 'Customer');
    await eraseCustomerRow(transaction, id, transaction.getCurrentTime());
    const orderChanges = await prepareOrderChanges(transaction, id);
    await eraseCustomerAgreements(transaction, id);
    for (const change of orderChanges) {
      await saveOrder(transaction, change);
    }
  });
}
