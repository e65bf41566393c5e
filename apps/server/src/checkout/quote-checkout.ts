import { postalAddressSchema } from '@huoyuan/contract/address';
import type { Quote } from '@huoyuan/contract/endpoints/checkout';
import type { CartLine } from '@huoyuan/domain/cart';
import { MAX_ORDERS_PER_CHECKOUT } from '@huoyuan/domain/checkout';
import { idsOf, lookUpById } from '@huoyuan/domain/collections';
import { type PlannedOrder, planOrders, totalsOf } from '@huoyuan/domain/order-plan';
import { findShortages } from '@huoyuan/domain/stock';
import { loadCart } from '../cart/load-cart';
import type { Db } from '../database/database';
import { fingerprintOf } from '../kernel/fingerprint';
import type { Handler, RefusalOf } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import type { SoldLine } from '../order-state/new-order';

type QuotedOrder = PlannedOrder<CartLine & SoldLine>;

export const quoteCheckout: Handler<'quoteCheckout'> = ({ db, caller }, { lineIds }) =>
  quoteLines(db, caller.userId, lineIds);

/** Prices cart lines at today's terms, or says what stands in the way of buying them. */
export async function quoteLines(
  db: Db,
  userId: string,
  lineIds: string[],
): Promise<(Omit<Quote, 'orders'> & { orders: QuotedOrder[] }) | RefusalOf<'quoteCheckout'>> {
  const { lines, skus, addresses } = await loadCart(db, userId, lineIds);
  if (lines.length < new Set(lineIds).size) return refuse('notFound');
  if (!lines.every(hasRecipient)) {
    return refuse('recipientMissing', { lineIds: idsOf(lines.filter((line) => !line.addressId)) });
  }

  const skuOf = lookUpById(skus);
  const withdrawn = lines.filter((line) => !skuOf(line.skuId).isOnSale);
  if (withdrawn.length > 0) return refuse('notOnSale', { lineIds: idsOf(withdrawn) });
  const shortages = findShortages(lines, (skuId) => skuOf(skuId).stock);
  if (shortages.length > 0) return refuse('outOfStock', { shortages });

  const addressOf = lookUpById(addresses);
  const orders = planOrders(
    lines.map((line) => ({ sku: skuOf(line.skuId), address: addressOf(line.addressId), ...line })),
  );
  if (orders.length > MAX_ORDERS_PER_CHECKOUT) return refuse('tooManyOrders');

  return {
    orders,
    remoteOrderCount: orders.filter((order) => order.shippingFee > 0).length,
    fingerprint: fingerprintOf(orders.map(agreedTerms)),
    ...totalsOf(orders),
  };
}

function hasRecipient(line: CartLine): line is CartLine & { addressId: string } {
  return line.addressId !== null;
}

/** What the buyer agrees to. Stock, pictures and her own markup may change under a quote. */
export function agreedTerms(order: PlannedOrder<SoldLine>): unknown {
  const { address, shippingFee, dispatchHours, lines } = order;
  return [
    postalAddressSchema.parse(address),
    shippingFee,
    dispatchHours,
    lines.map(({ qty, sku }) => [
      qty,
      sku.id,
      sku.title,
      sku.variant,
      sku.price,
      sku.returnsAllowed,
    ]),
  ];
}
