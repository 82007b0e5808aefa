import {
  ADMIN,
  checkInAtHour,
  createConfirmedOrder,
  createCoupon,
  createDraft,
  createOutOrder,
  getDate,
  payOrder,
  RESTRICTED_STAFF,
} from '../../../domain/test/orderFixtures';
import {createApiOrder} from '../../../test/orderFixtures';
import {getOrderActions} from './orderActions';

function listLabels(record, {user = ADMIN, hours = 0} = {}) {
  const {primary, secondary} = getOrderActions(createApiOrder(record), {
    user,
    now: getDate(hours),
    timezone: 'UTC',
  });
  return [primary, ...secondary].map(option => option?.label);
}

it('leads a confirmed order to its handover', () => {
  expect(listLabels(createConfirmedOrder())).toEqual([
    'Check out',
    'Receipt',
    'Edit',
    'Cancel order',
    'Refund',
    'Void a payment',
  ]);
});

it('hides the actions that return money from staff who may not refund', () => {
  expect(listLabels(createConfirmedOrder(), {user: RESTRICTED_STAFF})).toEqual([
    'Check out',
    'Receipt',
    'Edit',
  ]);
});

it('drops the same-day corrections on the next day', () => {
  expect(listLabels(createOutOrder(), {hours: 25})).toEqual([
    'Check in',
    'Receipt',
    'Extend',
    'Refund',
    'Swap an item',
    'Add damage fee',
  ]);
});

it('offers only to resume a pending payment', () => {
  expect(listLabels(payOrder(createDraft(), {method: 'card'}))).toEqual([
    'Resume payment',
  ]);
});

it('offers to remove the coupon of a draft', () => {
  expect(listLabels(createDraft({coupon: createCoupon()}))).toEqual([
    'Collect',
    'Edit',
    'Cancel order',
    'Remove coupon',
  ]);
});

it('hides the write-off from staff', () => {
  const order = checkInAtHour(createOutOrder(), 27);

  expect(listLabels(order, {user: RESTRICTED_STAFF, hours: 27})).toEqual([
    'Collect',
    'Receipt',
    'Add damage fee',
  ]);
});
