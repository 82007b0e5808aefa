import {expect, it} from 'vitest';

import {
  applyEdit,
  createContext,
  createItem,
  createOutOrder,
  getInstant,
} from '../../test/orderFixtures';
import {swapUnits} from './swap';

const largeBike = createItem({
  itemId: 'large-bike',
  name: 'Large bike',
  priceTiers: {day: 9900},
});

function swapOneUnit(order) {
  const input = {
    orderLineId: order.lines[0].id,
    qty: 1,
    itemId: 'large-bike',
    condition: 'ok',
  };
  return swapUnits(order, input, [largeBike], createContext());
}

it('moves a unit to the other item at the same price', () => {
  expect(swapOneUnit(createOutOrder({qty: 3})).lines).toMatchObject([
    {name: 'City bike', qty: 2, price: 4000},
    {name: 'Large bike', qty: 1, price: 2000},
  ]);
});

it('removes a line whose last unit is swapped', () => {
  expect(swapOneUnit(createOutOrder()).lines).toMatchObject([
    {name: 'Large bike'},
  ]);
});

it("extends the replacement at the original item's price", () => {
  expect(
    applyEdit(swapOneUnit(createOutOrder()), {endAt: getInstant(48)}).total,
  ).toBe(4000);
});
