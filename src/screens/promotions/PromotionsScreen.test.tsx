import {screen} from '@testing-library/react-native';

import {BUSINESS, createPage} from '../../../test/fixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {PromotionsScreen} from './PromotionsScreen';

const PROMOTION = {
  id: 'promotion-1',
  businessId: BUSINESS.id,
  type: 'percent',
  value: 10,
  active: true,
  results: {orderCount: 12, netSales: 90000, cost: 10000},
};
const DISCOUNT = {
  ...PROMOTION,
  name: 'Summer',
  minSubtotal: 0,
  startsAt: null,
  endsAt: null,
};
const COUPON = {
  ...PROMOTION,
  code: 'SAVE10',
  maxUses: 12,
  usedCount: 12,
  pendingCount: 0,
  expiresAt: null,
};

function renderPromotions(discountFields = {}) {
  return renderScreen(PromotionsScreen, {
    routes: {
      'GET /discounts': createPage([{...DISCOUNT, ...discountFields}]),
      'PATCH /discounts/promotion-1': DISCOUNT,
      'GET /coupons': createPage([COUPON]),
      'PATCH /coupons/promotion-1': COUPON,
    },
  });
}

it.each([
  ['Active', {}],
  ['Scheduled', {startsAt: '2027-07-01T00:00:00.000Z'}],
  ['Expired', {endsAt: '2027-06-01T00:00:00.000Z'}],
  ['Off', {active: false}],
])('shows the state %s', async (stateLabel, discountFields) => {
  await renderPromotions(discountFields);

  expect(await screen.findByText(stateLabel)).toBeOnTheScreen();
});

it('shows a coupon without remaining uses as used up', async () => {
  await renderPromotions();

  await pressControl('tab', 'Coupons');

  expect(await screen.findByText('Used up')).toBeOnTheScreen();
});

it('shows the results so far', async () => {
  await renderPromotions();

  expect(
    await screen.findByRole('button', {name: /^Summer/}),
  ).toHaveTextContent(/Orders12Discount given\$100\.00Net sales\$900\.00/);
});

it('clears the value when its unit changes', async () => {
  await renderPromotions();
  await pressButton(/^Summer/);

  await pressControl('radio', 'Fixed amount');

  expect(screen.getByLabelText('Amount off')).toHaveDisplayValue('');
});

it('refuses a percentage above 100', async () => {
  await renderPromotions();
  await pressButton(/^Summer/);
  await enterText('Percent off', '150');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 100 or less');
});

it('sends only the cleared limit of a coupon', async () => {
  const {apiStub} = await renderPromotions();
  await pressControl('tab', 'Coupons');
  await pressButton(/^SAVE10/);
  await enterText('Maximum uses', '');

  await pressButton('Save');

  expect(apiStub.getRequests('PATCH /coupons/promotion-1')[0]?.body).toEqual({
    maxUses: null,
  });
});
