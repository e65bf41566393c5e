import { isUnpaid } from '@huoyuan/domain/checkout';
import { after, MINUTE } from '@huoyuan/domain/time';
import { addNotices } from '../inbox/add-notices';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { transact, type Work } from '../kernel/work';
import { checkOpenAttempt } from '../payments/check-attempt';
import { closeAsCancelled } from './close-checkout';
import { lockCheckout } from './lock-checkout';

/** How long stock stays held for a payment about which the provider is silent. */
const PATIENCE = 10 * MINUTE;

/** Cancels checkouts whose time is up, after asking the provider whether they were paid after all. */
export const expireCheckouts: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    const now = services.clock.now();
    const due = await services.db
      .selectFrom('checkouts')
      .select(['id', 'userId', 'expiresAt'])
      .where('paidAt', 'is', null)
      .where('cancelledAt', 'is', null)
      .where('expiresAt', '<=', now)
      .execute();

    await forEachDue(services, 'expireCheckouts', due, async ({ id, userId, expiresAt }) => {
      const answer = await checkOpenAttempt(services, userId, id);
      if (answer === 'silent' && now < after(expiresAt, PATIENCE)) return;
      await transact(services, (work) => expire(work, id));
    });
  },
};

async function expire(work: Work, checkoutId: string): Promise<void> {
  const checkout = await lockCheckout(work.db, checkoutId);
  if (!checkout || !isUnpaid(checkout)) return;
  await addNotices(work, 'checkout_expired', [{ userId: checkout.userId, subjectId: checkoutId }]);
  await closeAsCancelled(work, checkout, 'expired');
}
