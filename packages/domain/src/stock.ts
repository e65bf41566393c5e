import { groupBy, sumBy } from './collections';

/** What one unit of each move does to the units that can be bought, and to those awaiting shipping. */
export const STOCK_EFFECTS = {
  /** The merchant's own count; its quantity is the difference, and may be negative. */
  set: { stock: 1, reserved: 0 },
  reserve: { stock: -1, reserved: 1 },
  release: { stock: 1, reserved: -1 },
  consume: { stock: 0, reserved: -1 },
  /** The units were sold but are not there, so they do not go back on sale. */
  write_off: { stock: 0, reserved: -1 },
} as const;

export type StockMove = keyof typeof STOCK_EFFECTS;

export interface Units {
  skuId: string;
  qty: number;
}

export interface Shortage {
  skuId: string;
  wanted: number;
  available: number;
}

/** One entry for each SKU, however many lines it is split across. */
export function sumBySku(lines: readonly Units[]): Units[] {
  return [...groupBy(lines, (line) => line.skuId)].map(([skuId, same]) => ({
    skuId,
    qty: sumBy(same, (line) => line.qty),
  }));
}

/** Every SKU of which the lines together want more than there is. */
export function findShortages(
  lines: readonly Units[],
  stockOf: (skuId: string) => number,
): Shortage[] {
  return sumBySku(lines)
    .map(({ skuId, qty }) => ({ skuId, wanted: qty, available: stockOf(skuId) }))
    .filter(({ wanted, available }) => wanted > available);
}
