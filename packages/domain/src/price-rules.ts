import type { Cents } from './money';

export const PRICE_FAULTS = [
  'dealPriceTooHigh',
  'brandPriceTooLow',
  'groupPriceNotLower',
  'groupPriceTooLow',
] as const;
export type PriceFault = (typeof PRICE_FAULTS)[number];

/** What a product's prices are held against. */
export interface PriceTerms {
  originalPrice: Cents;
  isDeal: boolean;
  isBrand: boolean;
}

interface SkuPrices {
  price: Cents;
  groupPrice: Cents | null;
}

/** The highest price of a deal: 60% of the original. */
export function dealCeiling(originalPrice: Cents): Cents {
  return Math.floor((3 * originalPrice) / 5);
}

/** The lowest price of brand goods: 10% of the original. */
export function brandFloor(originalPrice: Cents): Cents {
  return Math.ceil(originalPrice / 10);
}

/** The first rule that a SKU's prices break, or null. */
export function priceFault(
  { price, groupPrice }: SkuPrices,
  { originalPrice, isDeal, isBrand }: PriceTerms,
): PriceFault | null {
  const floor = isBrand ? brandFloor(originalPrice) : 0;
  if (isDeal && price > dealCeiling(originalPrice)) return 'dealPriceTooHigh';
  if (price < floor) return 'brandPriceTooLow';
  if (groupPrice === null) return null;
  if (groupPrice >= price) return 'groupPriceNotLower';
  return groupPrice < floor ? 'groupPriceTooLow' : null;
}
