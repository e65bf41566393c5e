import { MAX_CHECKOUT_TOTAL, MAX_UNPAID_CHECKOUTS, PAYMENT_WINDOW } from '@huoyuan/domain/checkout';
import type { Cents } from '@huoyuan/domain/money';
import { after } from '@huoyuan/domain/time';
import type { LockedUser } from '../accounts/lock-user';
import { prepare, type Slot } from '../database/prepared';
import { insertRows, newId } from '../database/rows';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import type { Purchase } from '../order-state/new-order';

const selectUnpaid = prepare((db, slot: Slot<{ userId: string }>) =>
  db
    .selectFrom('checkouts')
    .select('id')
    .where('userId', '=', slot('userId'))
    .where('paidAt', 'is', null)
    .where('cancelledAt', 'is', null),
);

/** Starts the 30 minutes in which the buyer may pay this total. */
export async function openCheckout(
  { db, now }: Work,
  { id: userId, senderName, senderPhone }: LockedUser,
  { total, groupId }: { total: Cents; groupId?: string },
): Promise<Purchase | Refusal<'senderPhoneMissing' | 'totalTooHigh' | 'tooManyUnpaid', undefined>> {
  if (senderPhone === null) return refuse('senderPhoneMissing');
  if (total > MAX_CHECKOUT_TOTAL) return refuse('totalTooHigh');

  const unpaid = await selectUnpaid(db, { userId });
  if (unpaid.length >= MAX_UNPAID_CHECKOUTS) return refuse('tooManyUnpaid');

  const checkoutId = newId();
  const expiresAt = after(now, PAYMENT_WINDOW);
  await insertRows(db, 'checkouts', [
    { id: checkoutId, userId, groupId, total, createdAt: now, expiresAt },
  ]);
  return { checkoutId, userId, senderName, senderPhone };
}
