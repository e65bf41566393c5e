import type { Address } from '@huoyuan/contract/address';
import type { Cart, CartSku } from '@huoyuan/contract/endpoints/cart';
import type { CartLine } from '@huoyuan/domain/cart';
import { groupBy, idsOf, lookUpById, type NonEmpty, sumBy } from '@huoyuan/domain/collections';
import type { Cents } from '@huoyuan/domain/money';
import {
  planOrders,
  shipsFree,
  splitIntoCheckouts,
  type Totals,
  totalsOf,
} from '@huoyuan/domain/order-plan';

/** Why a SKU's lines cannot be bought as they stand. */
type Fault = 'withdrawn' | 'soldOut' | 'short';

export interface GoodsEntry {
  sku: CartSku;
  /** The units of all its lines together. */
  wanted: number;
  fault: Fault | null;
}

export interface LineEntry extends CartLine {
  sku: CartSku;
  address: Address | null;
  /** An order's fee stands on the first line that causes it, since it is charged once. */
  remoteFee: Cents;
  isBlocked: boolean;
}

/** A shop's card is cut into rows, so that the list draws only those in sight. */
export type CartRow = { id: string } & (
  | { kind: 'shop'; shopName: string }
  | ({ kind: 'goods'; isFirst: boolean } & GoodsEntry)
  | ({ kind: 'line' } & LineEntry)
  | { kind: 'addRecipient'; sku: CartSku }
  | { kind: 'end' }
);

export interface CartView extends Totals {
  rows: CartRow[];
  orderCount: number;
  /** The index of each row that must be fixed before checkout. */
  toFix: number[];
  checkoutCount: number;
  /** The lines of the first checkout: all of them, unless they make too many orders for one. */
  nextLineIds: string[];
}

/** Works out all that the Cart shows, by the rules that the server will quote it under. */
export function viewOf(cart: Cart): CartView {
  const skuOf = lookUpById(cart.skus);
  const addressOf = lookUpById(cart.addresses);
  const lines = cart.lines.map((line) => ({
    ...line,
    sku: skuOf(line.skuId),
    address: line.addressId === null ? null : addressOf(line.addressId),
  }));

  const onSale = lines.filter((line) => line.sku.isOnSale);
  const orders = planOrders(onSale.filter(hasRecipient));
  const fees = new Map(
    orders.map((order) => [order.lines.find((line) => !shipsFree(line))?.id, order.shippingFee]),
  );
  const shops = [...groupBy(lines, (line) => line.sku.merchantId).values()];
  const rows = shops.flatMap((shop) => shopRows(shop, fees));
  const checkouts = splitIntoCheckouts(orders);

  return {
    ...totalsOf([...orders, ...onSale.filter((line) => !line.address).map(goodsTotals)]),
    rows,
    orderCount: orders.length,
    toFix: rows.flatMap((row, index) => (needsFixing(row) ? index : [])),
    checkoutCount: checkouts.length,
    nextLineIds: checkouts[0]?.flatMap((order) => idsOf(order.lines)) ?? [],
  };
}

type Line = Omit<LineEntry, 'remoteFee' | 'isBlocked'>;
type FeesByLine = ReadonlyMap<string | undefined, Cents>;

function hasRecipient(line: Line): line is Line & { address: Address } {
  return line.address !== null;
}

function goodsTotals({ qty, sku }: Line): Totals {
  return { total: qty * sku.price, shippingFee: 0, margin: qty * (sku.resalePrice - sku.price) };
}

function shopRows(lines: NonEmpty<Line>, fees: FeesByLine): CartRow[] {
  const { merchantId, shopName } = lines[0].sku;
  const goods = [...groupBy(lines, (line) => line.skuId).values()];
  return [
    { kind: 'shop', id: merchantId, shopName },
    ...goods.flatMap((same, index) => goodsRows(same, fees, index === 0)),
    { kind: 'end', id: `${merchantId}/end` },
  ];
}

function goodsRows(lines: NonEmpty<Line>, fees: FeesByLine, isFirst: boolean): CartRow[] {
  const [{ sku }] = lines;
  const wanted = sumBy(lines, (line) => line.qty);
  const fault = faultOf(sku, wanted);
  const rows: CartRow[] = [{ kind: 'goods', id: sku.id, sku, wanted, fault, isFirst }];
  for (const line of lines) {
    const isBlocked = fault !== null || !line.address;
    rows.push({ ...line, kind: 'line', remoteFee: fees.get(line.id) ?? 0, isBlocked });
  }
  if (!fault && lines.every(hasRecipient)) {
    rows.push({ kind: 'addRecipient', id: `${sku.id}/add`, sku });
  }
  return rows;
}

function faultOf({ isOnSale, stock }: CartSku, wanted: number): Fault | null {
  if (!isOnSale) return 'withdrawn';
  if (stock === 0) return 'soldOut';
  return wanted > stock ? 'short' : null;
}

function needsFixing(row: CartRow): boolean {
  if (row.kind === 'goods') return row.fault !== null;
  return row.kind === 'line' && !row.address && row.sku.isOnSale;
}
