import type { Tx } from '../database/database';
import { prepare, type Slot } from '../database/prepared';
import { lockGroup } from '../groups/lock-group';
import type { GroupRow } from '../groups/tables';
import type { CheckoutRow } from './tables';

export interface LockedCheckout extends CheckoutRow {
  /** The group in which it buys a place, also locked. */
  group?: GroupRow;
}

const lockOrdinary = prepare((db, slot: Slot<{ checkoutId: string }>) =>
  db
    .selectFrom('checkouts')
    .selectAll()
    .where('id', '=', slot('checkoutId'))
    .where('groupId', 'is', null)
    .forNoKeyUpdate(),
);

/**
 * Payment, cancellation and expiry all take this lock, so only one of them wins. A group is locked
 * before any of its checkouts, so whoever holds the group may end them all.
 */
export async function lockCheckout(
  db: Tx,
  checkoutId: string,
): Promise<LockedCheckout | undefined> {
  const [ordinary] = await lockOrdinary(db, { checkoutId });
  if (ordinary) return ordinary;

  const checkout = db.selectFrom('checkouts').selectAll().where('id', '=', checkoutId);
  const groupId = (await checkout.executeTakeFirst())?.groupId;
  if (!groupId) return undefined;
  const group = await lockGroup(db, groupId);
  return { ...(await checkout.forNoKeyUpdate().executeTakeFirstOrThrow()), group };
}
