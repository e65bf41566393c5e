/** How a shop has handled the orders that were paid to it. */
export interface ShopRecord {
  onTime: number;
  /** Shipped after the deadline, or past it and still waiting. */
  late: number;
  /** Cancelled by the shop, or by the buyer because the shop was late. */
  cancelled: number;
}

const STARS: ShopRecord = { onTime: 5, late: 3, cancelled: 1 };

/** The mean of the stars that each order earned, to one decimal. Null until there is an order. */
export function shopRating({ onTime, late, cancelled }: ShopRecord): number | null {
  const orders = onTime + late + cancelled;
  if (orders === 0) return null;
  const stars = onTime * STARS.onTime + late * STARS.late + cancelled * STARS.cancelled;
  return Math.round((10 * stars) / orders) / 10;
}
