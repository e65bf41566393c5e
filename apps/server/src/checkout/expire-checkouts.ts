import { isUnpaid } from '@huoyuan/domain/checkout';
import { after, MINUTE, SECOND } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import { addNotices } from '../inbox/add-notices';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import type { Services } from '../kernel/services';
import { transact, type Work } from '../kernel/work';
import { checkAttempt } from '../payments/check-attempt';
import type { Attempt } from '../payments/settle-attempt';
import { closeAsCancelled } from './close-checkout';
import { lockCheckout } from './lock-checkout';

/** How long stock stays held for a payment about which the provider is silent. */
const PATIENCE = 10 * MINUTE;

/** Short enough for a run to end before the next is due. */
const LONGEST_SILENCE = 30 * SECOND;

/** Cancels checkouts whose time is up, after asking the provider whether they were paid after all. */
export const expireCheckouts: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    const { db, clock } = services;
    const openAttempt = sql<string | null>`(
      select id from payment_attempts where checkout_id = checkouts.id and state = 'open'
    )`;
    const due = await db
      .selectFrom('checkouts')
      .select(['id', 'expiresAt', openAttempt.as('attemptId')])
      .where('paidAt', 'is', null)
      .where('cancelledAt', 'is', null)
      .where('expiresAt', '<=', clock.now())
      .orderBy('expiresAt')
      .execute();

    const getsAnswer = askUntilSilent(services);
    await forEachDue(services, 'expireCheckouts', due, async ({ id, attemptId, expiresAt }) => {
      const isInDoubt =
        attemptId !== null && !(await getsAnswer({ id: attemptId, checkoutId: id }));
      if (isInDoubt && clock.now() < after(expiresAt, PATIENCE)) return;
      await transact(services, (work) => expire(work, id));
    });
  },
};

/**
 * Gives a function that checks an attempt and tells whether the provider answered. It asks no more
 * after an unbroken silence, since a time-out for each checkout would add up to more than `PATIENCE`.
 */
function askUntilSilent(services: Services): (attempt: Attempt) => Promise<boolean> {
  let giveUpAt: Date | null = null;
  let hasGivenUp = false;
  return async (attempt) => {
    if (hasGivenUp) return false;
    const isAnswered = (await checkAttempt(services, attempt)) !== 'silent';
    const now = services.clock.now();
    giveUpAt = isAnswered ? null : (giveUpAt ?? after(now, LONGEST_SILENCE));
    hasGivenUp = giveUpAt !== null && now >= giveUpAt;
    return isAnswered;
  };
}

async function expire(work: Work, checkoutId: string): Promise<void> {
  const checkout = await lockCheckout(work.db, checkoutId);
  if (!checkout || !isUnpaid(checkout)) return;
  await addNotices(work, 'checkout_expired', [{ userId: checkout.userId, subjectId: checkoutId }]);
  await closeAsCancelled(work, checkout, 'expired');
}
