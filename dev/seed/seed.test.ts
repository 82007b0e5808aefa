import {ORDER_TABS} from '@dueback/domain/orders/listing';
import {sql} from 'kysely';
import {beforeAll, describe, expect, it} from 'vitest';

import {setUpTestServer} from '../../server/test/testServer';
import {ApiClient} from '../apiClient';
import {TEST_LOGINS, TEST_PASSWORD} from './logins';
import {seedEmptyDatabase} from './seed';

describe('seedEmptyDatabase', () => {
  const server = setUpTestServer();
  let api;
  let locationId;

  const runSeed = () =>
    seedEmptyDatabase(server.context.config, server.context.logger);

  async function listOrders(statusFilter) {
    return (await api.get('/orders', {locationId, statusFilter})).data;
  }

  /** Omits `jobs`, which the running server changes. */
  async function readTableChecksums() {
    const {database} = server.context;
    const tables = (await database.introspection.getTables())
      .filter(({name}) => name !== 'jobs')
      .map(({name}) => sql.table(name));
    const {rows} = await sql`checksum table ${sql.join(tables)}`.execute(
      database,
    );
    return rows;
  }

  beforeAll(async () => {
    await runSeed();
    const {accessToken} = await server.anonymousApi.post('/auth/login', {
      email: TEST_LOGINS.admin.email,
      password: TEST_PASSWORD,
    });
    api = new ApiClient(server.apiUrl, accessToken);
    locationId = (await api.get('/locations')).data[0].id;
  }, 300_000);

  it.each(ORDER_TABS)('creates orders for the %s tab', async tab => {
    expect(await listOrders(tab)).not.toEqual([]);
  });

  it('creates one unpaid online order', async () => {
    const orders = await listOrders('upcoming');

    expect(orders.filter(({status}) => status === 'draft')).toMatchObject([
      {channel: 'online'},
    ]);
  });

  it('creates an order with a shortage', async () => {
    expect(await listOrders('upcoming')).toContainEqual(
      expect.objectContaining({hasShortage: true}),
    );
  });

  it('creates a returned order with a balance', async () => {
    expect(await listOrders('unsettled')).toContainEqual(
      expect.objectContaining({status: 'returned', balanceDue: 8000}),
    );
  });

  it('changes nothing on a second run', async () => {
    const expectedChecksums = await readTableChecksums();

    await runSeed();

    expect(await readTableChecksums()).toEqual(expectedChecksums);
  });
});
