import {ApiError} from '@dueback/domain/api/errors';
import {previewCheckin} from '@dueback/domain/orders/checkin';
import {screen} from '@testing-library/react-native';

import {
  createContext,
  createOutOrder,
} from '../../../domain/test/orderFixtures';
import {
  createApiOrder,
  createOrderRoutes,
  NOW_HOURS,
} from '../../../test/orderFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {CheckinScreen} from './CheckinScreen';

const CHECKIN_ROUTE = 'POST /orders/order/checkin';

/** The order is 3 hours late, with a deposit of 5000 per unit. The stub refuses the check-in itself. */
async function renderCheckin(qty = 1) {
  const order = createApiOrder(
    createOutOrder({qty, endHours: NOW_HOURS - 3, item: {depositAmount: 5000}}),
  );
  const {apiStub} = await renderScreen(CheckinScreen, {
    params: {orderId: order.id},
    routes: {
      ...createOrderRoutes(order),
      'POST /orders/order/checkin-preview': ({body}) =>
        previewCheckin(order, body, createContext({hours: NOW_HOURS})),
      [CHECKIN_ROUTE]: new ApiError('conflict', 'Refused.'),
    },
  });
  await screen.findByText('Fees');
  return {getCheckinBody: () => apiStub.getRequests(CHECKIN_ROUTE)[0].body};
}

it('sends the late fee that is on screen', async () => {
  const {getCheckinBody} = await renderCheckin();

  await pressButton('Confirm check-in');

  expect(getCheckinBody()).toMatchObject({
    lines: [{qty: 1, condition: 'ok'}],
    lateFee: 1500,
  });
});

it('returns the whole deposit when the late fee is waived', async () => {
  await renderCheckin();

  await pressButton('Waive late fee');

  expect(await screen.findByLabelText('Deposit back $50.00')).toBeOnTheScreen();
});

it('refuses a late fee above the proposed one', async () => {
  await renderCheckin();

  await pressButton('Change late fee');
  await enterText('Amount', '16');
  await pressButton('Set fee');

  expect(await screen.findByText('Enter at most $15.00')).toBeOnTheScreen();
});

it('caps a lowered late fee when fewer units come back', async () => {
  await renderCheckin(2);
  await pressButton('Change late fee');
  await enterText('Amount', '20');
  await pressButton('Set fee');

  await pressButton('Decrease OK City bike');

  expect(await screen.findByLabelText('Late fee $15.00')).toBeOnTheScreen();
});

it('reprices the late fee for an earlier return time', async () => {
  await renderCheckin();

  await pressButton('Returned at');
  await enterText('Date picker', '2027-06-12T08:00');

  expect(await screen.findByLabelText('Late fee $5.00')).toBeOnTheScreen();
});

it('charges the deposit of a missing unit', async () => {
  const {getCheckinBody} = await renderCheckin();

  await pressControl('radio', 'Missing');
  await screen.findByLabelText('Kept from deposit −$50.00');
  await pressButton('Confirm check-in');

  expect(getCheckinBody()).toMatchObject({lateFee: 0, damageFee: 5000});
});

it('takes a damaged unit from the ok units', async () => {
  const {getCheckinBody} = await renderCheckin(3);

  await pressButton('Increase Damaged City bike');
  await pressButton('Confirm check-in');

  expect(getCheckinBody().lines).toMatchObject([
    {qty: 2, condition: 'ok'},
    {qty: 1, condition: 'damaged'},
  ]);
});

it('cannot check in nothing', async () => {
  await renderCheckin();

  await pressControl('radio', 'Still out');

  expect(screen.getByRole('button', {name: 'Confirm check-in'})).toBeDisabled();
});

it('shows a refusal inline', async () => {
  await renderCheckin();

  await pressButton('Confirm check-in');

  expect(await screen.findByRole('alert')).toHaveTextContent('Refused.');
});
