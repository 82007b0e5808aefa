import {expect, it} from 'vitest';

import {createReceipt} from '../../test/documentFixtures';
import {
  checkInAtHour,
  createConfirmedOrder,
  createContext,
  createCoupon,
  createDraft,
  createOutOrder,
  payOrder,
} from '../../test/orderFixtures';
import {cancelOrder} from '../orders/cancellation';
import {approveTender} from '../orders/settlement';

const formatRows = rows => rows.map(({label, amount}) => `${label}: ${amount}`);

function createCardOrder(approval) {
  const order = payOrder(createDraft(), {method: 'card'});
  return approveTender(order, order.tenders[0].id, approval, createContext());
}

it('names each discount', () => {
  const order = createDraft({
    qty: 5,
    discounts: [
      {
        id: 'summer',
        name: 'Summer sale',
        type: 'percent',
        value: 10,
        minSubtotal: 0,
        startsAt: null,
        endsAt: null,
        active: true,
      },
    ],
    coupon: createCoupon(),
    manualDiscount: {type: 'fixed', value: 500},
    location: {taxRatePct: 8.875},
  });

  expect(formatRows(createReceipt(order).totalsRows)).toEqual([
    'Subtotal: 10000',
    'Summer sale: -1000',
    'Coupon SAVE10: -900',
    'Discount: -500',
    'Tax 8.875%: 675',
    'Total: 8275',
  ]);
});

it('shows included tax below the total', () => {
  const order = createDraft({
    qty: 6,
    location: {taxRatePct: 20, pricesIncludeTax: true},
  });

  expect(formatRows(createReceipt(order).totalsRows)).toEqual([
    'Subtotal: 12000',
    'Total: 12000',
    'Includes tax 20%: 2000',
  ]);
});

it('shows the change for a cash payment', () => {
  const order = payOrder(createDraft(), {tenderedAmount: 5000});

  expect(formatRows(createReceipt(order).tenderRows)).toEqual([
    'Cash: 2000',
    'Cash received: 5000',
    'Change: 3000',
  ]);
});

it('shows a tip apart from the sale', () => {
  const order = createCardOrder({
    cardBrand: 'Visa',
    cardLastDigits: '4242',
    tipAmount: 300,
  });

  expect(formatRows(createReceipt(order).tenderRows)).toEqual([
    'Visa •••• 4242: 2000',
    'Tip: 300',
    'Charged with tip: 2300',
  ]);
});

it('omits a payment that has not succeeded', () => {
  const order = payOrder(createDraft(), {method: 'card'});

  expect(createReceipt(order).tenderRows).toEqual([]);
});

it('keeps every line that the reader requires', () => {
  const order = createCardOrder({receiptLines: ['AID: A000', '', 'APPROVED']});

  expect(createReceipt(order).cardReceipts).toEqual([
    ['AID: A000', '', 'APPROVED'],
  ]);
});

it('adds a late fee to the total', () => {
  const order = checkInAtHour(createOutOrder(), 27);

  expect(formatRows(createReceipt(order).adjustmentRows)).toEqual([
    'Late fee: 1500',
    'Adjusted total: 3500',
  ]);
});

it('accounts for a deposit that covered a late fee', () => {
  const order = checkInAtHour(
    createOutOrder({item: {depositAmount: 5000}}),
    27,
  );

  expect(formatRows(createReceipt(order).depositRows)).toEqual([
    'Deposit paid: 5000',
    'Kept toward charges: -1500',
    'Returned to you: -3500',
    'Deposit held: 0',
  ]);
});

it('shows what remains due after a part payment', () => {
  const order = payOrder(createDraft({item: {depositAmount: 5000}}), {
    amount: 500,
  });

  expect(formatRows(createReceipt(order).balanceRows)).toEqual([
    'Balance due: 1500',
    'Deposit due: 5000',
  ]);
});

it('shows a pending refund as owed', () => {
  const order = cancelOrder(createCardOrder({}), {}, createContext());

  expect(formatRows(createReceipt(order).balanceRows)).toEqual([
    'Owed to you: 2000',
    'Refund in progress: 2000',
  ]);
});

it('prefixes the order number in the barcode', () => {
  expect(createReceipt(createConfirmedOrder()).barcodeText).toBe('#1042');
});
