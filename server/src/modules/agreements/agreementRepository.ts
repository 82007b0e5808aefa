import type {Agreement} from '@dueback/domain/documents/agreement';
import type {OrderRecord} from '@dueback/domain/orders/types';

import type {BusinessScope} from '../../context';
import {hashText} from '../../secrets';

export async function insertAgreement(
  {database, businessId}: BusinessScope,
  order: OrderRecord,
  {summary, terms, signer, signedAt}: Agreement,
): Promise<void> {
  const termsHash = hashText(terms);
  await database
    .insertInto('agreementTerms')
    .ignore()
    .values({businessId, termsHash, terms})
    .execute();
  await database
    .insertInto('agreements')
    .values({
      businessId,
      orderId: order.id,
      orderVersion: order.version,
      customerId: order.customerId,
      termsHash,
      summaryJson: JSON.stringify(summary),
      signerJson: JSON.stringify(signer),
      signedAt: new Date(signedAt),
    })
    .execute();
}

export async function findLatestAgreement(
  {database, businessId}: BusinessScope,
  orderId: string,
): Promise<Agreement | undefined> {
  const row = await database
    .selectFrom('agreements')
    .innerJoin('agreementTerms', join =>
      join
        .onRef('agreementTerms.businessId', '=', 'agreements.businessId')
        .onRef('agreementTerms.termsHash', '=', 'agreements.termsHash'),
    )
    .select(['summaryJson', 'terms', 'signerJson', 'signedAt'])
    .where('agreements.businessId', '=', businessId)
    .where('orderId', '=', orderId)
    .orderBy('orderVersion', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (
    row && {
      summary: JSON.parse(row.summaryJson),
      terms: row.terms,
      signer: row.signerJson === null ? null : JSON.parse(row.signerJson),
      signedAt: row.signedAt.toISOString(),
    }
  );
}

/** Erases the names and signatures on orders that are the customer's now, or were when signed. */
export async function eraseCustomerAgreements(
  {database, businessId}: BusinessScope,
  customerId: string,
): Promise<void> {
  const erasure = database
    .updateTable('agreements')
    .set({signerJson: null})
    .where('businessId', '=', businessId);
  await erasure.where('customerId', '=', customerId).execute();

  // MariaDB scans the whole table for an UPDATE with an IN subquery.
  const orders = await database
    .selectFrom('orders')
    .select('id')
    .where('businessId', '=', businessId)
    .where('customerId', '=', customerId)
    .execute();
  if (orders.length > 0) {
    const orderIds = orders.map(order => order.id);
    await erasure.where('orderId', 'in', orderIds).execute();
  }
}
