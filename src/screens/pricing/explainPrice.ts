import {formatMoney} from '@dueback/domain/money/currency';
import {
  calculatePriceComponents,
  calculateUnitPrice,
  hasPrice,
  type PriceTier,
  resolvePriceTiers,
} from '@dueback/domain/pricing/unitPrice';
import {formatCount} from '@dueback/domain/text';
import type {RentalDuration} from '@dueback/domain/time/rentalPeriod';

import {NO_PRICE_LABEL} from './rates';

interface PriceExplanation {
  /** Undefined when no rate applies. */
  priceText?: string;
  /** Such as "1 week at $100.00 + 1 day at $20.00". */
  combinationText: string;
}

export function explainPrice(
  tiers: readonly PriceTier[],
  locationId: string | null,
  duration: RentalDuration,
  currency: string,
): PriceExplanation {
  const priceTiers = resolvePriceTiers(tiers, locationId);
  if (!hasPrice(priceTiers)) {
    return {combinationText: NO_PRICE_LABEL};
  }
  return {
    priceText: formatMoney(calculateUnitPrice(priceTiers, duration), currency),
    combinationText: calculatePriceComponents(priceTiers, duration)
      .map(
        ({count, unit, amount}) =>
          `${formatCount(count, unit)} at ${formatMoney(amount, currency)}`,
      )
      .join(' + '),
  };
}
