/** How a shop has handled the orders that were paid to it. */
export interface ShopRecord {
  shippedOnTime: number;
  shippedLate: number;
  /** Cancelled by the shop, or by the buyer because the shop was late. */
  cancelled: number;
}

const STARS: ShopRecord = { shippedOnTime: 5, shippedLate: 3, cancelled: 1 };

/** The mean of the stars that each order earned, to one decimal. Null until there is an order. */
export function shopRating({ shippedOnTime, shippedLate, cancelled }: ShopRecord): number | null {
  const orders = shippedOnTime + shippedLate + cancelled;
  if (orders === 0) return null;
  const stars =
    shippedOnTime * STARS.shippedOnTime +
    shippedLate * STARS.shippedLate +
    cancelled * STARS.cancelled;
  return Math.round((10 * stars) / orders) / 10;
}
