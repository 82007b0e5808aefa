/** Generates sequences of order operations for property tests. Many are invalid on purpose. */
import fc from 'fast-check';

import {ApiError} from '../src/api/errors';
import {calculateOrderBalance, calculateRentPaid} from '../src/orders/balance';
import {cancelOrder} from '../src/orders/cancellation';
import {checkInOrder} from '../src/orders/checkin';
import {confirmOrder} from '../src/orders/confirmation';
import {
  addDamageFee,
  voidPayment,
  writeOffBalance,
} from '../src/orders/corrections';
import {lowerDeposit} from '../src/orders/deposit';
import {editOrder} from '../src/orders/edit';
import {handOverOrder, undoHandover} from '../src/orders/handover';
import {recordLateApproval} from '../src/orders/lateApproval';
import {getOutstandingQty} from '../src/orders/lines';
import {takePayment} from '../src/orders/payments';
import {
  calculateMaxRefund,
  recordRepayment,
  refundMoneyOwed,
  refundOrder,
} from '../src/orders/refunds';
import {approveTender, failTender} from '../src/orders/settlement';
import {swapUnits} from '../src/orders/swap';
import {
  createContext,
  createCoupon,
  createDraft,
  createItem,
  getInstant,
} from './orderFixtures';

const ITEMS = [
  createItem({depositAmount: 5000}),
  createItem({itemId: 'helmet', name: 'Helmet', priceTiers: {day: 333}}),
  createItem({
    itemId: 'kayak',
    name: 'Kayak',
    priceTiers: {hour: 1299, day: 4999},
    depositAmount: 701,
  }),
];
const reason = 'Property test';

const selectElement = (elements, {index}) => elements[index % elements.length];
const scaleAmount = (amount, {percent}) =>
  Math.max(1, Math.round((amount * percent) / 100));
const selectTenderId = (order, choice, predicate) =>
  selectElement(order.tenders.filter(predicate), choice)?.id;
const isPending = tender => tender.status === 'pending';

function selectUnits(order, choice) {
  const line = selectElement(order.lines, choice);
  return {orderLineId: line.id, qty: scaleAmount(line.qty, choice)};
}

function startPayment(method, order, choice, context) {
  const amount = scaleAmount(calculateOrderBalance(order).amountDue, choice);
  return takePayment(
    order,
    {method, amount, tenderedAmount: amount + choice.amount},
    context,
  );
}

const applyChanges = (order, changes, context) =>
  editOrder(order, {version: order.version, ...changes}, ITEMS, context);

