import type { Tx } from '../database/database';
import type { CheckoutRow } from './tables';

/** Payment, cancellation and expiry all take this lock, so only one of them wins. */
export function lockCheckout(db: Tx, checkoutId: string): Promise<CheckoutRow | undefined> {
  return db
    .selectFrom('checkouts')
    .selectAll()
    .where('id', '=', checkoutId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
