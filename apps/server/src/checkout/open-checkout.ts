import { MAX_CHECKOUT_TOTAL, MAX_UNPAID_CHECKOUTS, PAYMENT_WINDOW } from '@huoyuan/domain/checkout';
import type { Cents } from '@huoyuan/domain/money';
import { after } from '@huoyuan/domain/time';
import { newId } from '../database/ids';
import { insertRows } from '../database/rows';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import type { Purchase } from '../order-state/new-order';
import type { LockedBuyer } from './lock-buyer';

/** Starts the 30 minutes in which the buyer may pay this total. */
export async function openCheckout(
  { db, now }: Work,
  { id: userId, senderName, senderPhone, unpaidCheckouts }: LockedBuyer,
  { total, groupId }: { total: Cents; groupId?: string },
): Promise<Purchase | Refusal<'senderPhoneMissing' | 'totalTooHigh' | 'tooManyUnpaid', undefined>> {
  if (senderPhone === null) return refuse('senderPhoneMissing');
  if (total > MAX_CHECKOUT_TOTAL) return refuse('totalTooHigh');
  if (unpaidCheckouts >= MAX_UNPAID_CHECKOUTS) return refuse('tooManyUnpaid');

  const checkoutId = newId();
  const expiresAt = after(now, PAYMENT_WINDOW);
  await insertRows(db, 'checkouts', [
    { id: checkoutId, userId, groupId, total, createdAt: now, expiresAt },
  ]);
  return { checkoutId, userId, senderName, senderPhone };
}
