import { jobWanted, phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import { cancelOrders } from '../order-state/cancel-orders';
import { lockOrders } from '../order-state/lock-orders';
import { payOrders } from '../order-state/pay-orders';
import type { CheckoutRow } from './tables';

/** Ends a locked, unpaid checkout whose money has come. */
export async function closeAsPaid(work: Work, checkout: CheckoutRow): Promise<void> {
  await close(work, checkout, { paidAt: work.now });
  await payOrders(work, await lockOrders(work.db, { checkoutId: checkout.id }));
}

/** Ends a locked, unpaid checkout without money, and frees what it held. */
export async function closeAsCancelled(
  work: Work,
  checkout: CheckoutRow,
  reason: 'by_buyer' | 'expired',
): Promise<void> {
  await close(work, checkout, { cancelledAt: work.now });
  await cancelOrders(work, await lockOrders(work.db, { checkoutId: checkout.id }), reason);
}

/** A try that is still open is handed to `checkPayments`, which closes it at the provider. */
async function close(
  work: Work,
  { id: checkoutId, userId }: CheckoutRow,
  ending: { paidAt: Date } | { cancelledAt: Date },
): Promise<void> {
  await work.db.updateTable('checkouts').set(ending).where('id', '=', checkoutId).execute();
  const abandoned = await work.db
    .updateTable('paymentAttempts')
    .set({ state: 'closed', nextCheckAt: work.now })
    .where('checkoutId', '=', checkoutId)
    .where('state', '=', 'open')
    .returning('id')
    .executeTakeFirst();

  if (abandoned) work.publish(jobWanted, 'checkPayments');
  work.publish(phonesOf(userId), { type: 'checkoutChanged', checkoutId });
}
