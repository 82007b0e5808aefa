import {ApiError} from '@dueback/domain/api/errors';
import {cancelOrder} from '@dueback/domain/orders/cancellation';
import {approveTender, failTender} from '@dueback/domain/orders/settlement';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {
  applyEdit,
  createConfirmedOrder,
  createContext,
  createCoupon,
  createDraft,
  getInstant,
  payOrder,
} from '../../../domain/test/orderFixtures';
import {
  HARBOR_LOCATION,
  LAKESIDE_LOCATION,
  NOW,
  STAFF_USER,
} from '../../../test/fixtures';
import {
  createApiOrder,
  createOrderRoutes,
  NOW_HOURS,
} from '../../../test/orderFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {OrderDetailScreen} from './OrderDetailScreen';

function renderOrder(record, {routes, fields, ...options} = {}) {
  const order = createApiOrder(record, fields);
  return renderScreen(OrderDetailScreen, {
    params: {orderId: order.id},
    routes: {...createOrderRoutes(order), ...routes},
    ...options,
  });
}

/** Returns a cancelled order whose refund of 2000 is pending at `processor`. */
function createRefundingOrder(processor) {
  const context = createContext({merchantAccountType: processor});
  const pendingOrder = payOrder(createDraft(), {method: 'card'}, context);
  const paidOrder = approveTender(
    pendingOrder,
    pendingOrder.tenders[0].id,
    {cardBrand: 'visa', cardLastDigits: '4242'},
    context,
  );
  return cancelOrder(paidOrder, {}, context);
}

function createFailedRefundOrder() {
  const order = createRefundingOrder('nexo');
  return failTender(
    order,
    order.tenders[1].id,
    {failureReason: 'Card expired'},
    createContext(),
  );
}

describe('details', () => {
  it('dials the phone number without its punctuation', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderOrder(createConfirmedOrder());

    await pressButton('Call Maya Chen');

    expect(openUrl).toHaveBeenCalledWith('tel:+15550100142');
  });

  it('saves a note', async () => {
    const record = createConfirmedOrder();
    const {apiStub} = await renderOrder(record, {
      routes: {'PUT /orders/order/notes': createApiOrder(record)},
    });

    await pressButton('Add note');
    await enterText('Note', 'Needs a child seat');
    await pressButton('Save');

    expect(apiStub.getRequests('PUT /orders/order/notes')[0].body).toEqual({
      notes: 'Needs a child seat',
    });
  });

  it('names the item that is short', async () => {
    await renderOrder(createConfirmedOrder(), {
      fields: {shortages: [{itemId: 'bike', shortQty: 1}]},
    });

    expect(
      await screen.findByText('Short 1 × City bike for these dates.'),
    ).toBeOnTheScreen();
  });

  it('offers no action on an order of another location', async () => {
    await renderOrder(createConfirmedOrder(), {
      fields: {locationId: 'location-2'},
    });

    await screen.findByText(/This order is from/);

    expect(screen.queryByRole('button', {name: 'Check out'})).toBeNull();
  });

  it("shows an order of another location in that location's zone", async () => {
    await renderOrder(createConfirmedOrder({startHours: NOW_HOURS}), {
      fields: {locationId: LAKESIDE_LOCATION.id},
      locations: [
        HARBOR_LOCATION,
        {...LAKESIDE_LOCATION, timezone: 'America/Los_Angeles'},
      ],
    });

    expect(
      await screen.findByText('Sat 12 Jun, 7:00 AM → Sun 13 Jun, 7:00 AM'),
    ).toBeOnTheScreen();
  });

  it('shows no row for an adjustment of 0', async () => {
    await renderOrder(createConfirmedOrder(), {
      fields: {
        adjustments: [
          {id: 'fee', kind: 'late_fee', amount: 0, waivedAmount: 500},
        ],
      },
    });

    await screen.findByText('Payments');

    expect(screen.queryByText('Late fee')).toBeNull();
  });

  it('removes the coupon of a draft', async () => {
    const {apiStub} = await renderOrder(createDraft({coupon: createCoupon()}), {
      routes: {'PATCH /orders/order': createApiOrder(createDraft())},
    });

    await pressButton('Remove coupon');
    await pressButton('Remove coupon');

    expect(apiStub.getRequests('PATCH /orders/order')[0].body).toEqual({
      version: 3,
      removeCoupon: true,
    });
  });

  it('deducts the cancellation fee from the previewed refund', async () => {
    await renderOrder(createConfirmedOrder({item: {depositAmount: 5000}}));

    await pressButton('Cancel order');
    await enterText('Cancellation fee', '5');

    expect(await screen.findByLabelText('Cash $65.00')).toBeOnTheScreen();
  });
});

