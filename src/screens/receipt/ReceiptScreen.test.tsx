import {screen} from '@testing-library/react-native';

import {createDraft, payOrder} from '../../../domain/test/orderFixtures';
import {presentCounterOrder} from '../../../test/registerFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {ReceiptScreen} from './ReceiptScreen';

async function renderReceipt({startHours = 14, payment, params} = {}) {
  const order = presentCounterOrder(
    payOrder(createDraft({startHours}), payment),
  );
  await renderScreen(ReceiptScreen, {
    params: {orderId: order.id, ...params},
    routes: {'GET /orders/order-1': order},
  });
  await screen.findByText('Order #1001');
}

const queryHandoverButton = () =>
  screen.queryByRole('button', {name: 'Check out'});

it('shows the change to give', async () => {
  await renderReceipt({payment: {tenderedAmount: 5000}});

  expect(screen.getByLabelText('Change to give $30.00')).toBeOnTheScreen();
});

it('shows what a part payment leaves', async () => {
  await renderReceipt({payment: {amount: 500}});

  expect(screen.getByLabelText('Due at pickup $15.00')).toBeOnTheScreen();
});

it('offers Check out for a rental that starts now', async () => {
  await renderReceipt();

  expect(queryHandoverButton()).toBeOnTheScreen();
});

it('offers no Check out for a new booking that starts tomorrow', async () => {
  await renderReceipt({startHours: 38});

  expect(queryHandoverButton()).toBeNull();
});

it('offers Check out after collecting the balance of an early pickup', async () => {
  await renderReceipt({startHours: 38, params: {isCollection: true}});

  expect(queryHandoverButton()).toBeOnTheScreen();
});
