import { sql } from 'kysely';
import { prepare, type Slot } from '../database/prepared';
import type { Services } from '../kernel/services';
import { transact } from '../kernel/work';
import type { PaymentOutcome, PaymentProvider } from '../ports/payments';
import { referenceOf } from './references';
import { type Attempt, settleAttempt } from './settle-attempt';

/** `silent` is no answer at all, which is never taken for a failure. */
type Answer = PaymentOutcome['status'] | 'silent';

/**
 * Asks the provider what became of an attempt, and books a final answer. The phone's
 * `confirmPayment`, the provider's notification and the scheduled checks all end here.
 */
export async function checkAttempt(services: Services, attempt: Attempt): Promise<Answer> {
  if (!services.payments) return 'silent';
  const outcome = await lookUp(services.payments, attempt).catch((error: unknown) =>
    services.report(error, { source: 'payments.lookUp' }),
  );
  if (!outcome) return 'silent';

  if (outcome.status !== 'pending') {
    await transact(services, (work) => settleAttempt(work, attempt, outcome));
  }
  return outcome.status;
}

const selectOpenAttempt = prepare((db, slot: Slot<{ userId: string; checkoutId: string }>) =>
  db
    .selectFrom('paymentAttempts')
    .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
    .select(['paymentAttempts.id', 'checkoutId'])
    .where('checkoutId', '=', slot('checkoutId'))
    .where('userId', '=', slot('userId'))
    .where('state', '=', sql.lit('open')),
);

/** Checks the open attempt of this buyer's checkout, if it has one. */
export async function checkOpenAttempt(
  services: Services,
  userId: string,
  checkoutId: string,
): Promise<void> {
  const [attempt] = await selectOpenAttempt(services.db, { userId, checkoutId });
  if (attempt) await checkAttempt(services, attempt);
}

async function lookUp(payments: PaymentProvider, attempt: Attempt): Promise<PaymentOutcome> {
  const reference = referenceOf(attempt.id);
  const outcome = await payments.lookUp(reference);
  const isAboutAnother =
    outcome.status === 'paid' &&
    (outcome.reference !== reference ||
      (outcome.checkoutId !== null && outcome.checkoutId !== attempt.checkoutId));
  if (isAboutAnother) throw new Error(`Asked about ${reference}, the provider described another`);
  return outcome;
}
