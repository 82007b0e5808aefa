/**
 * What a total is grouped by. Its `groupKey` is the channel, the tax rate, the
 * tender processor or the record's id; `deposit` has one group with an empty key.
 */
export type Dimension =
  | 'channel'
  | 'tax_rate'
  | 'discount'
  | 'coupon'
  | 'affiliate'
  | 'user'
  | 'processor'
  | 'deposit'
  | 'item';

export const ZERO_MEASURES = {
  orderCount: 0,
  netSales: 0,
  tax: 0,
  commission: 0,
  discountTotal: 0,
  /** The part of `discountTotal` that the group's own discount, coupon or user gave. */
  discountAmount: 0,
  waivedAmount: 0,
  writtenOffAmount: 0,
  receivedAmount: 0,
  refundedAmount: 0,
  tipAmount: 0,
  rentedUnitCount: 0,
  rentedMinutes: 0,
};

export type Measures = typeof ZERO_MEASURES;
export type MeasureName = keyof Measures;

/** Signed amounts to add to one group's totals for one business date. */
export interface TotalsChange {
  dimension: Dimension;
  groupKey: string;
  businessDate: string;
  measures: Partial<Measures>;
}

export type UndatedTotalsChange = Omit<TotalsChange, 'businessDate'>;
