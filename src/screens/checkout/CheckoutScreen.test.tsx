import {ApiError} from '@dueback/domain/api/errors';
import {approveTender, failTender} from '@dueback/domain/orders/settlement';
import {act, screen, waitFor} from '@testing-library/react-native';

import {
  createContext,
  createDraft,
  payOrder,
} from '../../../domain/test/orderFixtures';
import {BUSINESS, HARBOR_LOCATION, STAFF_USER} from '../../../test/fixtures';
import {presentCounterOrder} from '../../../test/registerFixtures';
import {renderScreen, setWindowSize} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {CheckoutScreen} from './CheckoutScreen';
import {DOUBLE_TAP_INTERVAL_MS} from './components/DoubleTapGuard';

const DRAFT = createDraft({startHours: 14});
const PENDING_ORDER = payOrder(
  DRAFT,
  {method: 'card'},
  createContext({merchantAccountType: 'nexo'}),
);
const CANCEL_ROUTE = `POST /payments/${PENDING_ORDER.payments[0].id}/cancel`;

function approvePayment(approval = {}) {
  return presentCounterOrder(
    approveTender(
      PENDING_ORDER,
      PENDING_ORDER.tenders[0].id,
      approval,
      createContext(),
    ),
  );
}

async function renderCheckout(record, {routes, ...options} = {}) {
  const result = await renderScreen(CheckoutScreen, {
    params: {orderId: 'order-1'},
    business: {...BUSINESS, merchantAccountType: 'nexo'},
    routes: {
      'GET /orders/order-1': presentCounterOrder(record),
      'GET /readers/status': {isReady: true, message: 'Reader connected'},
      ...routes,
    },
    ...options,
  });
  await screen.findByText('Due now');
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  return result;
}

describe('cash', () => {
  it('shows the change for a quick amount', async () => {
    await renderCheckout(DRAFT);

    await pressControl('radio', 'Cash');
    await pressControl('tab', '$50.00');

    expect(screen.getByLabelText('Change $30.00')).toBeOnTheScreen();
  });

  it('keeps the tendered amount when the window becomes narrow', async () => {
    await renderCheckout(DRAFT);
    await pressControl('radio', 'Cash');
    await pressControl('tab', '$50.00');

    await act(async () => setWindowSize('phone'));

    expect(screen.getByLabelText('Change $30.00')).toBeOnTheScreen();
  });

  it('refuses less than the amount due', async () => {
    await renderCheckout(DRAFT);

    await pressControl('radio', 'Cash');
    await pressButton('5');

    expect(
      screen.getByRole('button', {name: 'Take $20.00 in cash'}),
    ).toBeDisabled();
  });

  it('is not offered where the location takes none', async () => {
    await renderCheckout(DRAFT, {
      locations: [{...HARBOR_LOCATION, cashAllowed: false}],
    });

    expect(await screen.findByRole('radio', {name: 'Cash'})).toBeDisabled();
    expect(screen.queryByRole('button', {name: 'Exact cash'})).toBeNull();
  });
});

describe('card', () => {
  it('is disabled without a paired reader', async () => {
    await renderCheckout(DRAFT, {
      locations: [{...HARBOR_LOCATION, readerId: null}],
    });

    expect(
      await screen.findByText('Pair a card reader in Settings'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Card'})).toBeDisabled();
  });

  it('sends the displayed amount once for a double tap', async () => {
    const {apiStub} = await renderCheckout(DRAFT, {
      routes: {'POST /payments': () => new Promise(() => {})},
    });

    await pressButton('Charge $20.00');
    await pressButton('Charge $20.00');

    expect(apiStub.getRequests('POST /payments')).toMatchObject([
      {body: {method: 'card', amount: 2000}},
    ]);
  });

  it('is not cancelled by the second tap of a double tap', async () => {
    const {apiStub} = await renderCheckout(DRAFT);
    apiStub.stubRoute('POST /payments', presentCounterOrder(PENDING_ORDER));
    apiStub.stubRoute(
      'GET /orders/order-1',
      presentCounterOrder(PENDING_ORDER),
    );

    await pressButton('Charge $20.00');
    await pressButton('Cancel payment');

    expect(apiStub.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  it('records no cash for a tap that lands just after a decline', async () => {
    const {apiStub} = await renderCheckout(PENDING_ORDER);
    apiStub.stubRoute(
      'GET /orders/order-1',
      presentCounterOrder(
        failTender(
          PENDING_ORDER,
          PENDING_ORDER.tenders[0].id,
          {failureReason: 'Card expired'},
          createContext(),
        ),
      ),
    );

    await pressButton('Exact cash');

    expect(apiStub.getRequests('POST /payments')).toEqual([]);
  });

  it('opens the receipt when a poll finds the approval', async () => {
    const {apiStub, getCurrentRoute} = await renderCheckout(PENDING_ORDER);
    await screen.findByText('Present card');

    apiStub.stubRoute('GET /orders/order-1', approvePayment());

    await waitFor(() => expect(getCurrentRoute().name).toBe('Receipt'));
  });

  it('shows the remainder after a partial approval', async () => {
    const {apiStub} = await renderCheckout(PENDING_ORDER);
    await screen.findByText('Present card');

    apiStub.stubRoute(
      'GET /orders/order-1',
      approvePayment({approvedAmount: 1200}),
    );

    expect(await screen.findByText('$8.00 still due')).toBeOnTheScreen();
  });

  it("waits for the reader's answer to a cancellation", async () => {
    await renderCheckout(PENDING_ORDER, {
      routes: {[CANCEL_ROUTE]: presentCounterOrder(PENDING_ORDER)},
    });

    await pressButton('Cancel payment');

    expect(await screen.findByText('Cancelling…')).toBeOnTheScreen();
  });
});

it('confirms a zero total without a payment', async () => {
  const draft = createDraft({item: {priceTiers: {day: 0}}});
  const {apiStub} = await renderCheckout(draft, {
    routes: {
      'POST /orders/order-1/confirm': presentCounterOrder({
        ...draft,
        status: 'confirmed',
      }),
    },
  });

  await pressButton('Confirm order');

  expect(apiStub.getRequests('POST /orders/order-1/confirm')).toHaveLength(1);
});

it('offers to remove a coupon that became invalid before the payment', async () => {
  const {apiStub} = await renderCheckout(DRAFT, {
    routes: {
      'POST /payments': new ApiError(
        'coupon_invalid',
        'Coupon no longer valid',
      ),
    },
  });

  await pressButton('Exact cash');
  await pressButton('Remove coupon');

  expect(
    apiStub.getRequests('PATCH /orders/order-1')[0].body.removeCoupon,
  ).toBe(true);
});

it('refuses a part payment above the amount due', async () => {
  await renderCheckout(DRAFT);

  await pressButton('Split payment');
  await enterText('Amount of this payment', '25');
  await pressButton('Continue');

  expect(await screen.findByText('Enter $20.00 or less')).toBeOnTheScreen();
});

it('offers no lower deposit without the discount permission', async () => {
  await renderCheckout(createDraft({item: {depositAmount: 5000}}), {
    user: STAFF_USER,
  });
  await screen.findByText('Pay by card');

  expect(screen.queryByRole('button', {name: 'Lower deposit'})).toBeNull();
});
