/** Converts between an item's price tiers and the form's rows, which hold one location's three rates. */
import {amountSchema, idSchema} from '@dueback/domain/api/fields';
import {formatMoney} from '@dueback/domain/money/currency';
import {
  type PriceTier,
  type PriceUnit,
  resolvePriceTiers,
} from '@dueback/domain/pricing/unitPrice';
import {formatCount} from '@dueback/domain/text';
import {z} from 'zod';

export const RATE_UNITS = ['hour', 'day', 'week'] as const;

export const RATE_LABELS: Record<PriceUnit, string> = {
  hour: 'Hourly',
  day: 'Daily',
  week: 'Weekly',
};

export const NO_PRICE_LABEL = 'No price set';

export const ratesSchema = z.object({
  locationId: idSchema.nullable(),
  hour: amountSchema.nullable(),
  day: amountSchema.nullable(),
  week: amountSchema.nullable(),
});

/** The first row holds the defaults, and each other row one location's overrides. */
export const pricingFormSchema = z.object({rows: z.array(ratesSchema)});

export type Rates = z.output<typeof ratesSchema>;

export const EMPTY_RATES: Rates = {
  locationId: null,
  hour: null,
  day: null,
  week: null,
};

function listOverrideLocationIds(tiers: readonly PriceTier[]): string[] {
  return [...new Set(tiers.flatMap(tier => tier.locationId ?? []))];
}

export function convertToRateRows(tiers: readonly PriceTier[]): Rates[] {
  return [null, ...listOverrideLocationIds(tiers)].map(locationId => ({
    ...EMPTY_RATES,
    ...resolvePriceTiers(
      tiers.filter(tier => tier.locationId === locationId),
      locationId,
    ),
    locationId,
  }));
}

/** Omits blank rates, and invalid ones while the user is typing. */
export function convertToPriceTiers(rows: readonly Rates[]): PriceTier[] {
  return rows.flatMap(row =>
    RATE_UNITS.flatMap(unit => {
      const amount = amountSchema.safeParse(row[unit]).data;
      return amount === undefined
        ? []
        : [{locationId: row.locationId, unit, amount}];
    }),
  );
}

function formatDefaultRates(
  tiers: readonly PriceTier[],
  units: readonly PriceUnit[],
  currency: string,
): string[] {
  const defaultRates = resolvePriceTiers(tiers, null);
  return units.flatMap(unit => {
    const amount = defaultRates[unit];
    return amount === undefined
      ? []
      : [`${formatMoney(amount, currency)} / ${unit}`];
  });
}

/** Returns "2 location overrides", or undefined when there is none. */
export function describeOverrides(
  tiers: readonly PriceTier[],
): string | undefined {
  const overrideCount = listOverrideLocationIds(tiers).length;
  return overrideCount > 0
    ? formatCount(overrideCount, 'location override')
    : undefined;
}

/** Returns "$5.00 / hour · $20.00 / day · 1 location override". */
export function describeRates(
  tiers: readonly PriceTier[],
  currency: string,
): string {
  const descriptions = [
    ...formatDefaultRates(tiers, RATE_UNITS, currency),
    describeOverrides(tiers),
  ];
  return descriptions.filter(Boolean).join(' · ') || NO_PRICE_LABEL;
}

/** Returns "$20.00 / day", or another rate when the item has no daily one. */
export function describePrimaryRate(
  tiers: readonly PriceTier[],
  currency: string,
): string {
  const [description] = formatDefaultRates(
    tiers,
    ['day', 'hour', 'week'],
    currency,
  );
  return description ?? describeOverrides(tiers) ?? NO_PRICE_LABEL;
}
