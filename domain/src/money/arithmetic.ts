import {sumBy} from '../collections';

/** Percentages have four decimals, so 1% is 10,000 millionths. */
const MILLIONTHS_PER_PERCENT = 10_000;
const MILLIONTHS_PER_WHOLE = 1_000_000;

function convertToBigInt(parameterName: string, value: number): bigint {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new RangeError(
      `${parameterName} must be a non-negative integer, received ${value}`,
    );
  }
  return BigInt(value);
}

function convertToMillionths(percent: number): number {
  return Math.round(percent * MILLIONTHS_PER_PERCENT);
}

/** Returns `amount × numerator ÷ denominator` rounded half up, or 0 when `denominator` is 0. */
export function prorateAmount(
  amount: number,
  numerator: number,
  denominator: number,
): number {
  if (denominator === 0) {
    return 0;
  }
  const product =
    convertToBigInt('amount', amount) * convertToBigInt('numerator', numerator);
  const divisor = convertToBigInt('denominator', denominator);
  return Number((product * 2n + divisor) / (divisor * 2n));
}

export function calculatePercentage(amount: number, percent: number): number {
  return prorateAmount(
    amount,
    convertToMillionths(percent),
    MILLIONTHS_PER_WHOLE,
  );
}

/** Returns the tax contained in `grossAmount`: rate ÷ (100 + rate) of it. */
export function calculateIncludedTax(
  grossAmount: number,
  taxRatePct: number,
): number {
  const rateMillionths = convertToMillionths(taxRatePct);
  return prorateAmount(
    grossAmount,
    rateMillionths,
    MILLIONTHS_PER_WHOLE + rateMillionths,
  );
}

/**
 * Splits `amount` in proportion to `weights` by the largest remainder method,
 * so the shares add up to `amount`. All shares are 0 when all weights are 0.
 */
export function allocateAmount(
  amount: number,
  weights: readonly number[],
): number[] {
  const totalWeight = BigInt(sumBy(weights, weight => weight));
  if (totalWeight === 0n) {
    return weights.map(() => 0);
  }
  const shares = weights.map((weight, index) => {
    const product =
      convertToBigInt('amount', amount) * convertToBigInt('weight', weight);
    return {
      index,
      quotient: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const unallocatedAmount = amount - sumBy(shares, share => share.quotient);
  const roundedUpShares = [...shares]
    .sort(
      (left, right) =>
        right.remainder - left.remainder || left.index - right.index,
    )
    .slice(0, unallocatedAmount);
  return shares.map(
    share => share.quotient + (roundedUpShares.includes(share) ? 1 : 0),
  );
}

/** Returns `-amount` without producing the negative zero that `-0` would be. */
export function negateAmount(amount: number): number {
  return 0 - amount;
}
