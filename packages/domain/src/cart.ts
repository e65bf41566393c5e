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
