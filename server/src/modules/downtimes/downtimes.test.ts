import {MINUTE_MS} from '@dueback/domain/time/constants';
import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({units: 3});
});

const sendDowntime = fields =>
  store.api.send('POST', '/downtimes', {
    locationId: store.location.id,
    itemId: item.id,
    qty: 1,
    ...fields,
  });
const sendResolution = ({id}, fields, api = store.api, headers = undefined) =>
  api.send(
    'POST',
    `/downtimes/${id}/resolve`,
    {resolution: 'back_in_service', qty: 1, ...fields},
    headers,
  );
const listDowntimes = async status =>
  (await store.api.get('/downtimes', {locationId: store.location.id, status}))
    .data;
const getUnits = async () =>
  (await store.api.get(`/items/${item.id}`)).stock[0].units;

describe('maintenance', () => {
  it('blocks a unit indefinitely without an end', async () => {
    await sendDowntime();

    expect(await store.getAvailableUnits(item, 5000)).toBe(2);
  });

  it('blocks a unit only during its interval', async () => {
    await sendDowntime({
      startAt: store.getInstant(24),
      endAt: store.getInstant(48),
    });

    expect(await store.getAvailableUnits(item, 0)).toBe(3);
    expect(await store.getAvailableUnits(item, 24)).toBe(2);
    expect(await store.getAvailableUnits(item, 48)).toBe(3);
  });

  it('moves to the history at its end', async () => {
    await sendDowntime({endAt: store.getInstant(0.05)});

    server.advanceClock(4 * MINUTE_MS);

    expect(await listDowntimes('open')).toEqual([]);
    expect(await listDowntimes('ended')).toHaveLength(1);
  });

  it('refuses an end in the past', async () => {
    const {body} = await sendDowntime({endAt: store.getInstant(-1)});

    expect(body.error.details.field).toBe('endAt');
  });

  it('refuses units that are with a customer', async () => {
    await store.createOutOrder(item, {qty: 3});

    expect((await sendDowntime()).body.error.code).toBe(
      'insufficient_availability',
    );
  });

  it('asks before it leaves an order short', async () => {
    await store.createConfirmedOrder(item, {qty: 3, startHours: 24});

    expect((await sendDowntime()).body.error.message).toBe(
      'This leaves 1 order short: #1001.',
    );
  });

  it('asks before a write-off leaves a later order short', async () => {
    const {body: downtime} = await sendDowntime({endAt: store.getInstant(2)});
    await store.createConfirmedOrder(item, {qty: 3, startHours: 24});

    const {body} = await sendResolution(downtime, {resolution: 'written_off'});

    expect(body.error.code).toBe('shortage_unconfirmed');
  });
});

describe('two damaged units', () => {
  let downtime;

  beforeEach(async () => {
    await store.checkInOrder(await store.createOutOrder(item, {qty: 2}), {
      condition: 'damaged',
    });
    [downtime] = await listDowntimes('open');
  });

  it('are listed with their order', () => {
    expect(downtime).toMatchObject({
      qty: 2,
      cause: 'damaged',
      itemName: 'City bike',
      orderNumber: '1001',
    });
  });

  it('return to service in part', async () => {
    await sendResolution(downtime);

    expect(await store.getAvailableUnits(item)).toBe(2);
    expect(await listDowntimes('open')).toMatchObject([{qty: 1}]);
    expect(await listDowntimes('ended')).toMatchObject([
      {qty: 1, resolution: 'back_in_service', resolvedByName: 'Ada Admin'},
    ]);
  });

  it('leave the stock when written off', async () => {
    await sendResolution(downtime, {resolution: 'written_off', qty: 2});

    expect(await getUnits()).toBe(1);
    expect(await store.getAvailableUnits(item)).toBe(1);
  });

  it('are written off once by concurrent requests', async () => {
    const writeOff = {resolution: 'written_off', qty: 2};

    await Promise.all([
      sendResolution(downtime, writeOff),
      sendResolution(downtime, writeOff),
    ]);

    expect(await getUnits()).toBe(1);
  });

  it('are resolved once for a repeated idempotency key', async () => {
    await sendResolution(downtime, {}, store.api, {'Idempotency-Key': 'key-1'});
    await sendResolution(downtime, {}, store.api, {'Idempotency-Key': 'key-1'});

    expect(await store.getAvailableUnits(item)).toBe(2);
  });

  it('cannot be written off by staff', async () => {
    const {api} = await createStaff(server, store);

    expect(
      (await sendResolution(downtime, {resolution: 'written_off'}, api)).status,
    ).toBe(403);
  });
});
