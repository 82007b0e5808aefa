import {sumField} from '@dueback/domain/reports/summaries';
import {beforeAll, describe, expect, it} from 'vitest';

import {buildCheckin} from '../../../../test/api/storeFixture';
import {createReportStore} from '../../../test/reportFixture';
import {setUpTestServer} from '../../../test/testServer';

const TWO_DAY_RANGE = {from: '01-31', to: '02-01'};
const server = setUpTestServer();

describe('corrections on the day after three sales', () => {
  let store;
  let affiliate;
  let orders;

  beforeAll(async () => {
    store = await createReportStore(server, {
      taxRatePct: 10,
      timezone: 'America/New_York',
    });
    affiliate = await store.createAffiliate();
    const bike = await store.createItem({depositAmount: 5000});
    const helmet = await store.createItem({name: '=Helmet', sku: '007'});
    const refundedOrder = await store.createOutOrder(bike, {
      qty: 2,
      affiliateCode: 'HOTEL',
    });
    const cancelledOrder = await store.createConfirmedOrder(bike, {
      affiliateCode: 'HOTEL',
    });
    const lateOrder = await store.payOrder(await store.createDraft(helmet), {
      method: 'card',
    });
    await store.api.post(`/payments/${lateOrder.payments[0].id}/complete`, {
      approvalCode: '004217',
    });
    await store.api.post(`/orders/${lateOrder.id}/handover`);

    const api = await store.advanceClockTo('02-01T15:00');
    orders = [
      await api.post(`/orders/${refundedOrder.id}/refunds`, {
        amount: 1100,
        reason: 'Flat tyre',
      }),
      await api.post(`/orders/${cancelledOrder.id}/cancel`, {
        cancellationFee: 300,
      }),
      await api.post(
        `/orders/${lateOrder.id}/checkin`,
        buildCheckin(lateOrder),
      ),
    ];
  });

  it('leave the first day unchanged', async () => {
    expect(await store.getSales('day')).toMatchObject([
      {orderCount: 3, netSales: 8000, tax: 800, commission: 300},
    ]);
  });

  it('count on the second day', async () => {
    expect(await store.getSales('day', {from: '02-01'})).toMatchObject([
      {orderCount: -1, netSales: -1200, tax: -150, commission: -150},
    ]);
  });

  it('keep sales plus tax equal to money kept plus balances due', async () => {
    const [sales] = await store.getSales('channel', TWO_DAY_RANGE);
    const payments = await store.getRows('/reports/payments', TWO_DAY_RANGE);
    const [deposits] = await store.getRows('/reports/deposits', TWO_DAY_RANGE);

    expect({
      salesWithTax: sales.netSales + sales.tax,
      moneyKept: sumField(payments, 'netAmount') - deposits.closingAmount,
      balancesDue: sumField(orders, 'balanceDue'),
    }).toEqual({salesWithTax: 7450, moneyKept: 5800, balancesDue: 1650});
  });

  it.each([
    ['daily', TWO_DAY_RANGE],
    ['monthly', {from: '01-01', to: '12-31'}],
    ['mixed', {from: '01-15', to: '03-15'}],
  ])(
    'keep the %s totals equal to the journal entries',
    async (_name, range) => {
      const sumReport = async (path, field, groupBy = 'channel') =>
        sumField(await store.getRows(path, {...range, groupBy}), field);

      expect({
        ledger: await sumReport('/reports/ledger', 'netSales'),
        sales: await sumReport('/reports', 'netSales'),
        taxRates: await sumReport('/reports/tax', 'netSales'),
        items: await sumReport('/reports/items', 'revenue', 'item'),
        tenders: await sumReport('/reports/tenders', 'amount'),
        payments: await sumReport('/reports/payments', 'netAmount'),
      }).toEqual({
        ledger: 6800,
        sales: 6800,
        taxRates: 6800,
        items: 6800,
        tenders: 15800,
        payments: 15800,
      });
    },
  );

  it('show in the payments by method', async () => {
    expect(
      await store.getRows('/reports/payments', TWO_DAY_RANGE),
    ).toMatchObject([
      {label: 'Cash', receivedAmount: 21600, refundedAmount: 8000},
      {label: 'Card machine', receivedAmount: 2200, refundedAmount: 0},
    ]);
  });

  it('start from the deposits held on the first day', async () => {
    expect(
      await store.getRows('/reports/deposits', {from: '02-01'}),
    ).toMatchObject([
      {
        openingAmount: 15000,
        receivedAmount: 0,
        releasedAmount: 5000,
        closingAmount: 10000,
      },
    ]);
  });

  it('are lines of the commission statement', async () => {
    expect(
      await store.getCsvRecords('/reports/commissions.csv', {
        ...TWO_DAY_RANGE,
        affiliateId: affiliate.id,
      }),
    ).toMatchObject([
      {Order: '1001', Type: 'Sale', Commission: '2.00'},
      {Order: '1002', Type: 'Sale', Commission: '1.00'},
      {Order: '1001', Type: 'Refund', Commission: '-0.50'},
      {Order: '1002', Type: 'Cancellation', Commission: '-1.00'},
      {Order: '1002', Type: 'Cancellation fee', Commission: '0.00'},
    ]);
  });

  it('follow a page that ends within the first day', async () => {
    const {nextCursor} = await store.getReport('/reports/ledger', {
      ...TWO_DAY_RANGE,
      limit: 2,
    });

    const rows = await store.getRows('/reports/ledger', {
      ...TWO_DAY_RANGE,
      cursor: nextCursor,
    });

    expect(rows.map(row => row.kind)).toEqual([
      'sale',
      'refund',
      'cancellation',
      'cancellation_fee',
      'late_fee',
    ]);
  });

  it('leave the exported card payment with its reference in local time', async () => {
    expect(await store.getCsvRecords('/reports/tenders.csv')).toContainEqual({
      'Business date': `${store.year}-01-31`,
      'Local time': `${store.year}-01-31 07:00`,
      Location: 'Harbor Street',
      Order: '1003',
      'Online reference': '',
      Employee: 'Ada Admin',
      Type: 'Payment',
      Method: 'Card machine',
      Reference: "'004217",
      Amount: '22.00',
      Tip: '0.00',
      Total: '22.00',
    });
  });

  it('are part of the exported item revenue', async () => {
    expect(
      await store.getCsvRecords('/reports/items.csv', {
        from: '02-01',
        groupBy: 'item',
      }),
    ).toMatchObject([
      {Item: "'=Helmet", SKU: "'007", Revenue: '15.00'},
      {Item: 'City bike', Revenue: '-27.00'},
    ]);
  });
});
