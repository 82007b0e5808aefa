import {describe, expect, it} from 'vitest';

import {getPresetRange, splitRangeByPeriod} from './dateRanges';

describe('getPresetRange', () => {
  it.each([
    ['today', '2028-03-01', '2028-03-01'],
    ['yesterday', '2028-02-29', '2028-02-29'],
    ['last7Days', '2028-02-24', '2028-03-01'],
    ['last30Days', '2028-02-01', '2028-03-01'],
    ['thisMonth', '2028-03-01', '2028-03-01'],
    ['lastMonth', '2028-02-01', '2028-02-29'],
    ['thisYear', '2028-01-01', '2028-03-01'],
    ['lastYear', '2027-01-01', '2027-12-31'],
  ])('resolves %s on 2028-03-01', (preset, from, to) => {
    expect(getPresetRange(preset, '2028-03-01')).toEqual({from, to});
  });
});

describe('splitRangeByPeriod', () => {
  it('uses days when no month is complete', () => {
    expect(splitRangeByPeriod({from: '2027-01-02', to: '2027-02-27'})).toEqual([
      {period: 'day', from: '2027-01-02', to: '2027-02-27'},
    ]);
  });

  it('uses only months for a calendar year', () => {
    expect(splitRangeByPeriod({from: '2027-01-01', to: '2027-12-31'})).toEqual([
      {period: 'month', from: '2027-01-01', to: '2027-12-31'},
    ]);
  });

  it('uses days around the complete months', () => {
    expect(splitRangeByPeriod({from: '2026-12-31', to: '2027-03-01'})).toEqual([
      {period: 'day', from: '2026-12-31', to: '2026-12-31'},
      {period: 'month', from: '2027-01-01', to: '2027-02-28'},
      {period: 'day', from: '2027-03-01', to: '2027-03-01'},
    ]);
  });
});
