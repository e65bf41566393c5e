import { isUnpaid } from '@huoyuan/domain/checkout';
import { closeAsPaid } from '../checkout/close-checkout';
import { lockCheckout } from '../checkout/lock-checkout';
import type { CheckoutRow } from '../checkout/tables';
import { prepare, type Slot } from '../database/prepared';
import { phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import type { Capture } from '../ports/payments';
import { refundPayments } from '../refunds/owe-refunds';

export interface Attempt {
  id: string;
  checkoutId: string;
}

/**
 * Books the provider's final word on an attempt. This is the only way for anything to become paid,
 * and a second call with the same word changes nothing.
 */
export async function settleAttempt(
  work: Work,
  attempt: Attempt,
  outcome: Capture | { status: 'failed' },
): Promise<void> {
  const checkout = await lockCheckout(work.db, attempt.checkoutId);
  if (!checkout) throw new Error(`Attempt ${attempt.id} has no checkout`);

  if (outcome.status === 'paid') await bookCapture(work, checkout, attempt.id, outcome);
  else await bookFailure(work, attempt.id);
  work.publish(phonesOf(checkout.userId), { type: 'checkoutChanged', checkoutId: checkout.id });
}

type Booking = Pick<Capture, 'amount' | 'providerRef'> & {
  attemptId: string;
  state: 'paid' | 'stray';
};

const recordCapture = prepare((db, slot: Slot<Booking>) =>
  db
    .updateTable('paymentAttempts')
    .set({
      state: slot('state'),
      captured: slot('amount'),
      providerRef: slot('providerRef'),
      nextCheckAt: null,
    })
    .where('id', '=', slot('attemptId'))
    .where('captured', 'is', null)
    .returning('id'),
);

/** Money that comes late, twice or in the wrong amount buys nothing, and all of it goes back. */
async function bookCapture(
  work: Work,
  checkout: CheckoutRow,
  attemptId: string,
  { amount, providerRef }: Capture,
): Promise<void> {
  const recordAs = async (state: Booking['state']): Promise<boolean> =>
    (await recordCapture(work.db, { attemptId, state, amount, providerRef })).length > 0;

  if (isUnpaid(checkout) && amount === checkout.total) {
    const [isNews] = await Promise.all([recordAs('paid'), closeAsPaid(work, checkout)]);
    if (!isNews) throw new Error(`Attempt ${attemptId} was booked with another amount`);
  } else if (await recordAs('stray')) {
    const debt = { attemptId, checkoutId: checkout.id, causeId: attemptId, amount };
    await refundPayments(work, 'stray_payment', [debt]);
  }
}

async function bookFailure({ db }: Work, attemptId: string): Promise<void> {
  await db
    .updateTable('paymentAttempts')
    .set({ state: 'failed', nextCheckAt: null })
    .where('id', '=', attemptId)
    .where('captured', 'is', null)
    .execute();
}
