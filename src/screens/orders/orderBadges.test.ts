import {
  applyEdit,
  createConfirmedOrder,
  createDraft,
  createOutOrder,
  getDate,
  getInstant,
} from '../../../domain/test/orderFixtures';
import {createApiOrder} from '../../../test/orderFixtures';
import {listOrderBadges} from './orderBadges';

function listLabels(record, hours, fields) {
  return listOrderBadges(
    createApiOrder(record, fields),
    getDate(hours),
    'USD',
  ).map(badge => badge.label);
}

it.each([
  [23, 'Out'],
  [24, 'Due now'],
  [24.5, '30 min late'],
  [27, '3 h late'],
  [49, '1 day late'],
])('at hour %d, labels an order due at hour 24 as "%s"', (hours, label) => {
  expect(listLabels(createOutOrder(), hours)).toEqual([label, 'In-store']);
});

it('labels a confirmed order past its end as not collected', () => {
  expect(listLabels(createConfirmedOrder(), 25)).toContain('Not collected');
});

it('labels an online draft as not reserved', () => {
  expect(listLabels(createDraft(), 0, {channel: 'online'})).toEqual([
    'Unpaid – not reserved',
    'Online',
  ]);
});

it('flags a shortage', () => {
  expect(listLabels(createConfirmedOrder(), 0, {hasShortage: true})).toContain(
    'Short',
  );
});

it('shows the amount that the customer owes', () => {
  const order = applyEdit(createConfirmedOrder(), {endAt: getInstant(48)});

  expect(listLabels(order, 0)).toContain('$20.00 due');
});

it('shows the amount that the store owes', () => {
  const order = applyEdit(createConfirmedOrder(), {endAt: getInstant(1)});

  expect(listLabels(order, 0)).toContain('$15.00 to refund');
});
