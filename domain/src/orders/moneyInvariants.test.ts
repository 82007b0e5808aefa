import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {createReceipt} from '../../test/documentFixtures';
import {
  OPERATION_NAMES,
  runScenario,
  scenarioArbitrary,
} from '../../test/orderOperations';
import {sumBy} from '../collections';
import {calculateUntaxedAmount} from './adjustments';
import {calculateOrderBalance, calculateOrderValue} from './balance';
import {deriveLedgerEntries, deriveTenderEntries} from './ledger';
import {isOutgoingTender} from './tenders';

const PARAMETERS = {seed: 20270612, numRuns: 1000};

/** Calls `assertState` after every accepted operation, with the journals written so far. */
function assertEveryState(assertState) {
  const property = fc.property(scenarioArbitrary, scenario => {
    const ledgerEntries = [];
    const tenderEntries = [];
    for (const {previous, current} of runScenario(scenario)) {
      ledgerEntries.push(...deriveLedgerEntries(previous, current));
      tenderEntries.push(...deriveTenderEntries(previous, current));
      assertState({order: current, ledgerEntries, tenderEntries});
    }
  });
  fc.assert(property, PARAMETERS);
}

const sumAmounts = elements => sumBy(elements, ({amount}) => amount);
const sumEntryRows = rows =>
  sumAmounts(rows.filter(({role}) => role === 'entry'));
const getSignedBalance = ({label, amount}) =>
  label === 'Owed to you' ? -amount : amount;
const calculateSoldValue = order =>
  order.confirmedAt
    ? calculateOrderValue(order)
    : {amount: 0, tax: 0, commission: 0};
const sumRefunds = (order, source) =>
  sumAmounts(
    order.tenders.filter(
      tender =>
        isOutgoingTender(tender) &&
        tender.sourceTenderId === source.id &&
        tender.status !== 'failed',
    ),
  );

it('generates an accepted case of every operation', () => {
  const changes = fc.sample(scenarioArbitrary, PARAMETERS).flatMap(runScenario);

  expect(new Set(changes.map(({name}) => name))).toEqual(
    new Set(OPERATION_NAMES),
  );
});

it('refuses an operation only with ApiError', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      expect(() => runScenario(scenario)).not.toThrow();
    }),
    PARAMETERS,
  );
});

describe('after any sequence of operations', () => {
  it('has a ledger that sums to the value of the order', () => {
    assertEveryState(({order, ledgerEntries}) =>
      expect({
        amount: sumBy(ledgerEntries, entry => entry.netSales + entry.tax),
        tax: sumBy(ledgerEntries, entry => entry.tax),
        commission: sumBy(ledgerEntries, entry => entry.commission),
      }).toEqual(calculateSoldValue(order)),
    );
  });

  it('has a tender journal that sums to the money held', () => {
    assertEveryState(({order, tenderEntries}) => {
      const {balanceDue, depositHeld} = calculateOrderBalance(order);

      expect(sumAmounts(tenderEntries)).toBe(
        calculateOrderValue(order).amount - balanceDue + depositHeld,
      );
    });
  });

  it('has a receipt whose rows sum to the same amounts', () => {
    assertEveryState(({order, tenderEntries}) => {
      const receipt = createReceipt(order);
      const {balanceDue, depositHeld} = calculateOrderBalance(order);

      expect({
        subtotal: sumEntryRows(receipt.lineRows),
        value: sumEntryRows([...receipt.totalsRows, ...receipt.adjustmentRows]),
        netPaid: sumEntryRows(receipt.tenderRows),
        depositHeld: sumEntryRows(receipt.depositRows),
        balanceDue: getSignedBalance(receipt.balanceRows[0]),
      }).toEqual({
        subtotal: order.subtotal,
        value: calculateOrderValue(order).amount,
        netPaid: sumAmounts(tenderEntries),
        depositHeld,
        balanceDue,
      });
    });
  });

  it('has no tender that is refunded beyond its amount', () => {
    assertEveryState(({order}) =>
      expect(
        order.tenders.filter(
          source => sumRefunds(order, source) > source.amount,
        ),
      ).toEqual([]),
    );
  });

  it('has no negative amount', () => {
    assertEveryState(({order}) => {
      const value = calculateOrderValue(order);
      const amounts = {
        ...value,
        netSales: value.amount - value.tax,
        untaxedAmount: calculateUntaxedAmount(order),
        depositHeld: calculateOrderBalance(order).depositHeld,
        minLinePrice: Math.min(...order.lines.map(({price}) => price)),
        minPayment: Math.min(...order.payments.map(({amount}) => amount)),
      };

      expect(
        Object.entries(amounts).filter(([, amount]) => amount < 0),
      ).toEqual([]);
    });
  });
});
