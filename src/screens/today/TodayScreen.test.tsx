import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createConfirmedOrder} from '../../../domain/test/orderFixtures';
import {ADMIN_USER, createPage, STAFF_USER} from '../../../test/fixtures';
import {createApiOrder, ORDER_CUSTOMER} from '../../../test/orderFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {TodayScreen} from './TodayScreen';

const SHORT_ORDER = {
  id: 'order-2',
  number: '1051',
  customerName: null,
  startAt: '2027-06-12T18:00:00.000Z',
  shortages: [
    {
      itemId: 'bike',
      itemName: 'City bike',
      shortQty: 1,
      causes: ['overdue'],
      overdueOrders: [{number: '1042'}],
    },
  ],
};

const PAID_REJECTION = {
  requestType: 'order',
  externalRef: 'WEB-1',
  reason: 'No item has the SKU X',
  isPaid: true,
  rejectedAt: '2027-06-11T14:00:00.000Z',
};

const createPreview = (...data) => ({
  count: data.length,
  data,
  amountToCollect: 0,
  amountToRefund: 0,
});
const createOrderPreview = fields =>
  createPreview({...createApiOrder(createConfirmedOrder()), ...fields});

function renderToday(lists, user = STAFF_USER) {
  return renderScreen(TodayScreen, {
    user,
    routes: {
      'GET /rejected-online-orders': createPage([PAID_REJECTION]),
      'GET /today': {
        businessDate: '2027-06-12',
        pickups: createPreview(),
        returns: createPreview(),
        overdue: createPreview(),
        unsettled: createPreview(),
        shortOrders: createPreview(),
        downtimeUnits: 0,
        sales: {orderCount: 0, netSales: 0, tax: 0},
        ...lists,
      },
      'GET /orders/order-2/shortage-fixes': {
        shortQty: 1,
        substitutes: [],
        transfers: [
          {
            locationId: 'location-2',
            locationName: 'Lakeside',
            transferableUnits: 2,
            qty: 1,
          },
        ],
      },
    },
  });
}

it.each([
  ['pickups', {}, 'OrderDetail'],
  ['returns', {status: 'out'}, 'Checkin'],
  ['unsettled', {amountDue: 500}, 'Checkout'],
  ['unsettled', {refundDue: 500}, 'OrderDetail'],
])(
  'opens an order in %s with %j on %s',
  async (listName, fields, routeName) => {
    const {getCurrentRoute} = await renderToday({
      [listName]: createOrderPreview(fields),
    });

    await pressButton(/#1042/);

    expect(getCurrentRoute()?.name).toBe(routeName);
  },
);

it("dials an overdue order's customer", async () => {
  await renderToday({
    overdue: createOrderPreview({
      customer: {...ORDER_CUSTOMER, phone: '+1 212 555 0100'},
    }),
  });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await pressButton('Call Maya Chen');

  expect(openUrl).toHaveBeenCalledWith('tel:+12125550100');
});

it('names the overdue order behind a shortage', async () => {
  await renderToday({shortOrders: createPreview(SHORT_ORDER)});

  expect(await screen.findByText('#1042 overdue')).toBeOnTheScreen();
});

it('refers staff to an Admin for a transfer', async () => {
  await renderToday({shortOrders: createPreview(SHORT_ORDER)});

  await pressButton(/Short 1 × City bike/);

  expect(
    await screen.findByText('Can spare 2 · Ask an Admin to transfer'),
  ).toBeOnTheScreen();
});

it('warns an Admin of a paid online order that was rejected', async () => {
  await renderToday({}, ADMIN_USER);

  await pressButton('See why');

  expect(await screen.findByText('No item has the SKU X')).toBeOnTheScreen();
});
