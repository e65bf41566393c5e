import type { CancelReason, OrderActor } from '@huoyuan/domain/order-states';
import type { Work } from '../kernel/work';
import { refundOrders } from '../refunds/owe-refunds';
import { settleStock } from '../stock/move-stock';
import type { MovableOrder } from './lock-orders';
import { moveOrders } from './move-orders';
import { tellBuyers, tellMerchants, unitsOf } from './order-effects';

const CANCELLATIONS: Record<CancelReason, { by: OrderActor; stock: 'release' | 'write_off' }> = {
  expired: { by: 'system', stock: 'release' },
  by_buyer: { by: 'buyer', stock: 'release' },
  out_of_stock: { by: 'merchant', stock: 'write_off' },
  shop_suspended: { by: 'operator', stock: 'release' },
};

/** Cancels orders, ends their reservations, refunds those that were paid and tells the other side. */
export async function cancelOrders(
  work: Work,
  orders: MovableOrder[],
  cancelReason: CancelReason,
): Promise<void> {
  if (orders.length === 0) return;
  const { by, stock } = CANCELLATIONS[cancelReason];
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
