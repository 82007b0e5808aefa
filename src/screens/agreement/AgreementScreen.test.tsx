import {ApiError} from '@dueback/domain/api/errors';
import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {NETWORK_ERROR} from '../../../test/apiStub';
import {SIGNED_ORDER, UNSIGNED_ORDER} from '../../../test/documentOrderFixture';
import {BUSINESS} from '../../../test/fixtures';
import {renderScreen, setWindowSize} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {AgreementScreen} from './AgreementScreen';

const ORDER_ROUTE = 'GET /orders/order';
const SIGN_ROUTE = 'POST /orders/order/agreement';
const HANDOVER_ROUTE = 'POST /orders/order/handover';

async function renderWithSignature() {
  const {apiStub} = await renderScreen(AgreementScreen, {
    params: {orderId: 'order'},
    business: {...BUSINESS, rentalTerms: 'Wear a helmet.'},
    routes: {
      [ORDER_ROUTE]: UNSIGNED_ORDER,
      [SIGN_ROUTE]: SIGNED_ORDER,
      [HANDOVER_ROUTE]: new ApiError(
        'insufficient_availability',
        'No bike is in the store.',
      ),
    },
  });
  await screen.findByText('Wear a helmet.');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-gesture'), [
      {state: State.BEGAN, x: 100, y: 100},
      {state: State.ACTIVE, x: 100, y: 100},
      {state: State.ACTIVE, x: 300, y: 200},
      {state: State.END, x: 300, y: 200},
    ]),
  );
  return apiStub;
}

it('sends the signature with what the customer was shown', async () => {
  const apiStub = await renderWithSignature();

  await pressButton('Sign and check out');

  expect(apiStub.getRequests(SIGN_ROUTE)[0]?.body).toEqual({
    version: 2,
    terms: 'Wear a helmet.',
    signerName: 'Maya Chen',
    signature: [
      [
        [100, 100],
        [300, 200],
      ],
    ],
  });
});

it('asks for a signature after Clear', async () => {
  await renderWithSignature();

  await pressButton('Clear signature');
  await pressButton('Sign and check out');

  expect(screen.getByRole('alert')).toHaveTextContent('Sign in the box');
});

it('keeps the signature when the connection fails', async () => {
  const apiStub = await renderWithSignature();
  apiStub.stubRoute(SIGN_ROUTE, NETWORK_ERROR);

  await pressButton('Sign and check out');

  expect(screen.getByRole('button', {name: 'Clear signature'})).toBeEnabled();
});

it('clears the signature when the order has changed', async () => {
  const apiStub = await renderWithSignature();
  apiStub.stubRoute(SIGN_ROUTE, new ApiError('stale_version', 'Changed.'));
  apiStub.stubRoute(ORDER_ROUTE, {...UNSIGNED_ORDER, version: 3});

  await pressButton('Sign and check out');

  expect(
    await screen.findByRole('button', {
      name: 'Clear signature',
      disabled: true,
    }),
  ).toBeOnTheScreen();
});

it('retries a refused handover without a second signature', async () => {
  const apiStub = await renderWithSignature();
  apiStub.stubRoute(ORDER_ROUTE, SIGNED_ORDER);
  await pressButton('Sign and check out');
  await screen.findByText('No bike is in the store.');

  await pressButton('Check out');

  expect(apiStub.getRequests(HANDOVER_ROUTE)).toHaveLength(2);
  expect(apiStub.getRequests(SIGN_ROUTE)).toHaveLength(1);
});

it('keeps the signature when the layout changes', async () => {
  await renderWithSignature();

  await act(async () => setWindowSize('phone'));

  expect(screen.getByRole('button', {name: 'Clear signature'})).toBeEnabled();
});
