import { nextCheckAfterSilence, nextPaymentCheck } from '@huoyuan/domain/checkout';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { checkAttempt } from './check-attempt';
import { referenceOf } from './references';

/** Finds payments whose notification was lost, and closes those that no checkout wants any more. */
export const checkPayments: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    const { db, clock, payments } = services;
    const now = clock.now();
    const due = await db
      .selectFrom('paymentAttempts')
      .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
      .select(['paymentAttempts.id', 'checkoutId', 'state', 'expiresAt'])
      .where('nextCheckAt', '<=', now)
      .execute();

    await forEachDue(services, 'checkPayments', due, async (attempt) => {
      const answer = await checkAttempt(services, attempt);
      if (answer === 'paid' || answer === 'failed') return;
      const nextCheck = answer === 'silent' ? nextCheckAfterSilence : nextPaymentCheck;
      await db
        .updateTable('paymentAttempts')
        .set({ nextCheckAt: nextCheck(attempt.expiresAt, now) })
        .where((row) => row.and({ id: attempt.id, state: attempt.state }))
        .execute();
      if (answer === 'pending' && attempt.state === 'closed') {
        await payments?.close(referenceOf(attempt.id));
      }
    });
  },
};
