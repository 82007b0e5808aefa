import {expect, it} from 'vitest';

import {buildSalesSeries, getChartRange} from './chartSeries';

const ROWS = [
  {groupKey: '2027-06-12', netSales: 2000},
  {groupKey: '2027-06-14', netSales: -500},
];

it('charts a day without sales as zero', () => {
  const {points} = buildSalesSeries(ROWS, {
    from: '2027-06-12',
    to: '2027-06-14',
  });

  expect(points.map(point => point.amount)).toEqual([2000, 0, -500]);
});

it('charts a year by month', () => {
  const {points} = buildSalesSeries(ROWS, {
    from: '2027-01-01',
    to: '2027-12-31',
  });

  expect(points).toHaveLength(12);
  expect(points[5]).toEqual({key: '2027-06-01', label: 'Jun', amount: 1500});
});

it('charts one day within the week that it ends', () => {
  expect(getChartRange({from: '2027-06-12', to: '2027-06-12'})).toEqual({
    from: '2027-06-06',
    to: '2027-06-12',
  });
});
