import {ApiError} from '@dueback/domain/api/errors';
import {act, screen, waitFor} from '@testing-library/react-native';

import {createDraft, payOrder} from '../../../domain/test/orderFixtures';
import {
  BUSINESS,
  createPage,
  HARBOR_LOCATION,
  STAFF_USER,
} from '../../../test/fixtures';
import {
  createAvailability,
  presentCounterOrder,
  REGISTER_ROUTES,
} from '../../../test/registerFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {EMPTY_CART} from '../../features/cart';
import {cartChanged} from '../../features/cartSlice';
import {CartScreen} from './CartScreen';

const LINE = {id: 'line-1', itemId: 'bike', name: 'City bike', qty: 2};
const COUPON = {id: 'coupon', code: 'SAVE10', type: 'percent', value: 10};
const DRAFT = presentCounterOrder(createDraft({qty: 2, startHours: 14}));

async function renderCart({cart, routes, ...options} = {}) {
  const result = await renderScreen(CartScreen, {
    ...options,
    routes: {
      ...REGISTER_ROUTES,
      'POST /orders': DRAFT,
      'GET /orders/order-1': DRAFT,
      ...routes,
    },
  });
  await act(async () =>
    result.store.dispatch(
      cartChanged({
        locationId: HARBOR_LOCATION.id,
        changes: {lines: [LINE], ...cart},
      }),
    ),
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  return result;
}

async function openCheckout({getCurrentRoute}) {
  await pressButton('Checkout');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Checkout'));
}

const getCheckoutButton = () => screen.getByRole('button', {name: 'Checkout'});

describe('totals', () => {
  it('names the automatic discount', async () => {
    const discount = {
      ...COUPON,
      name: 'Summer sale',
      minSubtotal: 0,
      startsAt: null,
      endsAt: null,
      active: true,
    };

    await renderCart({routes: {'GET /cart/discounts': {data: [discount]}}});

    expect(screen.getByLabelText('Summer sale −$4.00')).toBeOnTheScreen();
  });

  it('adds no tax where prices include it', async () => {
    await renderCart({
      locations: [{...HARBOR_LOCATION, taxRatePct: 25, pricesIncludeTax: true}],
    });

    expect(screen.getByLabelText('Includes tax 25% $8.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Due now $40.00')).toBeOnTheScreen();
  });

  it('applies a coupon', async () => {
    await renderCart({routes: {'GET /cart/coupon': COUPON}});

    await pressButton('Coupon');
    await enterText('Coupon code', 'save10');
    await pressButton('Apply');

    expect(await screen.findByLabelText('Due now $36.00')).toBeOnTheScreen();
  });

  it('applies a fixed manual discount', async () => {
    await renderCart();

    await pressButton('Discount');
    await pressControl('radio', 'Fixed amount');
    await enterText('Amount off', '5');
    await pressButton('Apply');

    expect(await screen.findByLabelText('Due now $35.00')).toBeOnTheScreen();
  });

  it('offers no manual discount without the permission', async () => {
    await renderCart({user: STAFF_USER});

    expect(screen.queryByRole('button', {name: 'Discount'})).toBeNull();
  });
});

describe('a blocked Checkout', () => {
  it.each([
    [
      'Only 1 available for these dates',
      {routes: {'GET /availability': createAvailability({bike: 1})}},
    ],
    ['No longer for rent', {routes: {'GET /items': createPage([])}}],
    [
      'An Admin must connect the merchant account before checkout.',
      {
        business: {
          ...BUSINESS,
          merchantAccountId: null,
          merchantAccountType: null,
        },
      },
    ],
  ])('says "%s"', async (message, options) => {
    await renderCart(options);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getCheckoutButton()).toBeDisabled();
  });

  it('reports that it needs a connection', async () => {
    const {deviceServices} = await renderCart();

    await act(async () => deviceServices.networkMonitor.setConnected(false));

    expect(
      screen.getByText('Checkout needs a connection. The cart is saved.'),
    ).toBeOnTheScreen();
    expect(getCheckoutButton()).toBeDisabled();
  });
});

describe('starting Checkout', () => {
  it('starts "now" at the minute of the tap', async () => {
    const result = await renderCart();
    await act(() => jest.advanceTimersByTimeAsync(120_000));

    await openCheckout(result);

    expect(result.apiStub.getRequests('POST /orders')[0].body).toMatchObject({
      startAt: '2027-06-12T14:02:00.000Z',
      endAt: '2027-06-13T14:02:00.000Z',
    });
  });

  it('asks about a fixed start that has since passed', async () => {
    const periodSelection = {
      ...EMPTY_CART.periodSelection,
      startAt: '2027-06-12T12:00:00.000Z',
    };
    await renderCart({cart: {periodSelection}});

    await pressButton('Checkout');

    expect(await screen.findByText('Start in the past?')).toBeOnTheScreen();
  });

  it('reuses the draft of an unchanged cart', async () => {
    const result = await renderCart({cart: {draftOrderId: 'order-1'}});

    await openCheckout(result);

    expect(result.apiStub.getRequests('POST /orders')).toEqual([]);
  });

  it('creates a new draft when the server no longer has the previous one', async () => {
    const result = await renderCart({
      cart: {draftOrderId: 'deleted-order'},
      routes: {
        'GET /orders/deleted-order': new ApiError(
          'not_found',
          'Order not found.',
        ),
      },
    });

    await openCheckout(result);

    expect(result.getCurrentRoute().params).toEqual({orderId: 'order-1'});
  });

  it('creates a new draft for a changed cart', async () => {
    const result = await renderCart({
      cart: {draftOrderId: 'order-1', notes: 'Child seat'},
    });

    await openCheckout(result);

    expect(result.apiStub.getRequests('POST /orders')[0].body.notes).toBe(
      'Child seat',
    );
  });

  it.each(['cash', 'card'])(
    'creates no second order after a %s payment with a lost reply',
    async method => {
      const result = await renderCart({
        cart: {draftOrderId: 'order-1', notes: 'Child seat'},
      });
      result.apiStub.stubRoute(
        'GET /orders/order-1',
        presentCounterOrder(payOrder(DRAFT, {method})),
      );

      await openCheckout(result);

      expect(result.apiStub.getRequests('POST /orders')).toEqual([]);
    },
  );

  it('offers to remove a coupon that has run out', async () => {
    await renderCart({
      cart: {coupon: COUPON},
      routes: {
        'POST /orders': new ApiError(
          'coupon_invalid',
          'Coupon no longer valid',
        ),
      },
    });

    await pressButton('Checkout');
    await pressButton('Remove coupon');

    expect(screen.getByLabelText('Due now $40.00')).toBeOnTheScreen();
  });
});
