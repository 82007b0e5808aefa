import type {FinalState} from './finalState';

export async function checkPendingWork({
  database,
  orders,
}: FinalState): Promise<string[]> {
  const jobs = await database.selectFrom('jobs').selectAll().execute();
  const locks = await database.selectFrom('readerLocks').selectAll().execute();
  return [
    ...jobs.map(
      job => `Job ${job.type} remains after ${job.attemptCount} attempts`,
    ),
    ...locks
      .filter(lock => lock.paymentOrderId || lock.refundTenderId)
      .map(lock => `Reader ${lock.readerId} is still locked`),
    ...orders
      .filter(order => order.refundDue > 0)
      .map(order => `Order ${order.number}: refundDue is ${order.refundDue}`),
    ...orders.flatMap(({number, tenders}) =>
      tenders
        .filter(
          tender => tender.status === 'pending' || tender.isOutcomeUnknown,
        )
        .map(
          ({processor, type}) =>
            `Order ${number}: a ${processor} ${type} has no final outcome`,
        ),
    ),
  ];
}
