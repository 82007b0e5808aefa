import {presentOrder} from '@dueback/domain/orders/presentation';
import {applyReaderOutcome} from '@dueback/domain/orders/readerOutcome';
import {screen} from '@testing-library/react-native';
import {subHours} from 'date-fns/subHours';

import {
  createContext,
  createDraft,
  payOrder,
} from '../../../domain/test/orderFixtures';
import {NOW, STAFF_USER} from '../../../test/fixtures';
import {renderElement} from '../../../test/renderScreen';
import {pressButton, pressControl} from '../../../test/userActions';
import {UnknownOutcomeNotice} from './UnknownOutcomeNotice';

async function renderNotice({ageHours, ...options}) {
  const context = createContext({
    merchantAccountType: 'nexo',
    now: subHours(NOW, ageHours),
  });
  const pendingOrder = payOrder(createDraft(), {method: 'card'}, context);
  const order = presentOrder(
    applyReaderOutcome(
      pendingOrder,
      pendingOrder.tenders[0].id,
      {type: 'unknown'},
      context,
    ),
    null,
    [],
  );
  const route = `POST /payments/${order.payments[0].id}/settle`;
  const {apiStub} = await renderElement(
    <UnknownOutcomeNotice order={order} />,
    {
      routes: {[route]: order},
      ...options,
    },
  );
  return {getSettleRequests: () => apiStub.getRequests(route)};
}

it('promises an automatic refund on the first day', async () => {
  await renderNotice({ageHours: 23});

  expect(
    screen.getByText(/\$20\.00 payment.*refunded automatically/),
  ).toBeOnTheScreen();
});

it('offers staff no way to settle', async () => {
  await renderNotice({ageHours: 25, user: STAFF_USER});

  expect(screen.queryByText('Record result')).toBeNull();
});

it('sends the outcome that the Admin chose', async () => {
  const {getSettleRequests} = await renderNotice({ageHours: 25});
  await pressButton('Record result');
  await pressControl('radio', 'Not charged');

  await pressButton('Save');

  expect(getSettleRequests()[0].body).toEqual({
    outcome: 'failed',
    providerRef: null,
  });
});

it('has no default outcome', async () => {
  await renderNotice({ageHours: 25});
  await pressButton('Record result');

  await pressButton('Save');

  expect(screen.getByText('Choose what your provider shows')).toBeOnTheScreen();
});
