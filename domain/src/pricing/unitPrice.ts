import {sumBy} from '../collections';
import {formatCount} from '../text';
import {DAYS_PER_WEEK, HOURS_PER_DAY} from '../time/constants';
import type {RentalDuration} from '../time/rentalPeriod';

/** Ordered from longest to shortest. */
export const PRICE_UNITS = ['week', 'day', 'hour'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export interface PriceTier {
  /** Null for the default that applies at every location. */
  locationId: string | null;
  unit: PriceUnit;
  amount: number;
}

/** The amounts that apply to one item at one location. */
export type PriceTiers = Partial<Record<PriceUnit, number>>;

export interface PriceComponent {
  unit: PriceUnit;
  count: number;
  amount: number;
}

const HOURS_BY_UNIT: Record<PriceUnit, number> = {
  week: DAYS_PER_WEEK * HOURS_PER_DAY,
  day: HOURS_PER_DAY,
  hour: 1,
};

/** An override for `locationId` replaces the default of the same unit only. */
export function resolvePriceTiers(
  tiers: readonly PriceTier[],
  locationId: string | null,
): PriceTiers {
  const priceTiers: PriceTiers = {};
  for (const tier of tiers) {
    if (tier.locationId === locationId) {
      priceTiers[tier.unit] = tier.amount;
    } else if (tier.locationId === null) {
      priceTiers[tier.unit] ??= tier.amount;
    }
  }
  return priceTiers;
}

export function hasPrice(priceTiers: PriceTiers): boolean {
  return PRICE_UNITS.some(unit => priceTiers[unit] !== undefined);
}

function sumComponents(components: readonly PriceComponent[]): number {
  return sumBy(components, component => component.count * component.amount);
}

/**
 * Each unit is a multiple of the next shorter one, so the optimal count of a
 * unit is as many as fit, none, or one more than fit. Ties prefer that order.
 */
function findCheapestComponents(
  tiers: readonly Omit<PriceComponent, 'count'>[],
  hourCount: number,
): PriceComponent[] {
  const [tier, ...shorterTiers] = tiers;
  if (!tier || hourCount <= 0) {
    return [];
  }
  const unitHours = HOURS_BY_UNIT[tier.unit];
  const coveringCount = Math.ceil(hourCount / unitHours);
  if (shorterTiers.length === 0) {
    return [{...tier, count: coveringCount}];
  }
  return [Math.floor(hourCount / unitHours), 0, coveringCount]
    .map(count => [
      {...tier, count},
      ...findCheapestComponents(shorterTiers, hourCount - count * unitHours),
    ])
    .reduce((cheapest, candidate) =>
      sumComponents(candidate) < sumComponents(cheapest) ? candidate : cheapest,
    )
    .filter(component => component.count > 0);
}

/** Returns the cheapest combination of `priceTiers` that covers `duration`. */
export function calculatePriceComponents(
  priceTiers: PriceTiers,
  duration: RentalDuration,
): PriceComponent[] {
  const tiers = PRICE_UNITS.flatMap(unit => {
    const amount = priceTiers[unit];
    return amount === undefined ? [] : [{unit, amount}];
  });
  return findCheapestComponents(
    tiers,
    duration.days * HOURS_PER_DAY + duration.hours,
  );
}

/** Returns the price of one unit. Check `hasPrice` first: empty `priceTiers` give 0. */
export function calculateUnitPrice(
  priceTiers: PriceTiers,
  duration: RentalDuration,
): number {
  return sumComponents(calculatePriceComponents(priceTiers, duration));
}

/** Returns the combination that is billed, such as "1 week + 1 day". */
export function describeUnitPrice(
  priceTiers: PriceTiers,
  duration: RentalDuration,
): string {
  return calculatePriceComponents(priceTiers, duration)
    .map(component => formatCount(component.count, component.unit))
    .join(' + ');
}
