import { groupBy, idsOf } from '@huoyuan/domain/collections';
import { after, HOUR, MINUTE } from '@huoyuan/domain/time';
import { type Selectable, sql } from 'kysely';
import { anyOf } from '../database/rows';
import { addNotices } from '../inbox/add-notices';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import type { Services } from '../kernel/services';
import { phonesOf } from '../kernel/topics';
import { transact, type Work } from '../kernel/work';
import { referenceOf } from '../payments/references';
import type { PaymentProvider } from '../ports/payments';
import type { RefundsTables } from './tables';

type Refund = Selectable<RefundsTables['refunds']>;

const RETRY_PAUSE = MINUTE;
const LONGEST_PAUSE = HOUR;

/** Sends each owed refund, always under the same reference, until the provider confirms it. */
export const sendRefunds: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    const { payments } = services;
    if (!payments) return;
    let unsent = await sendRound(services, payments, await claimDueRefunds(services, 'all'));
    while (unsent.length > 0) {
      // Retries wait for the next run, or those that the provider puts off would keep this one going.
      const owedSince = await claimDueRefunds(services, 'untried');
      unsent = await sendRound(services, payments, [...owedSince, ...unsent]);
    }
  },
};

/**
 * Sends one refund of each payment, and gives back the others. A provider may want a pause between
 * one payment's refunds, and in rounds all payments sit out their pauses together.
 */
async function sendRound(
  services: Services,
  payments: PaymentProvider,
  claimed: Refund[],
): Promise<Refund[]> {
  const unsent: Refund[] = [];
  const byPayment = [...groupBy(claimed, (refund) => refund.attemptId).values()];
  await forEachDue(services, 'sendRefunds', byPayment, async (refunds) => {
    const [first, ...others] = await keepClaim(services, refunds);
    unsent.push(...others);
    if (first) await send(services, payments, first);
  });
  return unsent;
}

/** Sets the next try before this one is made, so that a crash or a "later" needs no further step. */
function claimDueRefunds({ db, clock }: Services, which: 'all' | 'untried'): Promise<Refund[]> {
  const now = clock.now();
  const due = db
    .selectFrom('refunds')
    .select('id')
    .where('confirmedAt', 'is', null)
    .where('nextTryAt', '<=', now)
    .$if(which === 'untried', (refunds) => refunds.where('tries', '=', 0))
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('refunds')
    .set((row) => ({ tries: row('tries', '+', 1), nextTryAt: after(now, RETRY_PAUSE) }))
    .where('id', 'in', due)
    .returningAll()
    .execute();
}

/**
 * Renews a claim that is half over, and gives the refunds that are still this run's. A run that took
 * over a lapsed claim has raised `tries`.
 */
async function keepClaim({ db, clock }: Services, refunds: Refund[]): Promise<Refund[]> {
  const now = clock.now();
  const neededUntil = after(now, RETRY_PAUSE / 2);
  if (refunds.every((refund) => refund.nextTryAt > neededUntil)) return refunds;

  const ids = idsOf(refunds);
  const tries = refunds.map((refund) => refund.tries);
  return db
    .updateTable('refunds')
    .set({ nextTryAt: after(now, RETRY_PAUSE) })
    .where('id', '=', anyOf(ids))
    .where(sql<boolean>`(id, tries) in (select * from unnest(${ids}::uuid[], ${tries}::int[]))`)
    .returningAll()
    .execute();
}

async function send(services: Services, payments: PaymentProvider, refund: Refund): Promise<void> {
  try {
    const answer = await payments.refund({
      reference: referenceOf(refund.attemptId),
      refundReference: referenceOf(refund.id),
      amount: refund.amount,
    });
    if (answer === 'refunded') await transact(services, (work) => confirm(work, refund));
  } catch (error) {
    await backOff(services, refund);
    throw error;
  }
}

async function backOff({ db, clock }: Services, { id, tries }: Refund): Promise<void> {
  const pause = Math.min(RETRY_PAUSE * 2 ** (tries - 1), LONGEST_PAUSE);
  await db
    .updateTable('refunds')
    .set({ nextTryAt: after(clock.now(), pause) })
    .where('id', '=', id)
    .execute();
}

async function confirm(work: Work, { id, checkoutId, orderId }: Refund): Promise<void> {
  const confirmed = await work.db
    .updateTable('refunds')
    .from('checkouts')
    .set({ confirmedAt: work.now })
    .where('refunds.id', '=', id)
    .where('confirmedAt', 'is', null)
    .where('checkouts.id', '=', checkoutId)
    .returning('checkouts.userId')
    .executeTakeFirst();
  if (!confirmed) return;

  const { userId } = confirmed;
  const kind = orderId ? 'order_refunded' : 'payment_refunded';
  await addNotices(work, kind, [{ userId, subjectId: orderId ?? checkoutId }]);
  work.publish(phonesOf(userId), { type: 'checkoutChanged', checkoutId });
  work.publish(phonesOf(userId), { type: 'ordersChanged' });
}
