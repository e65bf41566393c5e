import { idsOf } from '@huoyuan/domain/collections';
import { anyOf } from '../database/rows';
import { jobWanted, phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import type { CheckoutRow } from './tables';

/**
 * Stamps locked, unpaid checkouts as paid or cancelled. A try that is still open is handed to
 * `checkPayments`, which closes it at the provider, or refunds it if it was paid meanwhile.
 */
export async function endCheckouts(
  work: Work,
  checkouts: Pick<CheckoutRow, 'id' | 'userId'>[],
  stamp: 'paidAt' | 'cancelledAt',
): Promise<void> {
  const ids = anyOf(idsOf(checkouts));
  const abandoned = await work.db
    .with('ended', (db) => db.updateTable('checkouts').set(stamp, work.now).where('id', '=', ids))
    .updateTable('paymentAttempts')
    .set({ state: 'closed', nextCheckAt: work.now })
    .where('checkoutId', '=', ids)
    .where('state', '=', 'open')
    .returning('id')
    .executeTakeFirst();

  if (abandoned) work.publish(jobWanted, 'checkPayments');
  for (const { id: checkoutId, userId } of checkouts) {
    work.publish(phonesOf(userId), { type: 'checkoutChanged', checkoutId });
  }
}
