import {ApiError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {
  applyEdit,
  createConfirmedOrder,
  createOutOrder,
} from '../../../domain/test/orderFixtures';
import {ADMIN_USER} from '../../../test/fixtures';
import {createApiOrder, createOrderRoutes} from '../../../test/orderFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {EditOrderScreen} from './EditOrderScreen';

function renderEditor(record, reply) {
  const order = createApiOrder(record);
  return renderScreen(EditOrderScreen, {
    params: {orderId: order.id},
    routes: {
      ...createOrderRoutes(order),
      'PATCH /orders/order': reply ?? order,
    },
  });
}

it('shows the difference before saving', async () => {
  await renderEditor(createConfirmedOrder({qty: 3}));

  await pressButton('Decrease City bike');

  expect(screen.getByLabelText('Difference −$20.00')).toBeOnTheScreen();
});

it('sends only the changed fields with the version', async () => {
  const {apiStub} = await renderEditor(createOutOrder());

  await pressButton('+1 day');
  await pressButton('Save changes');

  expect(apiStub.getRequests('PATCH /orders/order')[0].body).toEqual({
    version: 3,
    endAt: '2027-06-14T00:00:00.000Z',
  });
});

it('takes the cash to hand back from the response', async () => {
  const order = createConfirmedOrder({item: {depositAmount: 5000}, qty: 2});
  const editedOrder = applyEdit(order, {lines: [{itemId: 'bike', qty: 1}]});
  const tenders = editedOrder.tenders.map(tender => ({
    ...tender,
    createdBy: ADMIN_USER.id,
  }));
  await renderEditor(order, createApiOrder({...editedOrder, tenders}));

  await pressButton('Decrease City bike');
  await pressButton('Save changes');

  expect(screen.getByLabelText('Hand over $50.00 in cash')).toBeOnTheScreen();
});

it('refuses an order without items', async () => {
  await renderEditor(createConfirmedOrder());

  await pressButton('Decrease City bike');

  expect(screen.getByRole('alert')).toHaveTextContent('Add at least one item');
});

it('refuses an end before the start', async () => {
  await renderEditor(createConfirmedOrder());

  await pressButton('Due back');
  await enterText('Date picker', '2027-06-10T09:00');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The due-back time must be after the start.',
  );
});

it('fixes the start of an order that is out', async () => {
  await renderEditor(createOutOrder());

  expect(await screen.findByRole('button', {name: 'From'})).toBeDisabled();
});

it('offers no latest end that would not extend the order', async () => {
  await renderEditor(
    createOutOrder(),
    new ApiError('insufficient_availability', 'None left.', {
      latestEndAt: '2027-06-13T00:00:00.000Z',
    }),
  );

  await pressButton('+1 day');
  await pressButton('Save changes');
  await screen.findByText('None left.');

  expect(screen.queryByRole('button', {name: /^Use /})).toBeNull();
});

it('keeps the duration when the start moves past the end', async () => {
  const {apiStub} = await renderEditor(createConfirmedOrder());

  await pressButton('From');
  await enterText('Date picker', '2027-07-01T09:00');
  await pressButton('Save changes');

  expect(apiStub.getRequests('PATCH /orders/order')[0].body.endAt).toBe(
    '2027-07-02T13:00:00.000Z',
  );
});