const OPERATIONS = {
  payCash: (order, choice, context) =>
    startPayment('cash', order, choice, context),
  startCardPayment: (order, choice, context) =>
    startPayment('card', order, choice, context),
  payByCard(order, choice, context) {
    const pendingOrder = startPayment('card', order, choice, context);
    return approveTender(
      pendingOrder,
      pendingOrder.tenders.at(-1).id,
      {tipAmount: choice.index},
      context,
    );
  },
  approvePendingTender(order, choice, context) {
    const tender = selectElement(order.tenders.filter(isPending), choice);
    const approval =
      tender?.type === 'payment'
        ? {approvedAmount: scaleAmount(tender.amount, choice)}
        : {};
    return approveTender(order, tender?.id, approval, context);
  },
  failPendingTender: (order, choice, context) =>
    failTender(
      order,
      selectTenderId(order, choice, isPending),
      {failureReason: reason, isOutcomeUnknown: true},
      context,
    ),
  failCardRefund: (order, choice, context) =>
    failTender(
      order,
      selectTenderId(
        order,
        choice,
        ({type, processor}) => type === 'refund' && processor === 'standalone',
      ),
      {failureReason: reason},
      context,
    ),
  approveFailedPayment: (order, choice, context) =>
    recordLateApproval(
      order,
      selectTenderId(
        order,
        choice,
        tender => tender.type === 'payment' && tender.isOutcomeUnknown,
      ),
      {tipAmount: choice.index},
      context,
    ),
  deferPayment: (order, _choice, context) =>
    confirmOrder(order, {deferPayment: true}, context),
  editEnd: (order, {index}, context) =>
    applyChanges(order, {endAt: getInstant(1 + index)}, context),
  editLines(order, {index, amount}, context) {
    const lines = ITEMS.slice(index % ITEMS.length).map(({itemId}) => ({
      itemId,
      qty: 1 + (amount % 4),
    }));
    return applyChanges(order, {lines}, context);
  },
  lowerDeposit: (order, {amount}, context) =>
    lowerDeposit(order, {deposit: amount, reason}, context),
  handOverOrder: (order, _choice, context) => handOverOrder(order, context),
  undoHandover: (order, _choice, context) => undoHandover(order, context),
  swapUnits(order, choice, context) {
    const {itemId} = ITEMS[choice.amount % ITEMS.length];
    return swapUnits(
      order,
      {...selectUnits(order, choice), itemId, condition: 'ok'},
      ITEMS,
      context,
    );
  },
  checkInUnits: (order, choice, context) =>
    checkInOrder(
      order,
      {
        lines: [{...selectUnits(order, choice), condition: 'damaged'}],
        damageFee: choice.amount,
        lateFee: 0,
      },
      context,
    ),
  checkInAllUnits(order, _choice, context) {
    const lines = order.lines.filter(getOutstandingQty).map(line => ({
      orderLineId: line.id,
      qty: getOutstandingQty(line),
      condition: 'ok',
    }));
    return checkInOrder(order, {lines}, context);
  },
  refundAmount: (order, choice, context) =>
    refundOrder(
      order,
      {amount: scaleAmount(calculateMaxRefund(order), choice), reason},
      context,
    ),
  refundUnits: (order, choice, context) =>
    refundOrder(order, {lines: [selectUnits(order, choice)], reason}, context),
  refundMoneyOwed: (order, _choice, context) => refundMoneyOwed(order, context),
  recordRepayment: (order, choice, context) =>
    recordRepayment(
      order,
      {method: selectElement(['cash', 'external'], choice)},
      context,
    ),
  cancelOrder: (order, choice, context) =>
    cancelOrder(
      order,
      {cancellationFee: scaleAmount(calculateRentPaid(order), choice) - 1},
      context,
    ),
  voidPayment: (order, choice, context) =>
    voidPayment(
      order,
      {paymentId: selectElement(order.payments, choice)?.id},
      context,
    ),
  addDamageFee: (order, {amount}, context) =>
    addDamageFee(order, {amount, reason}, context),
  writeOffBalance: (order, _choice, context) =>
    writeOffBalance(order, {reason}, context),
};

export const OPERATION_NAMES = Object.keys(OPERATIONS);

// Random steps alone would rarely reach a paid or a checked-out order.
const OPENING_STEPS = ['payByCard', 'handOverOrder'].map(name => ({
  name,
  percent: 100,
  index: 0,
  amount: 1,
  elapsedHours: 0,
}));

export const scenarioArbitrary = fc.record({
  taxRatePct: fc.constantFrom(0, 8.875, 20),
  pricesIncludeTax: fc.boolean(),
  hasPromotions: fc.boolean(),
  qty: fc.integer({min: 1, max: 3}),
  openingStepCount: fc.nat(OPENING_STEPS.length),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom(...OPERATION_NAMES),
      percent: fc.oneof(fc.constant(100), fc.integer({min: 1, max: 110})),
      index: fc.nat(200),
      amount: fc.integer({min: 1, max: 20_000}),
      elapsedHours: fc.nat(8),
    }),
    {maxLength: 40, size: 'max'},
  ),
});

/** Returns each accepted change. An error other than `ApiError` propagates. */
export function runScenario({
  taxRatePct,
  pricesIncludeTax,
  hasPromotions,
  qty,
  openingStepCount,
  steps,
}) {
  const location = {taxRatePct, pricesIncludeTax};
  const promotions = hasPromotions && {
    coupon: createCoupon(),
    manualDiscount: {type: 'fixed', value: 199},
    commissionPct: 7.5,
  };
  let order = createDraft({
    items: ITEMS.slice(0, 2),
    qty,
    location,
    customerId: 'customer',
    ...promotions,
  });
  let hours = 0;
  const changes = [];
  for (const step of [...OPENING_STEPS.slice(0, openingStepCount), ...steps]) {
    hours += step.elapsedHours;
    try {
      const previous = order;
      order = OPERATIONS[step.name](
        order,
        step,
        createContext({hours, location}),
      );
      changes.push({name: step.name, previous, current: order});
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }
  return changes;
}
