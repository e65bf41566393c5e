import { unique } from './collections';
import type { Cents } from './money';
import type { PriceTerms } from './price-rules';
import { after, beijingDay, DAY, startOfBeijingDay } from './time';

/** What a merchant may list a product as. The other two sections are the operator's flags. */
export const LISTED_SECTIONS = ['new', 'factory'] as const;
export type ListedSection = (typeof LISTED_SECTIONS)[number];
export type Section = ListedSection | 'deal' | 'brand';

export interface Flags {
  isBrand: boolean;
  /** The calendar days in Beijing on which the product is a deal, such as "2027-01-08". */
  dealDays: string[];
}

/** When today's deal ends, counting the days that follow without a gap. Null on any other day. */
export function dealEndsAt(dealDays: readonly string[], now: Date): Date | null {
  let end = startOfBeijingDay(beijingDay(now));
  while (dealDays.includes(beijingDay(end))) end = after(end, DAY);
  return end > now ? end : null;
}

/** Today's and later days, in order. */
export function comingDealDays(dealDays: readonly string[], now: Date): string[] {
  const today = beijingDay(now);
  return unique(dealDays)
    .filter((day) => day >= today)
    .sort();
}

export function sectionOf(product: Flags & { section: ListedSection }, now: Date): Section {
  if (product.dealDays.some((day) => day === beijingDay(now))) return 'deal';
  return product.isBrand ? 'brand' : product.section;
}

/** A deal binds prices from the moment it is flagged, so that its day cannot begin on a bad one. */
export function priceTermsOf(product: Flags & { originalPrice: Cents }, now: Date): PriceTerms {
  const { originalPrice, isBrand, dealDays } = product;
  return { originalPrice, isBrand, isDeal: comingDealDays(dealDays, now).length > 0 };
}
