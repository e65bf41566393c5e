import { type BasisPoints, type Cents, formatPercent, formatYuan, percentOf } from './money';

export const MARKUP_TYPES = ['pct', 'fixed'] as const;

/** `markupValue` is in basis points for `pct`, and in cents for `fixed`. */
export interface Markup {
  markupType: (typeof MARKUP_TYPES)[number];
  markupValue: number;
}

export const DEFAULT_MARKUP: BasisPoints = 2000;

/** 1,000%. */
export const MAX_MARKUP: BasisPoints = 100_000;

export function percentMarkup(rate: BasisPoints): Markup {
  return { markupType: 'pct', markupValue: rate };
}

/** "20%" or "¥15". */
export function formatMarkup({ markupType, markupValue }: Markup): string {
  return markupType === 'pct' ? `${formatPercent(markupValue)}%` : formatYuan(markupValue);
}

/** What the reseller earns on one unit. */
export function margin(price: Cents, { markupType, markupValue }: Markup): Cents {
  return markupType === 'pct' ? percentOf(price, markupValue) : markupValue;
}

/** What her customer pays her for one unit. */
export function resalePrice(price: Cents, markup: Markup): Cents {
  return price + margin(price, markup);
}
