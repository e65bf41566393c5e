import { groupBy, sumBy } from './collections';

/** Twice what the largest spreadsheet adds. */
export const MAX_CART_LINES = 10_000;

/** So many of one SKU for one recipient. A product split across recipients is several lines. */
export interface CartLine {
  id: string;
  skuId: string;
  qty: number;
  /** Null until she has chosen a recipient. */
  addressId: string | null;
  note: string;
}

/** Folds lines of the same SKU, recipient and note into the first of them. */
export function mergeLines(lines: readonly CartLine[]): CartLine[] {
  const twins = groupBy(lines, (line) => `${line.skuId}/${line.addressId}/${line.note}`);
  return [...twins.values()].map((same) => ({ ...same[0], qty: sumBy(same, (line) => line.qty) }));
}

/** Shares a line's units out evenly, the first recipients taking what is over. Each gets at least one. */
export function splitLine(
  { skuId, qty, note }: CartLine,
  addressIds: readonly CartLine['addressId'][],
): Omit<CartLine, 'id'>[] {
  return addressIds.map((addressId, index) => ({
    skuId,
    qty: Math.max(1, Math.ceil((qty - index) / addressIds.length)),
    addressId,
    note,
  }));
}
