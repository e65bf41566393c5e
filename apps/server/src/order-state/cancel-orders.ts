import { idsOf } from '@huoyuan/domain/collections';
import { awaitsShipping, type CancelReason, type OrderActor } from '@huoyuan/domain/order-states';
import type { Work } from '../kernel/work';
import { refundOrders } from '../refunds/owe-refunds';
import { settleStock } from '../stock/move-stock';
import { type LockedOrder, lockOrders } from './lock-orders';
import { moveOrders } from './move-orders';
import { tellBuyers, tellMerchants, unitsOf } from './order-effects';

const cancellations: Record<CancelReason, { by: OrderActor; stock: 'release' | 'write_off' }> = {
  expired: { by: 'system', stock: 'release' },
  by_buyer: { by: 'buyer', stock: 'release' },
  out_of_stock: { by: 'merchant', stock: 'write_off' },
  shop_suspended: { by: 'operator', stock: 'release' },
};

/** Cancels orders, ends their reservations, refunds those that were paid and tells the other side. */
export async function cancelOrders(
  work: Work,
  orders: LockedOrder[],
  cancelReason: CancelReason,
): Promise<void> {
  if (orders.length === 0) return;
  const { by, stock } = cancellations[cancelReason];
  const paid = orders.filter((order) => order.paidAt !== null);

  await moveOrders(work, orders, { to: 'cancelled', by, changes: () => ({ cancelReason }) });
  await refundOrders(
    work,
    'order_cancelled',
    paid.map((order) => ({ order, causeId: order.id, amount: order.total })),
  );
  if (by !== 'buyer') await tellBuyers(work, 'order_cancelled', paid);
  if (by !== 'merchant') await tellMerchants(work, 'order_cancelled', paid);
  await settleStock(work, stock, await unitsOf(work.db, orders));
}

/**
 * Refunds the unshipped orders of a shop that this transaction has suspended, and returns how many.
 * Its unpaid orders are locked too: a payment in flight then either lands first and is refunded
 * here, or waits and finds the shop suspended.
 */
export async function cancelShopOrders(work: Work, merchantId: string): Promise<number> {
  const live = await work.db
    .selectFrom('orders')
    .select('id')
    .where('merchantId', '=', merchantId)
    .where('state', 'in', ['pending_payment', 'paid', 'accepted'])
    .execute();
  const orders = await lockOrders(work.db, { ids: idsOf(live) });
  const unshipped = orders.filter((order) => awaitsShipping(order.state));
  await cancelOrders(work, unshipped, 'shop_suspended');
  return unshipped.length;
}
