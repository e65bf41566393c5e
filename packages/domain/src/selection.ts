import { margin, type Markup, resalePrice } from './markup';
import type { Cents } from './money';

export const MAX_SELECTION_ITEMS = 5000;

interface Standing {
  onSale: boolean;
  product: { price: Cents; soldOut: boolean; forwardAllowed: boolean };
  lastForward: { supplierPrice: Cents } | null;
}

export type Change = { kind: 'withdrawn' | 'soldOut' } | { kind: 'price'; by: Cents };

/** What her last post of a product no longer tells truly. Only the gravest change counts. */
export function changeOf({ onSale, product, lastForward }: Standing): Change | null {
  if (!onSale) return { kind: 'withdrawn' };
  if (product.soldOut) return { kind: 'soldOut' };
  const by = lastForward ? product.price - lastForward.supplierPrice : 0;
  return by === 0 ? null : { kind: 'price', by };
}

export function canForward({ onSale, product }: Omit<Standing, 'lastForward'>): boolean {
  return onSale && product.forwardAllowed;
}

/** The price that her storefront shows. Null where that would be her cost. */
export function publicPrice(price: Cents, markup: Markup): Cents | null {
  return margin(price, markup) > 0 ? resalePrice(price, markup) : null;
}
