import {expect, it} from 'vitest';

import {
  buildSignaturePath,
  convertToSignaturePoint,
  extendStroke,
} from './signature';

it('scales a position by the width of the pad', () => {
  expect(convertToSignaturePoint({x: 250, y: 50}, 500)).toEqual([500, 100]);
});

it('clamps a position outside the pad', () => {
  expect(convertToSignaturePoint({x: -20, y: 900}, 500)).toEqual([0, 450]);
});

it('skips a point next to the previous one', () => {
  expect(extendStroke([[10, 10]], [11, 11], [])).toEqual([[10, 10]]);
});

it('adds no point beyond the limit', () => {
  expect(extendStroke([], [50, 50], [Array(4000).fill([0, 0])])).toEqual([]);
});

it('draws curves through the midpoints of a stroke', () => {
  expect(
    buildSignaturePath([
      [
        [0, 0],
        [10, 20],
      ],
    ]),
  ).toBe('M0 0Q0 0 5 10Q10 20 10 20');
});
