import {DAY_MS} from '@dueback/domain/time/constants';
import {sql} from 'kysely';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildInvitation} from '../../../test/api/invitationFixture';
import {createStore} from '../../../test/api/storeFixture';
import {createStorefront} from '../../../test/api/storefrontFixture';
import {countRunningStatements, holdOrderLock} from '../../test/databaseLocks';
import {setUpTestServer} from '../../test/testServer';
import {createId} from '../database/ids';
import {MAIL_JOB_TYPE} from '../mail/mailQueue';
import {JOB_HANDLERS} from './jobHandlers';
import {pruneExpiredRows} from './pruning';

const server = setUpTestServer();
let store;
let item;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem();
});

const pruneAfterDays = dayCount =>
  pruneExpiredRows(
    {
      ...server.context,
      getCurrentTime: () => new Date(Date.now() + dayCount * DAY_MS),
    },
    new AbortController().signal,
  );

async function countRows(table) {
  const {rowCount} = await server.context.database
    .selectFrom(table)
    .select(sql`count(*)`.as('rowCount'))
    .where('businessId', '=', store.login.business.id)
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** The job is due tomorrow, so the server's worker does not claim it. */
const buildJob = type => ({
  id: createId(),
  businessId: store.login.business.id,
  type,
  payloadJson: '{}',
  attemptCount: 1,
  runAt: new Date(Date.now() + DAY_MS),
  createdAt: new Date(),
});

const insertJobs = types =>
  server.context.database
    .insertInto('jobs')
    .values(types.map(buildJob))
    .execute();

describe.each([
  {
    table: 'sessions',
    retainedDays: 59,
    expiredDays: 61,
    createRow: async () => {},
  },
  {
    table: 'passwordResets',
    retainedDays: 0,
    expiredDays: 1,
    createRow: () =>
      server.anonymousApi.post('/auth/forgot-password', {
        email: store.login.user.email,
      }),
  },
  {
    table: 'invitations',
    retainedDays: 36,
    expiredDays: 38,
    createRow: () => store.api.post('/invitations', buildInvitation(store)),
  },
  {
    table: 'idempotencyKeys',
    retainedDays: 29,
    expiredDays: 31,
    createRow: () => store.createDraft(item),
  },
  {
    table: 'orderEvents',
    retainedDays: 6,
    expiredDays: 8,
    createRow: () => store.createConfirmedOrder(item),
  },
  {
    table: 'jobs',
    retainedDays: 2,
    expiredDays: 4,
    createRow: () => insertJobs([MAIL_JOB_TYPE]),
  },
  {
    table: 'reservations',
    retainedDays: 2,
    expiredDays: 4,
    createRow: () => store.createConfirmedOrder(item),
  },
  {
    table: 'orders',
    retainedDays: 29,
    expiredDays: 31,
    createRow: () => store.createDraft(item),
  },
])('a row of $table', ({table, retainedDays, expiredDays, createRow}) => {
  it(`is kept after ${retainedDays} days`, async () => {
    await createRow();

    await pruneAfterDays(retainedDays);

    expect(await countRows(table)).toBeGreaterThan(0);
  });

  it(`is deleted after ${expiredDays} days`, async () => {
    await createRow();

    await pruneAfterDays(expiredDays);

    expect(await countRows(table)).toBe(0);
  });
});

describe('after a year, pruning keeps', () => {
  it.each(Object.keys(JOB_HANDLERS).filter(type => type !== MAIL_JOB_TYPE))(
    'a job of type %s',
    async type => {
      await insertJobs([type]);

      await pruneAfterDays(365);

      expect(await countRows('jobs')).toBe(1);
    },
  );

  it('the reservation of a unit that is still out', async () => {
    await store.createOutOrder(item);

    await pruneAfterDays(365);

    expect(await countRows('reservations')).toBe(1);
  });

  it('a draft whose payment failed', async () => {
    const order = await store.payOrder(await store.createDraft(item), {
      method: 'card',
    });
    await store.api.post(`/payments/${order.payments[0].id}/cancel`);

    await pruneAfterDays(365);

    expect(await countRows('orders')).toBe(1);
  });

  it('an unpaid online order', async () => {
    const storefront = await createStorefront(store, item);
    await storefront.postOrder({payment: null});

    await pruneAfterDays(365);

    expect(await countRows('orders')).toBe(1);
  });

  it('a draft that changes while the deletion waits for its lock', async () => {
    const draft = await store.createDraft(item);
    const transaction = await holdOrderLock(server.context.database, draft);
    const pruningPromise = pruneAfterDays(365);
    await expect
      .poll(() =>
        countRunningStatements(server.context.database, 'delete from `orders`'),
      )
      .toBe(1);

    await transaction
      .updateTable('orders')
      .set({updatedAt: new Date(Date.now() + 365 * DAY_MS)})
      .where('id', '=', draft.id)
      .execute();
    await transaction.commit().execute();
    await pruningPromise;

    expect(await countRows('orders')).toBe(1);
  });
});

it('keeps the reservation of a returned unit during its buffer', async () => {
  const bufferedItem = await store.createItem({bufferMinutes: 43_200});
  await store.checkInOrder(await store.createOutOrder(bufferedItem));

  await pruneAfterDays(29);

  expect(await countRows('reservations')).toBe(1);
});

it('reserves again when an uncollected order gets new dates', async () => {
  const order = await store.createConfirmedOrder(item, {startHours: -240});
  await pruneAfterDays(0);

  await store.api.patch(`/orders/${order.id}`, {
    version: order.version,
    startAt: store.getInstant(24),
    endAt: store.getInstant(48),
  });

  expect(await store.getAvailableUnits(item, 24)).toBe(2);
});

it('deletes a backlog of many batches from three instances at once', async () => {
  await insertJobs(Array(1500).fill(MAIL_JOB_TYPE));

  await Promise.all([pruneAfterDays(4), pruneAfterDays(4), pruneAfterDays(4)]);

  expect(await countRows('jobs')).toBe(0);
});
