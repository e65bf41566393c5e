import type { ProductIndex } from '@huoyuan/address/goods/product-index';
import { readOrders } from '@huoyuan/address/goods/read-orders';
import { findTerms } from '@huoyuan/address/goods/terms';
import { normalise } from '@huoyuan/address/text/normalise';

type PastedOrders = ReturnType<typeof readOrders>;
type PastedOrder = PastedOrders['orders'][number];

/** How far from a listed size a number is still a size: 47 beside 43, or 160 beside 150. */
const NEAR_SHARE = 0.1;

/** A bare number that went into the note, and lies near the sizes of an item that lacks a variant. */
function unlistedSize({ items, note }: PastedOrder, index: ProductIndex): number | undefined {
  const open = items.flatMap(({ productId, skuId }) => (productId && !skuId ? productId : []));
  if (open.length === 0 || note === '') return undefined;
  const sizes = index.products
    .filter(({ id }) => open.includes(id))
    .flatMap(({ skus }) => skus.flatMap(({ choices }) => choices))
    .flatMap(({ dimension, stem }) => (dimension === 'size' ? Number(stem) : []));
  return findTerms(normalise(note).folded, index)
    .flatMap((term) => (term.kind === 'number' ? term.count : []))
    .find((number) => sizes.some((size) => Math.abs(number - size) <= size * NEAR_SHARE));
}

/** A number beside another size makes a second item, and so may have been a quantity after all. */
function isSameOrder(first: PastedOrder, second: PastedOrder): boolean {
  return (
    first.recipient.detail === second.recipient.detail &&
    first.items.length === second.items.length &&
    first.items.every(({ skuId }, position) => skuId === second.items[position]?.skuId)
  );
}

/**
 * As `readOrders`, but of shoes that end at 43, "蓝色 44" is read as "蓝色 44码": it asks for the
 * variant, and is neither a quantity nor a note. The whole text is read again, since a list's title
 * or another message may hold the quantity.
 */
export function readWithUnlistedSizes(text: string, index: ProductIndex): PastedOrders {
  const reading = readOrders(text, index);
  const respelt = new Set<PastedOrder>();
  let withUnits = text;
  for (const order of reading.orders) {
    const size = unlistedSize(order, index);
    if (size === undefined) continue;
    const { source } = order.recipient;
    const upToLast = new RegExp(`^[^]*(?<!\\d)${size}(?![\\d号])`);
    withUnits = withUnits.replace(source, () => source.replace(upToLast, '$&码'));
    respelt.add(order);
  }
  if (withUnits === text) return reading;

  const again = readOrders(withUnits, index).orders;
  if (again.length !== reading.orders.length) return reading;
  const orders = reading.orders.map((order, position) => {
    const second = again[position];
    if (!second || !respelt.has(order) || !isSameOrder(order, second)) return order;
    return { ...order, items: second.items, note: second.note };
  });
  return { ...reading, orders };
}
