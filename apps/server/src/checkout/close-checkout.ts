import { giveUpPlace, seatMember } from '../groups/settle-place';
import type { Work } from '../kernel/work';
import { cancelOrders } from '../order-state/cancel-orders';
import { lockOrdersToMove } from '../order-state/lock-orders';
import { payOrders } from '../order-state/pay-orders';
import { endCheckouts } from './end-checkouts';
import type { LockedCheckout } from './lock-checkout';

/** Ends an unpaid checkout whose money has come. */
export async function closeAsPaid(work: Work, checkout: LockedCheckout): Promise<void> {
  const { id: checkoutId, group } = checkout;
  await Promise.all([
    endCheckouts(work, [checkout], 'paidAt'),
    group ? seatMember(work, group, checkoutId) : payOrders(work, { checkoutId }),
  ]);
}

/** Ends an unpaid checkout without money, and frees what it held. */
export async function closeAsCancelled(
  work: Work,
  checkout: LockedCheckout,
  reason: 'by_buyer' | 'expired',
): Promise<void> {
  await endCheckouts(work, [checkout], 'cancelledAt');
  if (checkout.group) await giveUpPlace(work, checkout.group, checkout.id);
  else
    await cancelOrders(work, await lockOrdersToMove(work.db, { checkoutId: checkout.id }), reason);
}
