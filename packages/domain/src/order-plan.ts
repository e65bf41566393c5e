import { MAX_ORDERS_PER_CHECKOUT } from './checkout';
import { groupBy, type NonEmpty, sumBy } from './collections';
import type { Cents } from './money';

/** A cart line with its recipient, and the terms under which its SKU is sold now. */
export interface PricedLine {
  qty: number;
  address: { id: string; provinceCode: string; isOwn: boolean };
  sku: {
    merchantId: string;
    price: Cents;
    resalePrice: Cents;
    remoteFee: Cents;
    freeShipExcludedRegions: readonly string[];
    dispatchHours: number;
  };
}

export interface PlannedOrder<Line extends PricedLine = PricedLine> {
  merchantId: string;
  address: Line['address'];
  lines: NonEmpty<Line>;
  shippingFee: Cents;
  /** Goods and shipping fee. */
  total: Cents;
  margin: Cents;
  dispatchHours: number;
}

/** What she buys for her own address, she resells to nobody. */
export function unitResalePrice({ sku, address }: PricedLine): Cents {
  return address.isOwn ? sku.price : sku.resalePrice;
}

export function shipsFree({ sku, address }: PricedLine): boolean {
  return !sku.freeShipExcludedRegions.includes(address.provinceCode);
}

/** One order for each merchant and recipient, in the order in which the lines first name them. */
export function planOrders<Line extends PricedLine>(lines: readonly Line[]): PlannedOrder<Line>[] {
  const parcels = groupBy(lines, ({ sku, address }) => `${sku.merchantId}/${address.id}`);
  return [...parcels.values()].map(planOrder);
}

/** Prices lines that have one merchant and one recipient. */
export function planOrder<Line extends PricedLine>(lines: NonEmpty<Line>): PlannedOrder<Line> {
  const [{ sku, address }] = lines;
  const shippingFee = lines.every(shipsFree) ? 0 : sku.remoteFee;
  return {
    merchantId: sku.merchantId,
    address,
    lines,
    shippingFee,
    total: shippingFee + sumBy(lines, (line) => line.qty * line.sku.price),
    margin: sumBy(lines, (line) => line.qty * (unitResalePrice(line) - line.sku.price)),
    dispatchHours: Math.max(...lines.map((line) => line.sku.dispatchHours)),
  };
}

export type Totals = Pick<PlannedOrder, 'total' | 'shippingFee' | 'margin'>;

export function totalsOf(orders: readonly Totals[]): Totals {
  return {
    total: sumBy(orders, (order) => order.total),
    shippingFee: sumBy(orders, (order) => order.shippingFee),
    margin: sumBy(orders, (order) => order.margin),
  };
}

/** Cuts a large cart into consecutive checkouts, never through an order. */
export function splitIntoCheckouts<Order>(orders: readonly Order[]): Order[][] {
  const checkouts = [];
  for (let start = 0; start < orders.length; start += MAX_ORDERS_PER_CHECKOUT) {
    checkouts.push(orders.slice(start, start + MAX_ORDERS_PER_CHECKOUT));
  }
  return checkouts;
}
