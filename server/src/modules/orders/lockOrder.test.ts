import {sql} from 'kysely';
import {expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';
import {lockCoupon} from '../promotions/couponRepository';

const server = setUpTestServer();

async function countRunningCouponQueries() {
  const {rows} = await sql`
    select id from information_schema.processlist
    where db = database() and id <> connection_id()
      and (info like '%coupon%for update' or info like 'insert%coupon%')`.execute(
    server.context.database,
  );
  return rows.length;
}

it('leaves the order counter unlocked while a new order waits for its coupon', async () => {
  const store = await createStore(server.apiUrl);
  const item = await store.createItem();
  const {id, businessId} = await store.api.post('/coupons', {
    code: 'SAVE10',
    type: 'percent',
    value: 10,
  });
  await store.createDraft(item);
  let pendingDraft;

  const unlockedCounters = await server.context.database
    .transaction()
    .execute(async database => {
      await lockCoupon({database, businessId}, id);
      pendingDraft = store.createDraft(item, {couponCode: 'SAVE10'});
      await expect.poll(countRunningCouponQueries, {timeout: 20_000}).toBe(1);
      return database
        .selectFrom('counters')
        .select('name')
        .forUpdate()
        .skipLocked()
        .execute();
    });
  await pendingDraft;

  expect(unlockedCounters).toContainEqual({name: 'orders'});
});
