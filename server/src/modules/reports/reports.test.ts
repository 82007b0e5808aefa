import {beforeEach, describe, expect, it} from 'vitest';

import {buildCheckin, createStore} from '../../../../test/api/storeFixture';
import {createReportStore} from '../../../test/reportFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';
import {reportRoutes} from './reportRoutes';

const server = setUpTestServer();
let store;
let item;

beforeEach(async () => {
  store = await createReportStore(server, {taxRatePct: 10});
  item = await store.createItem({units: 20, depositAmount: 5000});
});

const updateLocation = fields =>
  store.api.patch(`/locations/${store.location.id}`, fields);

describe('GET /reports', () => {
  it('sums the confirmed orders of a day without deposits', async () => {
    await store.createDraft(item);
    await store.createConfirmedOrder(item);
    await store.createConfirmedOrder(item, {
      manualDiscount: {type: 'fixed', value: 500},
    });

    expect(await store.getSales('day')).toMatchObject([
      {
        groupKey: `${store.year}-01-31`,
        orderCount: 2,
        netSales: 3500,
        discountTotal: 500,
        tax: 350,
        commission: 0,
      },
    ]);
  });

  it('groups by coupon code', async () => {
    await store.api.post('/coupons', {
      code: 'SAVE10',
      type: 'percent',
      value: 10,
    });
    await store.createConfirmedOrder(item);
    await store.createConfirmedOrder(item, {couponCode: 'save10'});

    expect(await store.getSales('coupon')).toMatchObject([
      {groupKey: 'SAVE10', orderCount: 1, netSales: 1800, discountTotal: 200},
    ]);
  });

  it('groups by affiliate code', async () => {
    await store.createAffiliate();
    await store.createConfirmedOrder(item, {qty: 5, affiliateCode: 'HOTEL'});

    expect(await store.getSales('affiliate')).toMatchObject([
      {groupKey: 'HOTEL', label: 'Bay Hotel', netSales: 10000, commission: 500},
    ]);
  });

  it('takes included tax out of net sales', async () => {
    await updateLocation({taxRatePct: 20, pricesIncludeTax: true});
    await store.createConfirmedOrder(item, {qty: 6});

    expect(await store.getSales('day')).toMatchObject([
      {netSales: 10000, tax: 2000},
    ]);
  });

  it('dates a sale in the time zone of its location', async () => {
    await updateLocation({timezone: 'Pacific/Auckland'});
    await store.createConfirmedOrder(item);

    expect(await store.getSales('day', {to: '02-01'})).toMatchObject([
      {groupKey: `${store.year}-02-01`},
    ]);
  });

  it('leaves out the sales of other locations', async () => {
    const {id} = await store.createLocation({name: 'Lakeside'});
    await store.createConfirmedOrder(item);

    expect(await store.getSales('day', {locationId: id})).toEqual([]);
  });

  it('counts each of 20 parallel sales once', async () => {
    await Promise.all(
      Array.from({length: 20}, () => store.createConfirmedOrder(item)),
    );

    expect(await store.getSales('channel')).toMatchObject([
      {groupKey: 'in_store', orderCount: 20, netSales: 40000},
    ]);
  });

  it('rejects a range that ends before it starts', async () => {
    const {status, body} = await store.api.send(
      'GET',
      '/reports?groupBy=day&from=2027-06-12&to=2027-06-11',
    );

    expect([status, body.error.details.field]).toEqual([422, 'to']);
  });
});

it('reports tax by the rate of each order', async () => {
  const order = await store.createOutOrder(item);
  await updateLocation({taxRatePct: 8.875});
  await store.createConfirmedOrder(item);
  await store.checkInOrder(order, {condition: 'damaged', damageFee: 700});

  expect(await store.getRows('/reports/tax')).toMatchObject([
    {label: 'Harbor Street', taxRatePct: 10, netSales: 2000, tax: 200},
    {taxRatePct: 8.875, netSales: 2000, tax: 178},
    {taxRatePct: 0, netSales: 700, tax: 0},
  ]);
});

it('lists only the orders that hold a deposit', async () => {
  await store.checkInOrder(await store.createOutOrder(item));
  await store.createConfirmedOrder(item);

  expect(
    await store.getRows('/reports/held-deposits', {
      locationId: store.location.id,
    }),
  ).toMatchObject([{orderNumber: '1002', depositHeld: 5000}]);
});

describe('the employee report', () => {
  it('attributes each action to the employee who took it', async () => {
    const staff = await createStaff(server, store);
    const order = await store.createConfirmedOrder(item, {
      manualDiscount: {type: 'fixed', value: 500},
    });
    await staff.api.post(`/orders/${order.id}/cancel`);

    expect(await store.getRows('/reports/employees')).toMatchObject([
      {label: 'Ada Admin', manualDiscountAmount: 500, refundedAmount: 0},
      {label: 'Sam Staff', manualDiscountAmount: 0, refundedAmount: 1650},
    ]);
  });

  it('sums the waived part of a late fee', async () => {
    const order = await store.createOutOrder(item);
    const api = await store.advanceClockTo('02-01T15:00');
    await api.post(
      `/orders/${order.id}/checkin`,
      buildCheckin(order, {lateFee: 400}),
    );

    expect(
      await store.getRows('/reports/employees', {from: '02-01'}),
    ).toMatchObject([{waivedAmount: 1100, refundedAmount: 0}]);
  });
});

describe('access', () => {
  it('is refused to staff', async () => {
    const staff = await createStaff(server, store);

    const responses = await Promise.all(
      reportRoutes.map(({path}) => staff.api.send('GET', path)),
    );

    expect(new Set(responses.map(({status}) => status))).toEqual(
      new Set([403]),
    );
  });

  it('is refused for the location of another business', async () => {
    const {location} = await createStore(server.apiUrl);
    const affiliate = await store.createAffiliate();
    const query = `from=2027-06-12&to=2027-06-12&affiliateId=${affiliate.id}&locationId=${location.id}`;
    const paths = [
      '/reports/tax',
      '/reports/tax.csv',
      '/reports/tenders.csv',
      '/reports/ledger.csv',
      '/reports/commissions.csv',
      '/reports/held-deposits.csv',
    ];

    const responses = await Promise.all(
      paths.map(path => store.api.send('GET', `${path}?${query}`)),
    );

    expect(new Set(responses.map(({status}) => status))).toEqual(
      new Set([404]),
    );
  });
});
