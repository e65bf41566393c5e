import { idsOf } from '@huoyuan/domain/collections';
import { sql } from 'kysely';
import { prepareShapes, type Slot } from '../database/prepared';
import { anyIdOf } from '../database/rows';
import { jobWanted, phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import type { CheckoutRow } from './tables';

type Stamp = 'paidAt' | 'cancelledAt';

/** Gives the tries that were still open. */
const stampAndCloseTries = prepareShapes(
  (db, stamp: Stamp, slot: Slot<{ ids: string[]; now: Date }>) =>
    db
      .with('ended', (step) =>
        step
          .updateTable('checkouts')
          .set(stamp, slot('now'))
          .where('id', '=', anyIdOf(slot('ids'))),
      )
      .updateTable('paymentAttempts')
      .set({ state: 'closed', nextCheckAt: slot('now') })
      .where('checkoutId', '=', anyIdOf(slot('ids')))
      .where('state', '=', sql.lit('open'))
      .returning('id'),
);

/**
 * Stamps locked, unpaid checkouts as paid or cancelled. A try that is still open is handed to
 * `checkPayments`, which closes it at the provider, or refunds it if it was paid meanwhile.
 */
export async function endCheckouts(
  work: Work,
  checkouts: Pick<CheckoutRow, 'id' | 'userId'>[],
  stamp: Stamp,
): Promise<void> {
  const { db, now } = work;
  const abandoned = await stampAndCloseTries(db, stamp, { ids: idsOf(checkouts), now });

  if (abandoned.length > 0) work.publish(jobWanted, 'checkPayments');
  for (const { id: checkoutId, userId } of checkouts) {
    work.publish(phonesOf(userId), { type: 'checkoutChanged', checkoutId });
  }
}
