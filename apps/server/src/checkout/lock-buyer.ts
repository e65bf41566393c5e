import { type LockedUser, lockUser } from '../accounts/lock-user';
import type { Tx } from '../database/database';
import { prepare, type Slot } from '../database/prepared';

export interface LockedBuyer extends LockedUser {
  unpaidCheckouts: number;
}

const selectUnpaid = prepare((db, slot: Slot<{ userId: string }>) =>
  db
    .selectFrom('checkouts')
    .select('id')
    .where('userId', '=', slot('userId'))
    .where('paidAt', 'is', null)
    .where('cancelledAt', 'is', null),
);

/** Locks a user who is about to open a checkout. */
export async function lockBuyer(db: Tx, userId: string): Promise<LockedBuyer> {
  const [user, unpaid] = await Promise.all([lockUser(db, userId), selectUnpaid(db, { userId })]);
  return { unpaidCheckouts: unpaid.length, ...user };
}
