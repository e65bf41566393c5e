import { idsOf } from '@huoyuan/domain/collections';
import { removeLines } from '../cart/remove-lines';
import { newId } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import type { NewOrder } from '../order-state/new-order';
import { placeOrders } from '../order-state/place-orders';
import { type MovedUnits, reserveStock } from '../stock/move-stock';
import { lockBuyer } from './lock-buyer';
import { openCheckout } from './open-checkout';
import { quoteLines } from './quote-checkout';

/** Takes the same statements for fifty orders as for one. A refusal at any step undoes them all. */
export const confirmCheckout: Handler<'confirmCheckout'> = async (work, input) => {
  const { db, caller } = work;
  const [buyer, quote] = await Promise.all([
    lockBuyer(db, caller.userId),
    quoteLines(db, caller.userId, input.lineIds),
  ]);
  if (isRefusal(quote)) return quote;
  if (quote.fingerprint !== input.fingerprint) return refuse('quoteChanged', { quote });

  const purchase = await openCheckout(work, buyer, { total: quote.total });
  if (isRefusal(purchase)) return purchase;

  const orders = quote.orders.map((order) => ({ id: newId(), purchase, ...order }));
  await placeOrders(work, orders);

  // Stock comes last, because other buyers wait for these SKUs from there until the commit.
  const [wereInCart, shortage] = await Promise.all([
    removeLines(db, buyer, input.lineIds),
    reserveStock(work, orders.flatMap(unitsWanted)),
  ]);
  if (!wereInCart) return refuse('notFound');
  return (
    shortage ?? { checkoutId: purchase.checkoutId, orderIds: idsOf(orders), total: quote.total }
  );
};

function unitsWanted(order: NewOrder): MovedUnits[] {
  return order.lines.map(({ sku, qty }) => ({ skuId: sku.id, qty, causeId: order.id }));
}
