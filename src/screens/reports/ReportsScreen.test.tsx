import {ApiError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {
  createPage,
  HARBOR_LOCATION,
  LAKESIDE_LOCATION,
} from '../../../test/fixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {ReportsScreen} from './ReportsScreen';

const SALES = {
  orderCount: 2,
  netSales: 4000,
  discountTotal: 0,
  tax: 400,
  commission: 200,
};
const DAILY_SALES_ROWS = [
  {...SALES, groupKey: '2027-06-11', label: '2027-06-11', netSales: 123450},
  {...SALES, groupKey: '2027-06-12', label: '2027-06-12'},
];
const CSV_CONTENT = Uint8Array.of(65).buffer;

const renderReports = (routes = {}, options = {}) =>
  renderScreen(ReportsScreen, {
    routes: {
      'GET /locations': createPage([HARBOR_LOCATION, LAKESIDE_LOCATION]),
      'GET /reports': {data: DAILY_SALES_ROWS},
      ...routes,
    },
    ...options,
  });

const getLastParams = (apiStub, route = 'GET /reports') =>
  apiStub.getRequests(route).at(-1).params;

async function chooseFirstDay(date) {
  await pressControl('tab', 'Custom');
  await pressButton('First day');
  await enterText('Date picker', `${date}T12:00`);
  await pressButton('Show report');
}

it.each(['tablet', 'phone'])('sums the days on a %s', async windowSize => {
  await renderReports({}, {windowSize});

  expect(
    await screen.findByLabelText(
      'Total, Net sales $1,274.50, Orders 4, Discounts $0.00, Tax $8.00, Commission $4.00',
    ),
  ).toBeOnTheScreen();
});

it('requests the dates of a period chip', async () => {
  const {apiStub} = await renderReports();

  await pressControl('tab', 'Last month');

  expect(getLastParams(apiStub)).toMatchObject({
    from: '2027-05-01',
    to: '2027-05-31',
  });
});

it('requests custom dates', async () => {
  const {apiStub} = await renderReports();

  await chooseFirstDay('2027-03-05');

  expect(getLastParams(apiStub)).toMatchObject({
    from: '2027-03-05',
    to: '2027-06-12',
  });
});

it('rejects a first day after the last day', async () => {
  await renderReports();

  await chooseFirstDay('2027-07-01');

  expect(
    screen.getByText('The last day cannot be before the first'),
  ).toBeOnTheScreen();
});

it('exports the ledger of the chosen location', async () => {
  const {apiStub} = await renderReports({
    'GET /reports/ledger.csv': CSV_CONTENT,
  });
  await pressButton('All locations');
  await pressButton(LAKESIDE_LOCATION.name);

  await pressButton('Export');
  await pressButton(/Sales ledger/);

  expect(getLastParams(apiStub, 'GET /reports/ledger.csv')).toEqual({
    from: '2027-05-14',
    to: '2027-06-12',
    locationId: LAKESIDE_LOCATION.id,
  });
});

it('reports a failed export', async () => {
  await renderReports({
    'GET /reports.csv': new ApiError('not_found', 'Location not found.'),
  });

  await pressButton('Export');
  await pressButton(/Sales by day/);

  expect(await screen.findByText('Location not found.')).toBeOnTheScreen();
});

it('switches reports from the title on a phone', async () => {
  await renderReports(
    {'GET /reports/payments': {data: []}},
    {windowSize: 'phone'},
  );

  await pressButton('Choose report, Sales by day');
  await pressButton(/Payments/);

  expect(
    await screen.findByText('No payments in this period'),
  ).toBeOnTheScreen();
});

it('opens the order that holds a deposit', async () => {
  const {getCurrentRoute} = await renderReports({
    'GET /reports/deposits': {
      data: [
        {
          groupKey: 'location-1',
          label: 'Harbor Street',
          openingAmount: 0,
          receivedAmount: 5000,
          releasedAmount: 0,
          closingAmount: 5000,
        },
      ],
    },
    'GET /reports/held-deposits': createPage([
      {
        id: 'order-1',
        orderNumber: '1042',
        status: 'out',
        customerName: null,
        endDate: '2027-06-13',
        depositHeld: 5000,
      },
    ]),
  });
  await pressControl('tab', 'Deposits');
  await pressButton(/^Harbor Street/);

  await pressButton(/1042/);

  expect(getCurrentRoute()).toEqual({
    name: 'OrderDetail',
    params: {orderId: 'order-1'},
  });
});

it('opens the commission statement of an affiliate', async () => {
  await renderReports({
    'GET /reports': ({params}) => ({
      data: {
        day: DAILY_SALES_ROWS,
        affiliate: [
          {
            ...SALES,
            groupKey: 'HOTEL',
            label: 'Bay Hotel',
            promotionId: 'hotel',
          },
        ],
      }[params.groupBy],
    }),
    'GET /reports/commissions': createPage([
      {
        ...SALES,
        id: 'entry',
        orderNumber: '1042',
        businessDate: '2027-06-12',
        kind: 'sale',
      },
    ]),
  });
  await pressControl('tab', 'Affiliates');

  await pressButton(/^Bay Hotel/);

  expect(
    await screen.findByLabelText(
      '1042, Day Sat 12 Jun 2027, Type Sale, Commission $2.00, Net sales $40.00',
    ),
  ).toBeOnTheScreen();
});

it('explains a period without sales', async () => {
  await renderReports({'GET /reports': {data: []}});

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

it('loads the report again after a failure', async () => {
  const {apiStub} = await renderReports({
    'GET /reports': new ApiError('not_found', 'Location not found.'),
  });
  apiStub.stubRoute('GET /reports', {data: DAILY_SALES_ROWS});

  await pressButton('Try again');

  expect(await screen.findByText('$1,234.50')).toBeOnTheScreen();
});