describe('handover', () => {
  it('opens Checkout when money is due', async () => {
    const {getCurrentRoute} = await renderOrder(
      applyEdit(createConfirmedOrder(), {endAt: getInstant(48)}),
    );

    await pressButton('Check out');

    expect(getCurrentRoute()).toEqual({
      name: 'Checkout',
      params: {orderId: 'order'},
    });
  });

  it('opens the agreement when a signature is required', async () => {
    const {getCurrentRoute} = await renderOrder(createConfirmedOrder(), {
      routes: {
        'POST /orders/order/handover': new ApiError(
          'agreement_required',
          'Sign first.',
        ),
      },
    });

    await pressButton('Check out');

    expect(getCurrentRoute()).toEqual({
      name: 'Agreement',
      params: {orderId: 'order'},
    });
  });

  it('moves the start of an early handover to now', async () => {
    const record = createConfirmedOrder({startHours: NOW_HOURS + 2});
    const {apiStub} = await renderOrder(record, {
      routes: {
        'PATCH /orders/order': createApiOrder(
          applyEdit(record, {startAt: NOW}),
        ),
      },
    });

    await pressButton('Check out');
    await pressButton(/The total becomes \$30\.00/);

    expect(apiStub.getRequests('PATCH /orders/order')[0].body).toEqual({
      version: 3,
      startAt: NOW,
    });
  });
});

describe('refund progress', () => {
  it('polls until the reader has refunded', async () => {
    const record = createRefundingOrder('nexo');
    const {apiStub} = await renderOrder(record);
    await screen.findByText(/is refunding \$20\.00 \(Visa •••• 4242\)/);

    apiStub.stubRoute(
      'GET /orders/order',
      createApiOrder(
        approveTender(record, record.tenders[1].id, {}, createContext()),
      ),
    );

    expect(
      await screen.findByText('Refunded · $20.00', {}, {timeout: 5000}),
    ).toBeOnTheScreen();
  });

  it('completes a storefront refund that staff mark done', async () => {
    const record = createRefundingOrder('storefront');
    const refundedRecord = approveTender(
      record,
      record.tenders[1].id,
      {},
      createContext(),
    );
    const route = `POST /payments/${record.payments[1].id}/complete`;
    const {apiStub} = await renderOrder(record, {
      routes: {[route]: createApiOrder(refundedRecord)},
    });

    await pressButton('Mark done');
    await pressButton('Yes, refunded');

    expect(apiStub.getRequests(route)).toHaveLength(1);
  });

  it('gives the reason of a failed refund', async () => {
    await renderOrder(createFailedRefundOrder());

    expect(await screen.findByRole('alert')).toHaveTextContent(
      '$20.00 is owed to the customer. The refund failed: Card expired',
    );
  });

  it('retries a failed refund', async () => {
    const {apiStub} = await renderOrder(createFailedRefundOrder(), {
      routes: {
        'POST /orders/order/refund-owed': createApiOrder(
          createRefundingOrder('nexo'),
        ),
      },
    });

    await pressButton('Retry refund');

    expect(apiStub.getRequests('POST /orders/order/refund-owed')).toHaveLength(
      1,
    );
  });

  it('hides repayment by another method from staff', async () => {
    await renderOrder(createFailedRefundOrder(), {user: STAFF_USER});

    await screen.findByRole('button', {name: 'Retry refund'});

    expect(
      screen.queryByRole('button', {name: 'Repaid another way'}),
    ).toBeNull();
  });
});
